import { useNavigation } from '@react-navigation/native';

import { SignPrompt } from './SignPrompt';
import { useTranslation } from '../../contexts/LanguageContext';
import { useCreditGuard } from '../../hooks/useCreditGuard';
import { useDraft } from '../../hooks/useLocalReports';
import { getMissingRequirements, type SigningRequirement } from '../../utils/signing';
import { Button } from '../common/Button';

interface SignActionBarProps {
  reportId: string;
  onRequirementPress: (requirement: SigningRequirement) => void;
  onSignPress: () => void;
}

export function SignActionBar({ reportId, onRequirementPress, onSignPress }: SignActionBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runWithCredit, isCheckingCredit } = useCreditGuard();
  const missingRequirement = useDraft(reportId, (draft) => getMissingRequirements(draft).at(0));
  const isAuthorSignatureSuggested = useDraft(
    reportId,
    (draft) => draft.type === 'housing' && draft.authorSignature === null
  );

  function startSigning() {
    onSignPress();
    runWithCredit(() => navigation.navigate('Signature', { reportId, signer: 'client' }));
  }

  return (
    <>
      {missingRequirement && (
        <SignPrompt
          tone="warning"
          icon="alert-circle"
          label={t(`signing.missing.${missingRequirement}`)}
          onPress={() => onRequirementPress(missingRequirement)}
        />
      )}
      {!missingRequirement && isAuthorSignatureSuggested && (
        <SignPrompt
          tone="primary"
          icon="create-outline"
          label={t('signing.authorSignature.suggestion')}
          onPress={() => navigation.navigate('Signature', { reportId, signer: 'author' })}
        />
      )}
      <Button
        icon="pencil"
        label={t('signing.review.sign')}
        disabled={missingRequirement !== undefined}
        isBusy={isCheckingCredit}
        onPress={startSigning}
      />
    </>
  );
}
