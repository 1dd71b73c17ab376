import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ClientBookEntry } from '../../utils/clientBook';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { FLOATING_BUTTON_CLEARANCE } from '../common/FloatingButton';
import { ListRow } from '../common/ListRow';
import { PullToRefresh } from '../common/PullToRefresh';

interface ClientListProps {
  clients: ClientBookEntry[];
  emptyState: ReactElement;
  onRefresh: () => Promise<unknown>;
}

export function ClientList({ clients, emptyState, onRefresh }: ClientListProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <FlatList
      data={clients}
      keyExtractor={(client) => client.id}
      renderItem={({ item: client }) => (
        <Card
          onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })}
          className="mb-2.5 px-3.5">
          <ListRow
            hasChevron
            title={client.name}
            subtitle={client.email}
            leading={<Avatar name={client.name} />}
          />
        </Card>
      )}
      ListEmptyComponent={emptyState}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        paddingHorizontal: 20,
        paddingTop: 16,
        paddingBottom: insets.bottom + FLOATING_BUTTON_CLEARANCE,
      }}
    />
  );
}
