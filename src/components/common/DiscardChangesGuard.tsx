import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmSheet } from './ConfirmSheet';
import { useTranslation } from '../../contexts/LanguageContext';

interface DiscardChangesGuardProps {
  /** Pass false while saving, so that the navigation after a save is not intercepted. */
  hasUnsavedChanges: boolean;
}

/** Asks before the screen is left with unsaved input. */
export function DiscardChangesGuard({ hasUnsavedChanges }: DiscardChangesGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      title={t('common.discardChanges.title')}
      message={t('common.discardChanges.message')}
      confirmLabel={t('common.discardChanges.confirm')}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
