import type { Translations } from '../en';

export const team: Translations['team'] = {};
