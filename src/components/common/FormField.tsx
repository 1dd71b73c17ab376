import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';
import { useTranslation } from '../../contexts/LanguageContext';
import type { TranslationKey } from '../../locales';

interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/**
 * A TextField bound to react-hook-form. The schema's messages must be translation keys.
 * `errorMessage` shows an error from the server while the value itself is valid.
 */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  errorMessage,
  ...textFieldProps
}: FormFieldProps<Values, Output>) {
  const { t } = useTranslation();

  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState: { error } }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          errorMessage={error ? t(error.message as TranslationKey) : errorMessage}
          {...textFieldProps}
        />
      )}
    />
  );
}
