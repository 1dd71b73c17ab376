import type { Ref } from 'react';
import type { TextInput } from 'react-native';

import { MAX_GENERAL_COMMENT_LENGTH, MAX_NAME_LENGTH } from '../../constants/limits';
import { useTranslation } from '../../contexts/LanguageContext';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useDraft } from '../../hooks/useLocalReports';
import { TextField } from '../common/TextField';

interface ReviewFieldsProps {
  reportId: string;
  signerInputRef: Ref<TextInput>;
}

export function ReviewFields({ reportId, signerInputRef }: ReviewFieldsProps) {
  const { t } = useTranslation();
  const { setGeneralComment, setSignerName } = useDraftEditor(reportId);
  const values = useDraft(reportId, ({ generalComment, signerName, client }) => ({
    generalComment,
    signerName,
    email: client.email,
  }));
  if (!values) return null;

  return (
    <>
      <TextField
        multiline
        label={t('signing.review.commentLabel')}
        placeholder={t('signing.review.commentPlaceholder')}
        value={values.generalComment}
        maxCodePoints={MAX_GENERAL_COMMENT_LENGTH}
        onChangeText={setGeneralComment}
      />
      <TextField
        ref={signerInputRef}
        label={t('signing.review.signerName')}
        hint={t('signing.review.signerHint', { email: values.email })}
        value={values.signerName}
        maxCodePoints={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={setSignerName}
      />
    </>
  );
}
