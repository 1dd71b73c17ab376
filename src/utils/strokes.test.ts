import { buildStrokePath, extendStroke, getStrokeBounds, MAX_POINTS_PER_STROKE } from './strokes';

describe('buildStrokePath', () => {
  it('curves through the midpoints of the segments', () => {
    const stroke = [
      { x: 0, y: 0 },
      { x: 10, y: 20 },
      { x: 30, y: 0 },
    ];

    expect(buildStrokePath(stroke)).toBe('M0.0 0.0Q10.0 20.0 20.0 10.0L30.0 0.0');
  });

  it('draws a single point as a zero-length line', () => {
    expect(buildStrokePath([{ x: 4, y: 5 }])).toBe('M4.0 5.0L4.0 5.0');
  });
});

describe('extendStroke', () => {
  it('ignores a point less than one point away from the last', () => {
    const stroke = [{ x: 10, y: 10 }];

    expect(extendStroke(stroke, { x: 10.4, y: 10.4 })).toEqual({ activeStroke: stroke });
  });

  it('splits a full stroke at the midpoint of its last segment', () => {
    const stroke = Array.from({ length: MAX_POINTS_PER_STROKE - 1 }, () => ({ x: 10, y: 0 }));

    expect(extendStroke(stroke, { x: 20, y: 0 })).toEqual({
      finishedStroke: [...stroke, { x: 15, y: 0 }],
      activeStroke: [
        { x: 15, y: 0 },
        { x: 20, y: 0 },
      ],
    });
  });
});

describe('getStrokeBounds', () => {
  it('covers every stroke', () => {
    const strokes = [[{ x: 10, y: 50 }], [{ x: 40, y: 30 }]];

    expect(getStrokeBounds(strokes)).toEqual({ left: 10, top: 30, width: 30, height: 20 });
  });
});
