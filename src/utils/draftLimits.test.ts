import { setReportField } from './draftEdits';
import { addPendingPhoto, setDamageMarkers } from './photoEdits';
import { insertZone } from './zoneEdits';
import { buildLargestDraft } from '../../test-support/largestReport';
import { buildCapturedPhoto, buildZone } from '../../test-support/localReportBuilders';

const draft = buildLargestDraft();
const [zone] = draft.zones;
const [photo] = zone.photos;

it.each([
  ['zone_limit', () => insertZone(draft, buildZone())],
  [
    'report_photo_limit',
    () => addPendingPhoto(draft, zone.id, { ...buildCapturedPhoto(), id: 'new' }),
  ],
  ['field_limit', () => setReportField(draft, { id: 'new', label: 'Keys', value: '2' })],
  [
    'marker_limit',
    () => setDamageMarkers(draft, zone.id, photo.id, [...photo.damageMarkers, { x: 0, y: 0 }]),
  ],
])('refuses an edit that exceeds %s', (code, applyEdit) => {
  expect(applyEdit).toThrow(expect.objectContaining({ code }));
});

it('allows changing a field at the field limit', () => {
  const field = { ...draft.reportFields[0], value: '3' };

  expect(setReportField(draft, field).reportFields[0]).toEqual(field);
});
