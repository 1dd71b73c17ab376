import { NO_BREAK_SPACE } from './text';
import { FIELD_SUGGESTIONS, type FieldSuggestion } from '../constants/fieldSuggestions';
import { en } from '../locales/en';
import { fr } from '../locales/fr';
import type { Language } from '../types/api';
import type { DraftReport } from '../types/localReport';

// Digits are formatted as text: a conversion to `number` would drop a reading's trailing zeros.
const SEPARATORS = {
  en: { thousands: ',', decimal: '.', percent: '' },
  fr: { thousands: NO_BREAK_SPACE, decimal: ',', percent: NO_BREAK_SPACE },
};

const NUMBER_AND_SUFFIX_PATTERN = /^(\d[\d\s.,]*)(\D*)$/;
const THOUSANDS_SPACE_PATTERN = /\s(?=\d{3}\b)/g;
const GROUPED_INTEGER_PATTERN = /^\d{1,3}([.,]\d{3})+$/;
const DECIMAL_PATTERN = /^(\d+)(?:[.,](\d*))?$/;

export interface FieldInput {
  text: string;
  unit?: string;
}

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

/** "1,234" is an integer in a `numeric` field, and has three decimals in a `decimal` field. */
function removeThousandsSeparators(text: string, { inputMode }: FieldSuggestion): string {
  const compactText = text.replace(THOUSANDS_SPACE_PATTERN, '');
  const isGrouped = inputMode === 'numeric' && GROUPED_INTEGER_PATTERN.test(compactText);
  return isGrouped ? compactText.replace(/\D/g, '') : compactText;
}

/** Parses "48,210 km" into the editable "48210" and its unit. Any other text is returned whole. */
export function parseFieldValue(
  value: string,
  suggestion: FieldSuggestion | undefined
): FieldInput {
  const text = value.trim();
  const [, numberText, suffix] = NUMBER_AND_SUFFIX_PATTERN.exec(text) ?? [];
  if (!suggestion?.units || !numberText) return { text };

  const unit = suggestion.units.find((name) => name.toLowerCase() === suffix.toLowerCase());
  if (suffix !== '' && !unit) return { text };
  return { text: removeThousandsSeparators(numberText.trim(), suggestion), unit };
}

/** Returns the value as the report prints it. Text that is not a number stays as typed. */
export function formatFieldValue(
  input: FieldInput,
  suggestion: FieldSuggestion | undefined,
  language: Language
): string {
  const { text, unit = input.unit } = parseFieldValue(input.text, suggestion);
  const [, integerDigits, decimalDigits] = DECIMAL_PATTERN.exec(text) ?? [];
  if (!unit || !integerDigits) return input.text.trim();

  const { thousands, decimal, percent } = SEPARATORS[language];
  const suffix = (unit === '%' ? percent : NO_BREAK_SPACE) + unit;
  if (decimalDigits) return integerDigits + decimal + decimalDigits + suffix;
  // A `decimal` field is never grouped, because its separator would be read back as a decimal one.
  if (suggestion?.inputMode === 'decimal') return integerDigits + suffix;
  return integerDigits.replace(/^0+(?=\d)/, '').replace(/\B(?=(\d{3})+$)/g, thousands) + suffix;
}
