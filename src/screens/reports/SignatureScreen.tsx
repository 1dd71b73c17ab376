import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Text } from '../../components/common/Text';
import { SignaturePad } from '../../components/signature/SignaturePad';
import { useTranslation } from '../../contexts/LanguageContext';
import { useIgnoreAndroidBack } from '../../hooks/useIgnoreAndroidBack';
import { useLocalReport } from '../../hooks/useLocalReports';
import { useSignatureSubmission } from '../../hooks/useSignatureSubmission';
import type { Signature } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';
import { isSignatureEmpty } from '../../utils/signature';

export function SignatureScreen({ route }: ScreenProps<'Signature'>) {
  const { reportId, signer } = route.params;
  const { t } = useTranslation();
  const statement = useLocalReport(reportId, ({ subject, signerName, authorName }) => ({
    subject: subject.trim(),
    name: signer === 'client' ? signerName : authorName,
  }));
  const { submitSignature, isSubmitting } = useSignatureSubmission(route.params);
  const [signature, setSignature] = useState<Signature>({ width: 0, height: 0, strokes: [] });
  const [padKey, setPadKey] = useState(0);
  const hasStrokes = signature.strokes.length > 0;
  // A stroke that starts at the pad's edge would otherwise leave the screen.
  useIgnoreAndroidBack(hasStrokes);
  if (!statement) return null;

  function clearPad() {
    setSignature({ ...signature, strokes: [] });
    setPadKey(padKey + 1);
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t(`signing.pad.titles.${signer}`)}
          step={signer === 'client' ? 'signature' : 'review'}
        />
      }
      footer={
        <View className="flex-row gap-3">
          <Button
            variant="secondary"
            label={t('signing.pad.clear')}
            disabled={!hasStrokes || isSubmitting}
            onPress={clearPad}
          />
          <Button
            icon="checkmark"
            label={t('signing.pad.confirm')}
            disabled={isSignatureEmpty(signature)}
            isBusy={isSubmitting}
            onPress={() => submitSignature(signature)}
            className="flex-1"
          />
        </View>
      }>
      <View className="flex-1 gap-3 px-5 pb-4 pt-2">
        <ScrollView alwaysBounceVertical={false} className="max-h-[40%] grow-0">
          <Text variant="heading">{statement.name}</Text>
          <Text color="muted">{t('signing.pad.agreement', { subject: statement.subject })}</Text>
        </ScrollView>
        <SignaturePad
          key={padKey}
          signature={signature}
          isEnabled={!isSubmitting}
          onChange={setSignature}
        />
      </View>
    </Screen>
  );
}
