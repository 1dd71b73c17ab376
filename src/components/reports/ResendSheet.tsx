import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { useTranslation } from '../../contexts/LanguageContext';
import { useToast } from '../../contexts/ToastContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useDeliveries } from '../../hooks/useReportDetail';
import { useResendReport } from '../../hooks/useResendReport';
import type { LockedReport } from '../../types/reportContent';
import { findClientDelivery } from '../../utils/sendState';
import { emailFormSchema } from '../../utils/validation';
import { Button } from '../common/Button';
import { FormField } from '../common/FormField';
import { InlineError } from '../common/InlineError';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { EMAIL_INPUT_PROPS } from '../common/TextField';

interface ResendSheetProps {
  report: LockedReport;
  isVisible: boolean;
  onClose: () => void;
}

export function ResendSheet({ report, isVisible, onClose }: ResendSheetProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const resend = useResendReport(report.id);
  const deliveries = useDeliveries(report.id).data ?? [];
  // An earlier correction changed the delivery, not the report.
  const currentEmail = (findClientDelivery(deliveries) ?? report.client).email;
  const form = useForm({ resolver: zodResolver(emailFormSchema), values: { email: currentEmail } });
  const formValues = useWatch({ control: form.control });
  const isCorrected = emailFormSchema.safeParse(formValues).data?.email !== currentEmail;

  const submitForm = form.handleSubmit(({ email }) =>
    resend.mutate(
      { clientEmail: email === currentEmail ? undefined : email },
      {
        onSuccess: () => {
          onClose();
          showToast({ message: t('reports.resend.done') });
        },
      }
    )
  );

  function resetForm() {
    form.reset();
    resend.reset();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('reports.resend.title')}
      onClose={onClose}
      onClosed={resetForm}
      footer={
        <Button
          icon="paper-plane-outline"
          label={t(isCorrected ? 'reports.resend.confirmCorrection' : 'reports.resend.confirm')}
          isBusy={resend.isPending}
          onPress={submitForm}
        />
      }>
      <Text color="muted">{t('reports.resend.message')}</Text>
      <FormField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t('reports.resend.clientEmail')}
        hint={t(isCorrected ? 'reports.resend.correctedHint' : 'reports.resend.unchangedHint')}
        autoComplete="off"
        returnKeyType="done"
      />
      <InlineError message={resend.error ? getErrorMessage(resend.error) : undefined} />
    </Sheet>
  );
}
