import { FIELD_SUGGESTIONS, type FieldSuggestion } from '../constants/fieldSuggestions';
import { en } from '../locales/en';
import { fr } from '../locales/fr';
import type { Language } from '../types/api';
import type { DraftReport } from '../types/localReport';

const NO_BREAK_SPACE = '\u00A0';

// Digits are formatted as text: a conversion to `number` would drop a reading's trailing zeros.
const SEPARATORS = {
  en: { thousands: ',', decimal: '.', percent: '' },
  fr: { thousands: NO_BREAK_SPACE, decimal: ',', percent: NO_BREAK_SPACE },
};

const INTEGER_PATTERN = /^(\d+|\d{1,3}([.,]\d{3})+)$/;
const DECIMAL_PATTERN = /^(\d+)(?:[.,](\d*))?$/;

/** Matches the label in each language, because a field of an earlier report has only its label. */
export function findFieldSuggestion(label: string): FieldSuggestion | undefined {
  return FIELD_SUGGESTIONS.find(({ key }) =>
    [en, fr].some(
      ({ capture }) => capture.fields.suggestions[key].toLowerCase() === label.toLowerCase()
    )
  );
}

export function getUnusedSuggestions({
  type,
  direction,
  reportFields,
}: Pick<DraftReport, 'type' | 'direction' | 'reportFields'>): FieldSuggestion[] {
  const usedSuggestions = reportFields.map(({ label }) => findFieldSuggestion(label));
  return FIELD_SUGGESTIONS.filter(
    (suggestion) =>
      suggestion.reportTypes.includes(type) &&
      (!suggestion.direction || suggestion.direction === direction) &&
      !usedSuggestions.includes(suggestion)
  );
}

/** Splits "48,210 km" into its number and one of `units`. Any other text is returned whole. */
export function splitUnit(value: string, units: string[] = []): { text: string; unit?: string } {
  const [, numberText = '', suffix] = /^([\d\s.,]+)(\D+)$/.exec(value.trim()) ?? [];
  const unit = units.find((candidate) => candidate.toLowerCase() === suffix?.toLowerCase());
  return { text: (unit ? numberText : value).trim(), unit };
}

/** "1,234" is an integer in a `numeric` field, and has three decimals in a `decimal` field. */
function formatNumber(text: string, { inputMode }: FieldSuggestion, language: Language) {
  if (inputMode === 'text') return undefined;
  const { thousands, decimal } = SEPARATORS[language];
  const compactText = text.replace(/\s/g, '');
  if (inputMode === 'numeric' && INTEGER_PATTERN.test(compactText)) {
    const digits = compactText.replace(/\D/g, '').replace(/^0+(?=\d)/, '');
    return digits.replace(/\B(?=(\d{3})+$)/g, thousands);
  }
  return DECIMAL_PATTERN.exec(compactText)?.slice(1).filter(Boolean).join(decimal);
}

/** Returns the value as the report prints it. Text that is not a number stays as typed. */
export function formatFieldValue(
  input: { text: string; unit?: string },
  suggestion: FieldSuggestion | undefined,
  language: Language
): string {
  const { text, unit = input.unit } = splitUnit(input.text, suggestion?.units);
  const numberText = suggestion && formatNumber(text, suggestion, language);
  if (!numberText) return input.text.trim();
  if (!unit) return numberText;
  return numberText + (unit === '%' ? SEPARATORS[language].percent : NO_BREAK_SPACE) + unit;
}
