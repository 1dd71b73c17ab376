import { toggleMarker } from './damageMarkers';

const FRAME = { width: 400, height: 400 };
const LANDSCAPE = { width: 2000, height: 1000, damageMarkers: [] };
const PORTRAIT = { width: 1000, height: 2000, damageMarkers: [] };

describe('toggleMarker', () => {
  it('subtracts the margin above a landscape image', () => {
    expect(toggleMarker(LANDSCAPE, FRAME, { x: 100, y: 250 })).toEqual([{ x: 0.25, y: 0.75 }]);
  });

  it('subtracts the margin beside a portrait image', () => {
    expect(toggleMarker(PORTRAIT, FRAME, { x: 250, y: 100 })).toEqual([{ x: 0.75, y: 0.25 }]);
  });

  it('ignores a tap in the margin', () => {
    expect(toggleMarker(PORTRAIT, FRAME, { x: 50, y: 100 })).toEqual([]);
  });

  it('removes only the nearest of two overlapping markers', () => {
    const image = {
      ...LANDSCAPE,
      damageMarkers: [
        { x: 0.5, y: 0.5 },
        { x: 0.57, y: 0.5 },
      ],
    };

    expect(toggleMarker(image, FRAME, { x: 220, y: 200 })).toEqual([{ x: 0.5, y: 0.5 }]);
  });

  it('adds a marker just outside an existing ring', () => {
    const image = { ...LANDSCAPE, damageMarkers: [{ x: 0.5, y: 0.5 }] };

    expect(toggleMarker(image, FRAME, { x: 226, y: 200 })).toHaveLength(2);
  });
});
