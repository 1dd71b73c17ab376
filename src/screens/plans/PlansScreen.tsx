import { GradientHeader } from '../../components/common/GradientHeader';
import { ListSkeleton } from '../../components/common/ListSkeleton';
import { PullToRefresh } from '../../components/common/PullToRefresh';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { Screen } from '../../components/common/Screen';
import { MemberPlanState } from '../../components/plans/MemberPlanState';
import { OfferList } from '../../components/plans/OfferList';
import { PlanLinks } from '../../components/plans/PlanLinks';
import { PlanNotice } from '../../components/plans/PlanNotice';
import { PlanSummary } from '../../components/plans/PlanSummary';
import { ProductsBoundary } from '../../components/plans/ProductsBoundary';
import { PurchaseFooter } from '../../components/plans/PurchaseFooter';
import { SummarySkeleton } from '../../components/plans/SummarySkeleton';
import { useAccount } from '../../contexts/AccountContext';
import { useTranslation } from '../../contexts/LanguageContext';
import { useServices } from '../../contexts/ServicesContext';
import { usePlanSelection } from '../../hooks/usePlanSelection';
import type { PlanStatus } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';

export function PlansScreen({ navigation, route }: ScreenProps<'Plans'>) {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { isManager } = useAccount();
  const reason = route.params?.reason;
  const { planQuery, offeredPlans, selection, setSelection, purchasableProduct } = usePlanSelection(
    reason === 'team_plan_required'
  );
  const returnToCaller = reason && navigation.goBack;
  // Without a caller to return to, the purchased plan stays selected instead of the next one up.
  const finishPurchase = returnToCaller ?? (() => setSelection(selection));

  function renderContent(planStatus: PlanStatus) {
    if (!isManager) return <MemberPlanState hasSeat={planStatus.hasSeat} />;
    return (
      <>
        <PlanNotice planStatus={planStatus} canPurchase={billing.isSupported} />
        <ProductsBoundary>
          {(products) => (
            <OfferList
              plans={offeredPlans}
              products={products}
              currentProductId={planStatus.productId}
              selection={selection}
              onSelectionChange={setSelection}
            />
          )}
        </ProductsBoundary>
        <PlanLinks store={planStatus.store} />
      </>
    );
  }

  return (
    <Screen
      header={
        <GradientHeader variant="compact" title={t('common.menu.Plans')} onBack={returnToCaller}>
          {planQuery.data && <PlanSummary planStatus={planQuery.data} />}
          {planQuery.isPending && <SummarySkeleton />}
        </GradientHeader>
      }
      refreshControl={<PullToRefresh onRefresh={planQuery.refetch} />}
      footer={
        isManager &&
        planQuery.data &&
        purchasableProduct && (
          <PurchaseFooter
            planStatus={planQuery.data}
            selection={selection}
            product={purchasableProduct}
            onActivated={finishPurchase}
          />
        )
      }>
      <QueryBoundary query={planQuery} skeleton={<ListSkeleton />}>
        {renderContent}
      </QueryBoundary>
    </Screen>
  );
}
