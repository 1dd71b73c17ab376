import type { ReactNode } from 'react';

import { useTranslation } from '../../contexts/LanguageContext';
import { useServices } from '../../contexts/ServicesContext';
import { useProducts } from '../../hooks/usePurchases';
import type { BillingProduct } from '../../types/billing';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ListSkeleton } from '../common/ListSkeleton';
import { IconIllustration } from '../illustrations/IconIllustration';

interface ProductsBoundaryProps {
  children: (products: BillingProduct[]) => ReactNode;
}

export function ProductsBoundary({ children }: ProductsBoundaryProps) {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { data: products, isError, refetch } = useProducts();

  if (!billing.isSupported) {
    return (
      <EmptyState
        illustration={<IconIllustration icon="bag-remove" />}
        title={t('plans.unsupported.title')}
        message={t('plans.unsupported.message')}
      />
    );
  }
  if (products) return children(products);
  if (!isError) return <ListSkeleton />;

  return (
    <EmptyState
      illustration={<IconIllustration icon="storefront" tone="warning" />}
      title={t('plans.storeUnreachable.title')}
      message={t('plans.storeUnreachable.message')}>
      <Button
        variant="secondary"
        icon="refresh"
        label={t('common.actions.retry')}
        onPress={refetch}
      />
    </EmptyState>
  );
}
