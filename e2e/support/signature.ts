import type { Locator } from '@playwright/test';

import type { Signature } from '../../src/types/api';

const loopStroke = Array.from({ length: 44 }, (_, index) => {
  const angle = index * 0.75;
  const radius = 52 - index * 0.9;
  return {
    x: Math.round(70 + index * 5 + radius * 0.5 * Math.cos(angle - 0.5)),
    y: Math.round(95 - radius * Math.sin(angle)),
  };
});

const underlineStroke = [
  { x: 60, y: 165 },
  { x: 180, y: 145 },
  { x: 310, y: 140 },
];

export const SIGNATURE: Signature = {
  width: 350,
  height: 200,
  strokes: [loopStroke, underlineStroke],
};

export async function drawSignature(pad: Locator): Promise<void> {
  // hover() waits until the pad has stopped moving.
  await pad.hover();
  const box = await pad.evaluate((element) => element.getBoundingClientRect().toJSON());
  const scale = box.width / SIGNATURE.width;
  const top = box.y + (box.height - SIGNATURE.height * scale) / 2;
  const { mouse } = pad.page();

  for (const stroke of SIGNATURE.strokes) {
    const points = stroke.map(({ x, y }) => ({ x: box.x + x * scale, y: top + y * scale }));
    await mouse.move(points[0].x, points[0].y);
    await mouse.down();
    for (const { x, y } of points) await mouse.move(x, y);
    await mouse.up();
  }
}
