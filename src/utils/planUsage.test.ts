import { getPlanUsage } from './planUsage';
import { ESSENTIAL_STATUS, PRO_STATUS } from '../../test-support/planBuilders';

it('charges queued reports to held credits before the allowance', () => {
  const usage = getPlanUsage({ ...ESSENTIAL_STATUS, singleCreditCount: 2 }, 3);

  expect(usage).toEqual({ heldCreditCount: 0, periodUsedCount: 8 });
});

it('charges no held credit on an unlimited plan', () => {
  const usage = getPlanUsage({ ...PRO_STATUS, singleCreditCount: 2 }, 3);

  expect(usage).toEqual({ heldCreditCount: 2, periodUsedCount: 3 });
});

it('caps the used count at the allowance', () => {
  expect(getPlanUsage({ ...ESSENTIAL_STATUS, periodUsedCount: 20 }, 1).periodUsedCount).toBe(20);
});
