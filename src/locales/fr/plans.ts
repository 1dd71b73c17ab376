import type { Translations } from '../en';

export const plans: Translations['plans'] = {};
