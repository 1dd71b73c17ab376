import { View } from 'react-native';

import { OfferCard } from './OfferCard';
import { SeatStepper } from './SeatStepper';
import { useTranslation } from '../../contexts/LanguageContext';
import { useIsStoreBusy } from '../../hooks/usePurchases';
import type { BillingProduct } from '../../types/billing';
import { findProduct, type OfferedPlan, type PlanSelection } from '../../utils/products';

interface OfferListProps {
  plans: readonly OfferedPlan[];
  products: BillingProduct[];
  currentProductId: string | null;
  selection: PlanSelection;
  onSelectionChange: (selection: PlanSelection) => void;
}

export function OfferList({
  plans,
  products,
  currentProductId,
  selection,
  onSelectionChange,
}: OfferListProps) {
  const { t } = useTranslation();
  const isStoreBusy = useIsStoreBusy();

  function renderOffer(plan: OfferedPlan) {
    const product = findProduct(products, { ...selection, plan });
    const isSelected = plan === selection.plan;
    if (!product) return null;

    return (
      <OfferCard
        key={plan}
        plan={plan}
        displayPrice={product.displayPrice}
        isCurrent={product.productId === currentProductId}
        isSelected={isSelected}
        disabled={isStoreBusy}
        onSelect={() => onSelectionChange({ ...selection, plan })}>
        {plan === 'team' && isSelected && (
          <SeatStepper
            seatCount={selection.seatCount}
            canSelect={(seatCount) => !isStoreBusy && !!findProduct(products, { plan, seatCount })}
            onChange={(seatCount) => onSelectionChange({ plan, seatCount })}
          />
        )}
      </OfferCard>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('plans.offers.label')} className="gap-3 pt-1">
      {plans.map(renderOffer)}
    </View>
  );
}
