import { I18n } from 'i18n-js';

import { en, type Translations } from './en';
import { fr } from './fr';
import type { Language } from '../types/api';

interface PluralForms {
  one: string;
  other: string;
}

type KeyPath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | PluralForms
    ? Key
    : `${Key}.${KeyPath<Tree[Key]>}`;
}[keyof Tree & string];

export type TranslationKey = KeyPath<Translations>;

type TranslationValues = Record<string, string | number>;

/** `values` fills the `%{name}` placeholders; `values.count` selects the plural form. */
export type Translate = (key: TranslationKey, values?: TranslationValues) => string;

const i18n = new I18n({ en, fr });

// French uses the singular for 0 as well as 1.
i18n.pluralization.register('fr', (_i18n, count) => [
  ...(count === 0 ? ['zero'] : []),
  count < 2 ? 'one' : 'other',
]);

export function createTranslate(language: Language): Translate {
  return (key, values) => i18n.t(key, { ...values, locale: language });
}
