import { MAX_TEAM_SEAT_COUNT } from '../../constants/limits';
import { useTranslation } from '../../contexts/LanguageContext';
import { useProducts } from '../../hooks/usePurchases';
import type { TeamResponse } from '../../types/api';
import { findProduct } from '../../utils/products';
import { countUsedSeats } from '../../utils/team';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { PurchaseButton } from '../plans/PurchaseButton';

interface AddSeatPromptProps {
  team: TeamResponse;
  onSeatAdded: () => void;
  onOpenPlans: () => void;
}

/** Sells the next seat directly. Without a price, or if one seat is not enough, it opens Plans. */
export function AddSeatPrompt({ team, onSeatAdded, onOpenPlans }: AddSeatPromptProps) {
  const { t } = useTranslation();
  const products = useProducts().data ?? [];
  const { seatLimit } = team;
  const nextProduct = findProduct(products, { plan: 'team', seatCount: seatLimit + 1 });

  function renderBanner(message: string) {
    const title = t('team.seatLimit.title', { limit: seatLimit });
    return <Banner tone="warning" icon="people-outline" title={title} message={message} />;
  }

  if (seatLimit >= MAX_TEAM_SEAT_COUNT) return renderBanner(t('team.seatLimit.maximum'));

  if (!nextProduct || countUsedSeats(team) > seatLimit) {
    return (
      <>
        {renderBanner(t('team.seatLimit.message'))}
        <Button label={t('plans.seats.add')} onPress={onOpenPlans} />
      </>
    );
  }

  return (
    <>
      {renderBanner(t('team.seatLimit.offer', { price: nextProduct.displayPrice }))}
      <PurchaseButton
        label={t('plans.seats.add')}
        productId={nextProduct.productId}
        onActivated={onSeatAdded}
      />
    </>
  );
}
