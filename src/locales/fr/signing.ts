import type { Translations } from '../en';

export const signing: Translations['signing'] = {};
