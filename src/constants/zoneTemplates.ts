import type { Translations } from '../locales/en';
import type { ReportType } from '../types/api';

type ZoneNameKey = keyof Translations['capture']['zoneNames'];
type PhraseKey = keyof Translations['capture']['phrases'];

export const ZONE_TEMPLATES: Record<ReportType, ZoneNameKey[]> = {
  vehicle: ['front', 'rear', 'leftSide', 'rightSide', 'rims', 'interior', 'documents'],
  housing: ['entrance', 'livingRoom', 'kitchen', 'bedroom', 'bathroom'],
  free: [],
};

export const ZONE_SUGGESTIONS: Record<ReportType, ZoneNameKey[]> = {
  vehicle: [
    ...ZONE_TEMPLATES.vehicle,
    'roof',
    'windscreen',
    'boot',
    'dashboard',
    'tyres',
    'accessories',
  ],
  housing: [
    ...ZONE_TEMPLATES.housing,
    'secondBedroom',
    'toilet',
    'hallway',
    'balcony',
    'thirdBedroom',
    'cellar',
    'garage',
  ],
  free: ['overview', 'front', 'rear', 'controls', 'accessories', 'packaging'],
};

export const NOTE_PHRASES: Record<ReportType, PhraseKey[]> = {
  vehicle: ['scratch', 'dent', 'chip', 'crack', 'dirty', 'stain', 'missingPart'],
  housing: [
    'floor',
    'walls',
    'ceiling',
    'goodCondition',
    'stain',
    'crack',
    'holes',
    'damp',
    'dirty',
    'windows',
    'notWorking',
  ],
  free: ['scratch', 'dent', 'stain', 'tear', 'dirty', 'missingPart', 'notWorking'],
};
