import { toReportSubmission } from './reportSubmission';
import { signDraft } from './signing';
import { buildLargestDraft, OVERSIZED_SIGNATURE } from '../../test-support/largestReport';
import { buildSigningDetails } from '../../test-support/localReportBuilders';

const MAX_JSON_BODY_BYTES = 2_000_000;

it("keeps the largest report that the app can lock under the server's body limit", () => {
  const report = signDraft(
    buildLargestDraft(),
    buildSigningDetails({ signature: OVERSIZED_SIGNATURE })
  );

  const byteCount = Buffer.byteLength(JSON.stringify(toReportSubmission(report)));

  expect(byteCount).toBeLessThan(MAX_JSON_BODY_BYTES);
});
