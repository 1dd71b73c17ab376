import type { Translations } from '../en';

export const clients: Translations['clients'] = {};
