import { Button } from './Button';
import { InlineError } from './InlineError';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';
import { useTranslation } from '../../contexts/LanguageContext';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  message: string;
  confirmLabel: string;
  variant?: 'danger' | 'primary';
  isBusy?: boolean;
  errorMessage?: string;
  onConfirm: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  variant = 'danger',
  isBusy,
  errorMessage,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button variant={variant} label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
          <Button variant="ghost" label={t('common.actions.cancel')} onPress={sheetProps.onClose} />
        </>
      }>
      <Text color="muted">{message}</Text>
      {children}
      <InlineError message={errorMessage} />
    </Sheet>
  );
}
