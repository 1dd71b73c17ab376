import type { Translations } from '../en';

export const capture: Translations['capture'] = {};
