import { useTranslation } from '../../contexts/LanguageContext';
import { EmptyState } from '../common/EmptyState';
import { IconCircle } from '../common/IconCircle';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { TeamIllustration } from '../illustrations/TeamIllustration';

const BENEFITS = [
  { key: 'accounts', icon: 'person-circle' },
  { key: 'reports', icon: 'documents' },
  { key: 'clients', icon: 'business' },
] as const;

export function TeamUpsell() {
  const { t } = useTranslation();

  return (
    <>
      <EmptyState
        illustration={<TeamIllustration />}
        title={t('team.upsell.title')}
        message={t('team.upsell.message')}
      />
      <ListCard>
        {BENEFITS.map(({ key, icon }) => (
          <ListRow
            key={key}
            title={t(`team.upsell.${key}.title`)}
            subtitle={t(`team.upsell.${key}.message`)}
            leading={<IconCircle icon={icon} />}
          />
        ))}
      </ListCard>
    </>
  );
}
