import * as fc from 'fast-check';

import { REQUEST_FAULTS, runFaultSchedule, WRITE_FAULTS } from '../../test-support/faultSchedule';
import {
  buildDraft,
  buildPhotos,
  buildSigningDetails,
  buildZone,
} from '../../test-support/localReportBuilders';
import { toReportSubmission } from '../utils/reportSubmission';
import { signDraft } from '../utils/signing';

const SEED = 20270109;
const SCHEDULE_COUNT = 500;

/** At least half of the entries are `none`, so that the faults reach the last steps too. */
function generateFaults<Name extends string>(faults: Record<Name, unknown>, maxLength: number) {
  const faultNames = Object.keys(faults) as Name[];
  return fc.array(fc.oneof(fc.constant('none' as const), fc.constantFrom(...faultNames)), {
    maxLength,
    size: 'max',
  });
}

const scheduleArbitrary = fc.record({
  requestFaults: generateFaults(REQUEST_FAULTS, 60),
  writeFaults: generateFaults(WRITE_FAULTS, 20),
  confirmTickIndex: fc.nat(3),
});

it('ends each schedule of faults and restarts with one complete report, sent once', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 5 }),
      scheduleArbitrary,
      async (photoCount, schedule) => {
        const photos = buildPhotos(photoCount);
        const draft = buildDraft({ zones: [buildZone({ photos })] });

        const { server, session, photoFileStore } = await runFaultSchedule(draft, schedule);

        const expectedSubmission = toReportSubmission(signDraft(draft, buildSigningDetails()));
        expect([...server.submissions]).toEqual([[draft.id, expectedSubmission]]);
        expect(server.filesByPhotoId).toEqual(
          new Map(photos.map(({ id, fileName }) => [id, fileName]))
        );
        expect([...server.chargedReportIds]).toEqual([draft.id]);
        expect(server.idempotencyKeys.size).toBe(1);
        expect(session.localReportStore.getReports()).toEqual([]);
        expect(photoFileStore.listFileNames()).toEqual([]);
      }
    ),
    { seed: SEED, numRuns: SCHEDULE_COUNT }
  );
}, 180_000);
