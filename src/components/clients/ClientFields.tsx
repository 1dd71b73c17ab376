import type { Control } from 'react-hook-form';
import { KeyboardController } from 'react-native-keyboard-controller';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_PHONE_LENGTH } from '../../constants/limits';
import { useTranslation } from '../../contexts/LanguageContext';
import type { ClientFormValues } from '../../utils/validation';
import { FormField } from '../common/FormField';
import { EMAIL_INPUT_PROPS } from '../common/TextField';

const NEXT_FIELD_PROPS = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
} as const;

interface ClientFieldsProps {
  control: Control<ClientFormValues>;
  hasNotes?: boolean;
  autoFocus?: boolean;
  onSubmit: () => void;
}

/** Autofill is off: it would offer the user's own details, not the client's. */
export function ClientFields({
  control,
  hasNotes = false,
  autoFocus = false,
  onSubmit,
}: ClientFieldsProps) {
  const { t } = useTranslation();

  return (
    <>
      <FormField
        {...NEXT_FIELD_PROPS}
        control={control}
        name="name"
        label={t('clients.fields.name')}
        maxCodePoints={MAX_NAME_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormField
        {...NEXT_FIELD_PROPS}
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('clients.fields.email')}
        hint={t('clients.fields.emailHint')}
        autoComplete="off"
      />
      <FormField
        control={control}
        name="phone"
        label={t('clients.fields.phone')}
        maxCodePoints={MAX_PHONE_LENGTH}
        inputMode="tel"
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={() => onSubmit()}
      />
      {hasNotes && (
        <FormField
          multiline
          control={control}
          name="notes"
          label={t('clients.fields.notes')}
          hint={t('clients.fields.notesHint')}
          maxCodePoints={MAX_NOTE_LENGTH}
        />
      )}
    </>
  );
}
