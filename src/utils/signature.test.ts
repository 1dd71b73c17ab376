import { isSignatureEmpty, normalizeSignature } from './signature';
import { buildSignature } from '../../test-support/localReportBuilders';
import { MAX_SIGNATURE_POINTS } from '../constants/limits';

const dot = { x: 10, y: 10 };

describe('isSignatureEmpty', () => {
  it.each([
    ['no stroke', []],
    ['a lone dot', [[dot]]],
    ['a tap that moved slightly', [[dot, { x: 12, y: 11 }]]],
    ['two distant dots', [[dot], [{ x: 200, y: 200 }]]],
  ])('is true for %s', (_name, strokes) => {
    expect(isSignatureEmpty({ strokes })).toBe(true);
  });

  it('is false for a line', () => {
    expect(isSignatureEmpty(buildSignature())).toBe(false);
  });
});

describe('normalizeSignature', () => {
  it('resamples a signature over the point limit and keeps its last point', () => {
    const stroke = Array.from({ length: MAX_SIGNATURE_POINTS * 3 }, (_, x) => ({ x, y: 0 }));

    const [sampledStroke] = normalizeSignature(buildSignature({ strokes: [stroke] })).strokes;

    expect(sampledStroke.length).toBeLessThanOrEqual(MAX_SIGNATURE_POINTS);
    expect(sampledStroke.at(-1)).toEqual(stroke.at(-1));
  });
});
