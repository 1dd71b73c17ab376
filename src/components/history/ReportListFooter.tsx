import { View } from 'react-native';

import { useTranslation } from '../../contexts/LanguageContext';
import type { History } from '../../hooks/useHistory';
import { Button } from '../common/Button';
import { ListSkeleton } from '../common/ListSkeleton';
import { Text } from '../common/Text';

type ReportListFooterProps = Pick<History, 'pagesQuery'>;

/** Shown while the server may hold reports that the list lacks. */
export function ReportListFooter({ pagesQuery }: ReportListFooterProps) {
  const { t } = useTranslation();
  const { data, hasNextPage, isFetching, isError, fetchNextPage, refetch } = pagesQuery;
  if (data && !hasNextPage) return null;
  if (isFetching) return <ListSkeleton leading="thumbnail" rowCount={1} />;

  return (
    <View className="items-center gap-2 py-2">
      {isError && (
        <Text variant="caption" color="muted" className="text-center">
          {t('history.loadMoreFailed')}
        </Text>
      )}
      <Button
        variant="secondary"
        size="small"
        label={t(isError ? 'common.actions.retry' : 'history.loadMore')}
        onPress={data ? fetchNextPage : refetch}
      />
    </View>
  );
}
