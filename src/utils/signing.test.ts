import { getMissingRequirements, signDraft } from './signing';
import { buildDraft, buildSigningDetails, buildZone } from '../../test-support/localReportBuilders';

describe('getMissingRequirements', () => {
  it.each([
    ['a photo', {}, []],
    ['a note and no photo', { zones: [buildZone({ note: 'Scratch' })] }, []],
    ['no zone', { zones: [] }, ['zone', 'content']],
    [
      'only a condition and a blank note',
      { zones: [buildZone({ condition: 'good', note: ' ' })] },
      ['content'],
    ],
    ['a blank signer name', { signerName: ' ' }, ['signerName']],
    ['no author name', { authorName: '' }, ['authorName']],
    [
      'an invalid client address',
      { client: { ...buildDraft().client, email: 'camille@' } },
      ['clientEmail'],
    ],
  ])('checks a draft with %s', (_name, overrides, expectedRequirements) => {
    expect(getMissingRequirements(buildDraft(overrides))).toEqual(expectedRequirements);
  });
});

describe('signDraft', () => {
  it('drops the fields that have no value', () => {
    const mileageField = { id: 'field-1', label: 'Mileage', value: '48210' };
    const draft = buildDraft({
      reportFields: [mileageField, { id: 'field-2', label: 'Keys', value: ' ' }],
    });

    expect(signDraft(draft, buildSigningDetails()).reportFields).toEqual([mileageField]);
  });

  it('accepts a signing time before the creation time', () => {
    const details = buildSigningDetails({ signedAt: '2001-01-01T00:00:00.000Z' });

    expect(signDraft(buildDraft(), details).status).toBe('sending');
  });
});
