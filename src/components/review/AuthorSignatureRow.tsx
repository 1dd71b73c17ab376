import { useNavigation } from '@react-navigation/native';

import { useTranslation } from '../../contexts/LanguageContext';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useDraft } from '../../hooks/useLocalReports';
import { IconButton } from '../common/IconButton';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { SignaturePreview } from '../signature/SignaturePreview';

interface AuthorSignatureRowProps {
  reportId: string;
}

export function AuthorSignatureRow({ reportId }: AuthorSignatureRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { setAuthorSignature } = useDraftEditor(reportId);
  const draft = useDraft(reportId, ({ type, authorName, authorSignature }) => ({
    type,
    authorName,
    authorSignature,
  }));

  if (draft?.authorSignature) {
    return (
      <ListRow
        title={t('signing.authorSignature.added')}
        subtitle={draft.authorName}
        leading={<SignaturePreview signature={draft.authorSignature} />}
        trailing={
          <IconButton
            icon="trash-outline"
            size={21}
            color="danger"
            label={t('signing.authorSignature.remove')}
            onPress={() => setAuthorSignature(null)}
            className="-mr-2"
          />
        }
      />
    );
  }

  return (
    <ListRow
      title={t('signing.authorSignature.add')}
      titleColor="primary"
      subtitle={t(
        `signing.authorSignature.${draft?.type === 'housing' ? 'recommended' : 'optional'}`
      )}
      leading={<IconCircle icon="pencil" />}
      hasChevron
      onPress={() => navigation.navigate('Signature', { reportId, signer: 'author' })}
    />
  );
}
