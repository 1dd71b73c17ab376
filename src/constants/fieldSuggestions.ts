import type { IoniconsIconName } from '@react-native-vector-icons/ionicons';

import type { Translations } from '../locales/en';
import type { Direction, ReportType } from '../types/api';

export interface FieldSuggestion {
  key: keyof Translations['capture']['fields']['suggestions'];
  reportTypes: ReportType[];
  /** Restricts the suggestion to one direction. */
  direction?: Direction;
  icon: IoniconsIconName;
  inputMode: 'numeric' | 'decimal' | 'text';
  /** The value never has three decimals, so "1,234" is an integer. */
  hasDigitGroups?: boolean;
  /** The value describes the subject, not its condition, so a linked draft keeps it. */
  isConstant?: boolean;
  /** The first unit is the default. */
  units?: string[];
  /** Values offered as one-tap choices. */
  presets?: string[];
}

const PERCENTAGE_INPUT = {
  inputMode: 'numeric',
  units: ['%'],
  presets: ['25', '50', '75', '100'],
} satisfies Partial<FieldSuggestion>;

export const FIELD_SUGGESTIONS: FieldSuggestion[] = [
  {
    key: 'mileage',
    reportTypes: ['vehicle'],
    icon: 'speedometer-outline',
    inputMode: 'numeric',
    hasDigitGroups: true,
    units: ['km', 'mi'],
  },
  { key: 'fuel', reportTypes: ['vehicle'], icon: 'water-outline', ...PERCENTAGE_INPUT },
  {
    key: 'keys',
    reportTypes: ['vehicle', 'housing'],
    icon: 'key-outline',
    inputMode: 'text',
    presets: ['1', '2', '3', '4', '5'],
  },
  { key: 'charge', reportTypes: ['vehicle'], icon: 'battery-half-outline', ...PERCENTAGE_INPUT },
  {
    key: 'electricityMeter',
    reportTypes: ['housing'],
    icon: 'flash-outline',
    inputMode: 'decimal',
    hasDigitGroups: true,
    units: ['kWh'],
  },
  {
    key: 'gasMeter',
    reportTypes: ['housing'],
    icon: 'flame-outline',
    inputMode: 'decimal',
    units: ['m³'],
  },
  {
    key: 'waterMeter',
    reportTypes: ['housing'],
    icon: 'water-outline',
    inputMode: 'decimal',
    units: ['m³'],
  },
  {
    key: 'landlordName',
    reportTypes: ['housing'],
    icon: 'person-outline',
    inputMode: 'text',
    isConstant: true,
  },
  {
    key: 'landlordAddress',
    reportTypes: ['housing'],
    icon: 'business-outline',
    inputMode: 'text',
    isConstant: true,
  },
  {
    key: 'tenantNewAddress',
    reportTypes: ['housing'],
    direction: 'move_out',
    icon: 'mail-outline',
    inputMode: 'text',
  },
  {
    key: 'serialNumber',
    reportTypes: ['free'],
    icon: 'barcode-outline',
    inputMode: 'text',
    isConstant: true,
  },
  {
    key: 'hourMeter',
    reportTypes: ['free'],
    icon: 'time-outline',
    inputMode: 'decimal',
    units: ['h'],
  },
  {
    key: 'location',
    reportTypes: ['vehicle', 'free'],
    icon: 'location-outline',
    inputMode: 'text',
  },
];
