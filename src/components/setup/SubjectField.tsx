import type { TextInputProps } from 'react-native';

import { MAX_SUBJECT_LENGTH } from '../../constants/limits';
import { useTranslation } from '../../contexts/LanguageContext';
import type { ReportType } from '../../types/api';
import { TextField, type TextFieldProps } from '../common/TextField';

const INPUT_PROPS = {
  vehicle: { autoCapitalize: 'characters', autoCorrect: false },
  housing: { autoCapitalize: 'words', autoCorrect: false },
  free: { autoCapitalize: 'sentences' },
} satisfies Record<ReportType, TextInputProps>;

interface SubjectFieldProps extends Pick<TextFieldProps, 'ref' | 'value' | 'onChangeText'> {
  type: ReportType;
  isMissing: boolean;
}

export function SubjectField({ type, isMissing, ...fieldProps }: SubjectFieldProps) {
  const { t } = useTranslation();

  return (
    <TextField
      {...INPUT_PROPS[type]}
      {...fieldProps}
      label={t(`capture.setup.subjectLabels.${type}`)}
      placeholder={t(`capture.setup.subjectPlaceholders.${type}`)}
      errorMessage={isMissing ? t(`capture.setup.subjectErrors.${type}`) : undefined}
      maxCodePoints={MAX_SUBJECT_LENGTH}
      autoComplete="off"
      returnKeyType="done"
    />
  );
}
