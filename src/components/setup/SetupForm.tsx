import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';

import { ClientPicker } from './ClientPicker';
import { DirectionPicker } from './DirectionPicker';
import { ReportTypePicker } from './ReportTypePicker';
import { SetupLayout } from './SetupLayout';
import { SubjectField } from './SubjectField';
import { useTranslation } from '../../contexts/LanguageContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useSetupForm, type SetupOptions } from '../../hooks/useSetupForm';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { DiscardChangesGuard } from '../common/DiscardChangesGuard';
import { InlineError } from '../common/InlineError';

export function SetupForm(options: SetupOptions) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const {
    control,
    type,
    activeTemplate,
    zoneCount,
    hasTypedInput,
    submitForm,
    isBusy,
    error,
    createdReportId,
  } = useSetupForm(options);

  // An effect, so that DiscardChangesGuard is already disabled.
  useEffect(() => {
    if (createdReportId)
      navigation.dispatch(StackActions.replace('ZonesEditor', { reportId: createdReportId }));
  }, [createdReportId, navigation]);

  return (
    <SetupLayout
      footer={
        <>
          <InlineError message={error ? getErrorMessage(error) : undefined} />
          <Button
            label={
              zoneCount > 0
                ? t('capture.setup.continue', { count: zoneCount })
                : t('common.actions.continue')
            }
            isBusy={isBusy}
            onPress={submitForm}
          />
        </>
      }>
      {activeTemplate && (
        <Banner
          tone="primary"
          icon="copy-outline"
          title={t('capture.setup.copiedZones', { subject: activeTemplate.subject })}
        />
      )}
      <Controller
        control={control}
        name="type"
        render={({ field }) => <ReportTypePicker value={field.value} onChange={field.onChange} />}
      />
      {type === 'housing' && (
        <Controller
          control={control}
          name="direction"
          render={({ field }) => <DirectionPicker value={field.value} onChange={field.onChange} />}
        />
      )}
      <Controller
        control={control}
        name="subject"
        render={({ field, fieldState }) => (
          <View className="gap-1">
            <SubjectField
              ref={field.ref}
              type={type}
              value={field.value}
              isMissing={fieldState.invalid}
              onChangeText={field.onChange}
            />
            {!!activeTemplate?.subject && field.value === '' && (
              <View className="flex-row">
                <Chip
                  color="primary"
                  icon="arrow-up"
                  label={t('capture.setup.reuseSubject', { subject: activeTemplate.subject })}
                  onPress={() => field.onChange(activeTemplate.subject)}
                />
              </View>
            )}
          </View>
        )}
      />
      <Controller
        control={control}
        name="client"
        render={({ field, fieldState }) => (
          <ClientPicker
            value={field.value}
            isMissing={fieldState.invalid}
            onChange={field.onChange}
          />
        )}
      />
      <DiscardChangesGuard hasUnsavedChanges={hasTypedInput && !createdReportId} />
    </SetupLayout>
  );
}
