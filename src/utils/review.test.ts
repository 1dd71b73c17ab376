import { buildReviewRows, summarizeDraft } from './review';
import { buildDraft, buildLinkedSnapshot, buildZone } from '../../test-support/localReportBuilders';
import type { DraftReport } from '../types/localReport';

function getZoneNames(overrides: Partial<DraftReport>) {
  return buildReviewRows(buildDraft(overrides)).map(({ zone }) => zone.name);
}

describe('buildReviewRows', () => {
  it('sorts damaged, worn, other and uninspected zones in that order', () => {
    const zones = [
      buildZone({ name: 'Documents' }),
      buildZone({ name: 'Front', condition: 'good' }),
      buildZone({ name: 'Rims', condition: 'worn' }),
      buildZone({ name: 'Rear', condition: 'damaged' }),
    ];

    expect(getZoneNames({ zones })).toEqual(['Rear', 'Rims', 'Front', 'Documents']);
  });

  it('sorts a degraded zone before one that was already damaged', () => {
    const rear = buildZone({ condition: 'damaged' });
    const rims = buildZone({ condition: 'good' });
    const linkedReport = buildLinkedSnapshot({ zones: [rear, rims] });
    const zones = [
      buildZone({ name: 'Rear', condition: 'damaged', linkedZoneId: rear.id }),
      buildZone({ name: 'Rims', condition: 'worn', linkedZoneId: rims.id }),
    ];

    expect(getZoneNames({ zones, linkedReport })).toEqual(['Rims', 'Rear']);
  });

  it('sets the section on its first row only', () => {
    const zones = [buildZone({ condition: 'worn' }), buildZone({ condition: 'worn' }), buildZone()];

    const rows = buildReviewRows(buildDraft({ zones }));

    expect(rows.map(({ section }) => section)).toEqual(['flagged', undefined, 'other']);
  });

  it('matches a renamed zone by linkedZoneId', () => {
    const linkedReport = buildLinkedSnapshot();
    const zones = [buildZone({ name: 'Bonnet', linkedZoneId: linkedReport.zones[0].id })];

    const rows = buildReviewRows(buildDraft({ zones, linkedReport }));

    expect(rows).toEqual([{ section: 'all', zone: zones[0], linkedZone: linkedReport.zones[0] }]);
  });
});

describe('summarizeDraft', () => {
  const blankField = { id: 'keys', label: 'Keys', value: ' ' };

  it('omits a field with a blank value', () => {
    expect(summarizeDraft(buildDraft({ reportFields: [blankField] })).fields).toEqual([]);
  });

  it('keeps a blank field that has an earlier value', () => {
    const linkedReport = buildLinkedSnapshot({ reportFields: [{ ...blankField, value: '3' }] });

    const { fields } = summarizeDraft(buildDraft({ reportFields: [blankField], linkedReport }));

    expect(fields).toEqual([{ id: 'keys', label: 'Keys', value: '', earlierValue: '3' }]);
  });
});
