import { ClientMenu } from '../../components/clients/ClientMenu';
import { ClientSummary } from '../../components/clients/ClientSummary';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconCircle } from '../../components/common/IconCircle';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ReportList } from '../../components/history/ReportList';
import { IconIllustration } from '../../components/illustrations/IconIllustration';
import { useTranslation } from '../../contexts/LanguageContext';
import { useClients } from '../../hooks/useClients';
import { useHistory } from '../../hooks/useHistory';
import { useStartReport } from '../../hooks/useStartReport';
import type { ScreenProps } from '../../types/navigation';

export function ClientDetailScreen({ navigation, route }: ScreenProps<'ClientDetail'>) {
  const { clientId } = route.params;
  const { t } = useTranslation();
  const { startReport, isCheckingCredit } = useStartReport();
  const client = useClients().data?.find(({ id }) => id === clientId);
  const history = useHistory({ clientId });

  if (!client) {
    return (
      <Screen header={<ScreenHeader title={t('clients.detail.title')} />}>
        <EmptyState
          illustration={<IconIllustration icon="person-remove" />}
          title={t('clients.notFound.title')}
          message={t('clients.notFound.message')}>
          <Button
            variant="secondary"
            label={t('common.menu.Clients')}
            onPress={navigation.goBack}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('clients.detail.title')}
          trailing={!client.isLocal && <ClientMenu client={client} />}
        />
      }
      footer={
        <Button
          icon="add"
          label={t('common.actions.newReport')}
          isBusy={isCheckingCredit}
          onPress={() => startReport({ clientId })}
        />
      }>
      <ReportList
        history={history}
        header={<ClientSummary client={client} />}
        emptyState={
          <EmptyState
            illustration={<IconCircle icon="document-text" size={56} />}
            title={t('clients.detail.noReports')}
            message={t('clients.detail.noReportsMessage')}
          />
        }
        paddingBottom={12}
      />
    </Screen>
  );
}
