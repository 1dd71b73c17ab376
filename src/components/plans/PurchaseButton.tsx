import { useIsOnline } from '../../contexts/useIsOnline';
import { usePendingPurchasesQuery } from '../../hooks/usePendingPurchases';
import { useBuyProduct, useIsStoreBusy } from '../../hooks/usePurchases';
import { Button } from '../common/Button';

interface PurchaseButtonProps {
  label: string;
  productId: string;
  /** Called once the server has granted the product. */
  onActivated: () => void;
}

export function PurchaseButton({ label, productId, onActivated }: PurchaseButtonProps) {
  const isOnline = useIsOnline();
  const isStoreBusy = useIsStoreBusy();
  const purchase = useBuyProduct();
  const isAlreadyPaid = !!usePendingPurchasesQuery().data?.some(
    ({ transaction }) => transaction.productId === productId
  );

  function startPurchase() {
    purchase.mutate(productId, {
      onSuccess: (outcome) => {
        if (outcome === 'credited' || outcome === 'subscribed') onActivated();
      },
    });
  }

  return (
    <Button
      label={label}
      isBusy={purchase.isPending}
      disabled={!purchase.isPending && (!isOnline || isStoreBusy || isAlreadyPaid)}
      onPress={startPurchase}
    />
  );
}
