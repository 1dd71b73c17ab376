import { moveZone, renameZone, setZoneNote } from './zoneEdits';
import { buildDraft, buildZone } from '../../test-support/localReportBuilders';
import { MAX_NOTE_LENGTH } from '../constants/limits';

const [front, rear, rims] = ['Front', 'Rear', 'Rims'].map((name) => buildZone({ name }));
const draft = buildDraft({ zones: [front, rear, rims] });

it.each([
  [2, [front, rims, rear]],
  [0, [rear, front, rims]],
  [-1, [rear, front, rims]],
])('moves a zone to index %i', (targetIndex, expectedZones) => {
  expect(moveZone(draft, rear.id, targetIndex).zones).toEqual(expectedZones);
});

it('keeps the name when the new one is blank', () => {
  expect(renameZone(draft, front.id, '  ').zones[0].name).toBe('Front');
});

it('truncates a note at its limit in code points', () => {
  const { zones } = setZoneNote(draft, front.id, '😀'.repeat(MAX_NOTE_LENGTH + 1));

  expect(zones[0].note).toBe('😀'.repeat(MAX_NOTE_LENGTH));
});
