import { NO_BREAK_SPACE } from './text';
import { FIELD_SUGGESTIONS, type FieldSuggestion } from '../constants/fieldSuggestions';
import { en } from '../locales/en';
import { fr } from '../locales/fr';
import type { Language } from '../types/api';
import type { DraftReport, LocalReportField } from '../types/localReport';

// Digits are formatted as text: a conversion to `number` would drop a reading's trailing zeros.
const SEPARATORS = {
  en: { thousands: ',', decimal: '.', percent: '' },
  fr: { thousands: NO_BREAK_SPACE, decimal: ',', percent: NO_BREAK_SPACE },
};

const NUMBER_AND_SUFFIX_PATTERN = /^(\d[\d\s.,]*)(\D*)$/;
const THOUSANDS_SPACE_PATTERN = /\s(?=\d{3}\b)/g;
const GROUPED_INTEGER_PATTERN = /^\d{1,3}([.,]\d{3})+$/;
const DECIMAL_PATTERN = /^(\d+)(?:[.,](\d*))?$/;

interface FieldInput {
  text: string;
  unit?: string;
}

export interface ComparedField extends LocalReportField {
  earlierValue?: string;
}

export function listComparedFields({ reportFields, linkedReport }: DraftReport): ComparedField[] {
  return reportFields.map((field) => ({
    ...field,
    value: field.value.trim(),
    earlierValue: linkedReport?.reportFields.find(({ id }) => id === field.id)?.value,
  }));
}

/** Returns `undefined` when `fieldId` is not in `fields`. */
export function findNextEmptyField(
  fields: ComparedField[],
  fieldId: string
): ComparedField | undefined {
  const index = fields.findIndex(({ id }) => id === fieldId);
  return index === -1 ? undefined : fields.slice(index + 1).find(({ value }) => value === '');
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

function removeThousandsSeparators(text: string, { hasDigitGroups }: FieldSuggestion): string {
  const compactText = text.replace(THOUSANDS_SPACE_PATTERN, '');
  const isGrouped = hasDigitGroups && GROUPED_INTEGER_PATTERN.test(compactText);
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
  // Without `hasDigitGroups`, a thousands separator would be read back as a decimal one.
  if (!suggestion?.hasDigitGroups) return integerDigits + suffix;
  return integerDigits.replace(/^0+(?=\d)/, '').replace(/\B(?=(\d{3})+$)/g, thousands) + suffix;
}
