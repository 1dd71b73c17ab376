import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useClients } from './useClients';
import { useCreditGuard } from './useCreditGuard';
import { useCreateDraft } from './useDraftMutations';
import { useLastReportType } from './useLastReportType';
import type { ReportTemplate } from './useReportTemplate';
import { ZONE_TEMPLATES } from '../constants/zoneTemplates';
import { useTranslation } from '../contexts/LanguageContext';
import type { ReportType } from '../types/api';
import { hasItem } from '../utils/arrays';
import { setupSchema } from '../utils/captureSchemas';

export interface SetupOptions {
  initialType: ReportType;
  clientId?: string;
  template?: ReportTemplate;
}

export function useSetupForm({ initialType, clientId, template }: SetupOptions) {
  const { t } = useTranslation();
  const { runWithCredit, isCheckingCredit } = useCreditGuard();
  const { saveLastReportType } = useLastReportType();
  const creation = useCreateDraft();
  const clients = useClients().data ?? [];
  const preselectedClient = clients.find(({ id }) => id === clientId);
  const { control, getValues, setValue, handleSubmit } = useForm({
    resolver: zodResolver(setupSchema),
    defaultValues: { type: initialType, direction: template?.direction ?? 'move_in', subject: '' },
  });
  const { type = initialType, subject, client } = useWatch({ control });

  // The client book may load after the form.
  useEffect(() => {
    if (preselectedClient && !getValues('client')) setValue('client', preselectedClient);
  }, [preselectedClient, getValues, setValue]);

  const activeTemplate = template?.type === type ? template : undefined;
  const zoneNames =
    activeTemplate?.zoneNames ?? ZONE_TEMPLATES[type].map((key) => t(`capture.zoneNames.${key}`));

  const submitForm = handleSubmit((values) =>
    runWithCredit(() => {
      saveLastReportType(values.type);
      creation.mutate({ ...values, zoneNames, fieldLabels: activeTemplate?.fieldLabels });
    })
  );

  return {
    control,
    type,
    activeTemplate,
    zoneCount: zoneNames.length,
    hasTypedInput: !!subject || (!!client?.id && !hasItem(clients, client.id)),
    submitForm,
    isBusy: isCheckingCredit || creation.isPending || creation.isSuccess,
    error: creation.error,
    createdReportId: creation.data?.id,
  };
}
