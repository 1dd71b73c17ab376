import { PurchaseButton } from './PurchaseButton';
import { useTranslation } from '../../contexts/LanguageContext';
import type { PlanStatus } from '../../types/api';
import type { BillingProduct } from '../../types/billing';
import { getPurchaseAction, hasFewerSeats, type PlanSelection } from '../../utils/products';
import { Text } from '../common/Text';

interface PurchaseFooterProps {
  planStatus: PlanStatus;
  selection: PlanSelection;
  product: BillingProduct;
  onActivated: () => void;
}

export function PurchaseFooter({
  planStatus,
  selection,
  product,
  onActivated,
}: PurchaseFooterProps) {
  const { t } = useTranslation();
  const { store } = planStatus;
  const warnings = [
    ...(hasFewerSeats(selection, planStatus) ? [t('plans.warnings.fewerSeats')] : []),
    // A store replaces only its own subscriptions.
    ...(store && store !== product.store && selection.plan !== 'single'
      ? [t('plans.warnings.otherStore', { store: t(`plans.stores.${store}`) })]
      : []),
  ];
  const label = t(`plans.actions.${getPurchaseAction(selection, planStatus)}`, {
    plan: t(`plans.names.${selection.plan}`),
    price: product.displayPrice,
    count: selection.seatCount,
  });

  return (
    <>
      {warnings.map((warning) => (
        <Text key={warning} variant="caption" color="warning" className="text-center">
          {warning}
        </Text>
      ))}
      <PurchaseButton label={label} productId={product.productId} onActivated={onActivated} />
    </>
  );
}
