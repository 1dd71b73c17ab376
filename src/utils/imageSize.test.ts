import { fitImageSize } from './imageSize';

it('keeps the aspect ratio', () => {
  expect(fitImageSize({ width: 300, height: 900 }, 600)).toEqual({ width: 200, height: 600 });
});

it('does not upscale', () => {
  expect(fitImageSize({ width: 300, height: 200 }, 600)).toEqual({ width: 300, height: 200 });
});

it('keeps the short edge at 1 px or more', () => {
  expect(fitImageSize({ width: 9000, height: 2 }, 600)).toEqual({ width: 600, height: 1 });
});
