import { buildDemoPhoto } from './localReports';
import { buildClient, type ReportOptions } from './reports';
import type { Translate } from '../../src/locales';
import type { Translations } from '../../src/locales/en';
import type { Condition } from '../../src/types/api';
import type { DraftReport, LocalZone, SignedReport } from '../../src/types/localReport';
import { signDraft } from '../../src/utils/signing';
import {
  buildDraft,
  buildLinkedSnapshot,
  buildSigningDetails,
  buildZone,
} from '../../test-support/localReportBuilders';

type ZoneNameKey = keyof Translations['capture']['zoneNames'];
type FieldKey = keyof Translations['capture']['fields']['suggestions'];

export const ROOM_NAMES = ['Entrance', 'Living room', 'Kitchen', 'Bedroom', 'Bathroom'];

export const MOVE_IN_OPTIONS: ReportOptions = {
  type: 'housing',
  direction: 'move_in',
  subject: '14 rue des Lilas',
  zones: ROOM_NAMES.map((name) => ({
    name,
    condition: 'good',
    photoNames: [`housing-${name.toLowerCase().replace(' ', '-')}`],
  })),
};

function createBuilders(t: Translate) {
  return {
    buildDemoZone: (
      nameKey: ZoneNameKey,
      condition: Condition | null,
      photoNames: string[],
      overrides: Partial<LocalZone> = {}
    ) =>
      buildZone({
        name: t(`capture.zoneNames.${nameKey}`),
        condition,
        photos: photoNames.map((photoName) => buildDemoPhoto(photoName)),
        ...overrides,
      }),
    buildField: (key: FieldKey, value: string) => ({
      id: key,
      label: t(`capture.fields.suggestions.${key}`),
      value,
    }),
  };
}

export function buildVehicleDraft(t: Translate, overrides: Partial<DraftReport> = {}): DraftReport {
  const { buildDemoZone, buildField } = createBuilders(t);
  return buildDraft({
    client: { ...buildClient('Camille Laurent'), phone: null },
    reportFields: [
      buildField('mileage', '48,210 km'),
      buildField('fuel', '75%'),
      buildField('keys', '2'),
    ],
    zones: [
      buildDemoZone('front', 'good', ['vehicle-front', 'vehicle-front-close']),
      buildDemoZone('leftSide', 'damaged', [], {
        note: 'Two scratches on the driver’s door, about 12 cm, down to the primer.',
        photos: [
          buildDemoPhoto('vehicle-side', { damageMarkers: [{ x: 0.46, y: 0.64 }] }),
          buildDemoPhoto('vehicle-side-close'),
          buildDemoPhoto('vehicle-rear-close'),
        ],
      }),
      buildDemoZone('rims', 'worn', ['vehicle-rim', 'vehicle-rim-close', 'vehicle-rim-undamaged'], {
        note: 'Kerb marks on the front right rim.',
      }),
      buildDemoZone('interior', 'good', ['vehicle-interior']),
    ],
    ...overrides,
  });
}

export function buildQueuedReport(
  t: Translate,
  overrides: Partial<SignedReport> = {}
): SignedReport {
  return { ...signDraft(buildVehicleDraft(t), buildSigningDetails()), ...overrides };
}

/** Has a degraded, an unchanged, an uninspected, an added and a removed zone. */
export function buildMoveOutDraft(t: Translate): DraftReport {
  const { buildDemoZone, buildField } = createBuilders(t);
  const livingRoom = buildDemoZone('livingRoom', 'good', [
    'housing-living-room',
    'housing-living-room-close',
  ]);
  const kitchen = buildDemoZone('kitchen', 'good', ['housing-kitchen']);
  const bathroom = buildDemoZone('bathroom', 'worn', ['housing-bathroom']);
  const housing = { type: 'housing', subject: '14 rue des Lilas' } as const;

  return buildDraft({
    ...housing,
    direction: 'move_out',
    client: { ...buildClient('Hugo Bernard'), phone: null },
    signerName: 'Hugo Bernard',
    reportFields: [buildField('waterMeter', '512 m³'), buildField('keys', '')],
    linkedReport: buildLinkedSnapshot({
      ...housing,
      direction: 'move_in',
      reportFields: [buildField('waterMeter', '431 m³'), buildField('keys', '3')],
      zones: [
        livingRoom,
        kitchen,
        bathroom,
        buildDemoZone('entrance', 'good', ['housing-entrance']),
      ],
    }),
    zones: [
      buildDemoZone('livingRoom', 'good', ['housing-living-room', 'housing-living-room-close'], {
        linkedZoneId: livingRoom.id,
      }),
      buildDemoZone('kitchen', 'damaged', [], {
        linkedZoneId: kitchen.id,
        note: 'Oven door glass cracked, lower left corner.',
        photos: [
          buildDemoPhoto('housing-kitchen-damaged', { damageMarkers: [{ x: 0.48, y: 0.74 }] }),
        ],
      }),
      buildDemoZone('bathroom', null, [], { linkedZoneId: bathroom.id }),
      buildDemoZone('bedroom', 'good', ['housing-bedroom']),
    ],
  });
}
