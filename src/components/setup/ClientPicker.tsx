import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { ClientOption, ClientOptionsSkeleton } from './ClientOptions';
import { ClientSheet } from './ClientSheet';
import { useTranslation } from '../../contexts/LanguageContext';
import { useClients } from '../../hooks/useClients';
import { useSheet } from '../../hooks/useSheet';
import type { ReportClient } from '../../types/localReport';
import { getRecentClients, prefillClient } from '../../utils/clientOptions';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { InlineError } from '../common/InlineError';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SearchField } from '../common/SearchField';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

const MAX_SEARCH_RESULT_COUNT = 20;

/** The `focusedFieldMargin` that keeps two search results above the keyboard. */
export const SEARCH_RESULTS_CLEARANCE = 140;

interface ClientPickerProps {
  value: ReportClient | undefined;
  isMissing?: boolean;
  onChange: (client: ReportClient) => void;
}

export function ClientPicker({ value, isMissing = false, onChange }: ClientPickerProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  // Constant until a client is added, so that reopening the sheet keeps what was typed.
  const [newClientId, setNewClientId] = useState(() => randomUUID());
  // A typed client is not in the book, and must stay in the list when another one is selected.
  const [pinnedClient, setPinnedClient] = useState(value);
  const { data: clients, isPending, refetch } = useClients(searchText);
  const sheet = useSheet<{ client: ReportClient; isNew: boolean }>();

  const matchingClients = clients ?? [];
  const isSearching = searchText !== '';
  const options = isSearching
    ? matchingClients.slice(0, MAX_SEARCH_RESULT_COUNT)
    : getRecentClients(matchingClients, [pinnedClient, value]);

  function selectClient(client: ReportClient) {
    Keyboard.dismiss();
    setSearchText('');
    onChange(client);
  }

  function submitSheet(client: ReportClient) {
    sheet.closeSheet();
    setNewClientId(randomUUID());
    setPinnedClient(client);
    selectClient(client);
  }

  return (
    <Section title={t('capture.client.title')}>
      <InlineError message={isMissing ? t('capture.client.required') : undefined} />
      <ListCard>
        {(isSearching || !!clients?.length) && (
          <SearchField
            variant="plain"
            placeholder={t('capture.client.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        )}
        {options.map((client) => (
          <ClientOption
            key={client.id}
            client={client}
            isSelected={client.id === value?.id}
            onSelect={() => selectClient(client)}
            onEdit={() => sheet.openSheet({ client, isNew: false })}
          />
        ))}
        {isPending && <ClientOptionsSkeleton />}
        {!isPending && !clients && (
          <View className="flex-row items-center py-3">
            <Text variant="label" weight="semibold" color="muted" className="flex-1">
              {t('capture.client.loadFailed')}
            </Text>
            <IconButton
              icon="refresh"
              color="primary"
              label={t('common.actions.retry')}
              onPress={refetch}
              className="-mr-2.5"
            />
          </View>
        )}
        {clients && options.length === 0 && (
          <Text variant="label" weight="semibold" color="muted" className="py-3.5">
            {t(isSearching ? 'capture.client.noResults' : 'capture.client.emptyBook', {
              searchText,
            })}
          </Text>
        )}
        <ListRow
          title={t('clients.newClient')}
          titleColor="primary"
          leading={
            <View className="w-11 items-center">
              <Icon name="person-add-outline" color="primary" />
            </View>
          }
          onPress={() =>
            sheet.openSheet({ client: prefillClient(newClientId, searchText), isNew: true })
          }
        />
      </ListCard>
      {sheet.target && (
        <ClientSheet
          key={sheet.target.client.id}
          {...sheet.target}
          isVisible={sheet.isVisible}
          onSubmit={submitSheet}
          onClose={sheet.closeSheet}
        />
      )}
    </Section>
  );
}
