import type { Ref } from 'react';
import type { TextInput } from 'react-native';

import { MAX_NAME_LENGTH } from '../../constants/limits';
import { useTranslation } from '../../contexts/LanguageContext';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useDraft } from '../../hooks/useLocalReports';
import { Card } from '../common/Card';
import { TextField } from '../common/TextField';

interface AuthorNameCardProps {
  reportId: string;
  inputRef: Ref<TextInput>;
}

export function AuthorNameCard({ reportId, inputRef }: AuthorNameCardProps) {
  const { t } = useTranslation();
  const { setAuthorName } = useDraftEditor(reportId);
  const authorName = useDraft(reportId, (draft) => draft.authorName);

  return (
    <Card className="p-4">
      <TextField
        ref={inputRef}
        label={t('signing.review.authorName')}
        hint={t('signing.review.authorNameHint')}
        value={authorName}
        maxCodePoints={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onChangeText={setAuthorName}
      />
    </Card>
  );
}
