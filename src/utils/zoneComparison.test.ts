import { findLinkedZone, findRemovedZones, hasConditionDegraded } from './zoneComparison';
import { buildZone } from '../../test-support/localReportBuilders';

const [kitchen, bedroom] = [buildZone({ name: 'Kitchen' }), buildZone({ name: 'Bedroom' })];

it.each([
  ['good', 'worn', true],
  ['worn', 'damaged', true],
  ['worn', 'worn', false],
  ['damaged', 'good', false],
  [null, 'damaged', false],
  ['good', null, false],
] as const)('hasConditionDegraded from %s to %s is %s', (earlier, current, expected) => {
  expect(hasConditionDegraded(earlier, current)).toBe(expected);
});

it('matches a renamed zone by linkedZoneId', () => {
  const zone = buildZone({ name: 'Kitchen', linkedZoneId: bedroom.id });

  expect(findLinkedZone(zone, [kitchen, bedroom])).toBe(bedroom);
});

it('lists the earlier zones that have no counterpart', () => {
  const zones = [buildZone({ linkedZoneId: bedroom.id }), buildZone({ name: 'Kitchen' })];

  expect(findRemovedZones(zones, [kitchen, bedroom])).toEqual([kitchen]);
});
