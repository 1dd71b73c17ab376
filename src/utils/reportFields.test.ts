import { findFieldSuggestion, formatFieldValue, getUnusedSuggestions } from './reportFields';
import { buildDraft } from '../../test-support/localReportBuilders';
import type { Language } from '../types/api';
import type { DraftReport } from '../types/localReport';

function formatInput(label: string, text: string, language: Language = 'en') {
  const suggestion = findFieldSuggestion(label);
  return formatFieldValue({ text, unit: suggestion?.units?.[0] }, suggestion, language);
}

function getSuggestionKeys(overrides: Partial<DraftReport>) {
  return getUnusedSuggestions(buildDraft(overrides)).map(({ key }) => key);
}

describe('formatFieldValue', () => {
  it.each(['48210', ' 48 210 ', '48,210', '48.210', '048210', '48210KM', '48,210\u00A0km'])(
    'normalizes the mileage %j',
    (text) => {
      expect(formatInput('Mileage', text)).toBe('48,210\u00A0km');
    }
  );

  it.each(['512.340', '512,340', '512,340 m³'])('keeps the decimals of the reading %j', (text) => {
    expect(formatInput('Water meter', text)).toBe('512.340\u00A0m³');
  });

  it.each([
    ['Mileage', '48210', '48\u00A0210\u00A0km'],
    ['Electricity meter', '1234,5', '1234,5\u00A0kWh'],
    ['Electricity meter', '12.034', '12\u00A0034\u00A0kWh'],
    ['Water meter', '512.34', '512,34\u00A0m³'],
    ['Fuel', '75%', '75\u00A0%'],
  ])('uses French separators for %s', (label, text, expectedValue) => {
    expect(formatInput(label, text, 'fr')).toBe(expectedValue);
  });

  it('prefers a typed unit to the default one', () => {
    expect(formatInput('Mileage', '30000 mi')).toBe('30,000\u00A0mi');
  });

  it.each([
    ['Fuel', '3/4'],
    ['Mileage', ''],
    ['Electricity meter', '12034 8812'],
    ['Serial number', '0048210'],
    ['Contract number', '0048210'],
  ])('leaves the %s value %j as typed', (label, text) => {
    expect(formatInput(label, text)).toBe(text);
  });
});

describe('getUnusedSuggestions', () => {
  it('offers the tenant’s new address at move-out', () => {
    expect(getSuggestionKeys({ type: 'housing', direction: 'move_out' })).toContain(
      'tenantNewAddress'
    );
  });

  it('omits the tenant’s new address at move-in', () => {
    expect(getSuggestionKeys({ type: 'housing', direction: 'move_in' })).not.toContain(
      'tenantNewAddress'
    );
  });

  it('omits a field that the report has in another language', () => {
    const reportFields = [{ id: 'field-1', label: 'Kilométrage', value: '' }];

    expect(getSuggestionKeys({ reportFields })).toEqual(['fuel', 'keys', 'charge', 'location']);
  });
});
