import type { UseQueryResult } from '@tanstack/react-query';
import { View } from 'react-native';

import { ViewerLayout } from './ViewerLayout';
import { useTranslation } from '../../contexts/LanguageContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { Button } from '../common/Button';
import { Spinner } from '../common/Spinner';
import { Text } from '../common/Text';

interface ViewerFallbackProps {
  query: UseQueryResult;
}

/** Shown while a viewer has no image: its report is loading, failed to load, or lacks the image. */
export function ViewerFallback({ query }: ViewerFallbackProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  return (
    <ViewerLayout title={t('reports.title')}>
      <View className="flex-1 items-center justify-center gap-4 px-8">
        {query.isFetching ? (
          <Spinner color="white" />
        ) : (
          <>
            <Text color="white" className="text-center">
              {query.error ? getErrorMessage(query.error) : t('reports.viewer.unavailable')}
            </Text>
            <Button icon="refresh" label={t('common.actions.retry')} onPress={query.refetch} />
          </>
        )}
      </View>
    </ViewerLayout>
  );
}
