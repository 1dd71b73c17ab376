import type { Language } from '../types/api';

const LOCALES: Record<Language, string> = { en: 'en-GB', fr: 'fr-FR' };

// Constructing an Intl.DateTimeFormat is slow on Hermes, so each is built once.
function createFormatters(options: Intl.DateTimeFormatOptions) {
  return {
    en: new Intl.DateTimeFormat(LOCALES.en, options),
    fr: new Intl.DateTimeFormat(LOCALES.fr, options),
  };
}

const DATE_FORMATTERS = createFormatters({ day: 'numeric', month: 'long', year: 'numeric' });
const SHORT_DATE_FORMATTERS = createFormatters({ day: 'numeric', month: 'short', year: 'numeric' });
const DAY_AND_MONTH_FORMATTERS = createFormatters({ day: 'numeric', month: 'long' });
const TIME_FORMATTERS = createFormatters({ hour: '2-digit', minute: '2-digit' });

/** "9 January 2027" */
export function formatDate(timestamp: string, language: Language): string {
  return DATE_FORMATTERS[language].format(new Date(timestamp));
}

/** "9 Jan 2027" */
export function formatShortDate(timestamp: string, language: Language): string {
  return SHORT_DATE_FORMATTERS[language].format(new Date(timestamp));
}

/** "9 January" */
export function formatDayAndMonth(timestamp: string, language: Language): string {
  return DAY_AND_MONTH_FORMATTERS[language].format(new Date(timestamp));
}

/** "09:41" */
export function formatTime(timestamp: string, language: Language): string {
  return TIME_FORMATTERS[language].format(new Date(timestamp));
}

/** "9 January 2027, 09:41" */
export function formatDateTime(timestamp: string, language: Language): string {
  return `${formatDate(timestamp, language)}, ${formatTime(timestamp, language)}`;
}

/** Compares calendar days in the device's time zone. Returns null for any other day. */
export function getRelativeDay(timestamp: string, now = new Date()): 'today' | 'yesterday' | null {
  const day = new Date(timestamp).toDateString();
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (day === now.toDateString()) return 'today';
  return day === yesterday.toDateString() ? 'yesterday' : null;
}
