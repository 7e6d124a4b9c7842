import { getScaleFrame, getSiteLabelFrame } from './labelLayout';

const mapSize = { width: 320, height: 214 };
const scaleFrame = getScaleFrame(mapSize, 24);

it.each([160, 60])('keeps the label of a site at x=%d clear of the scale bar', (x) => {
  const actual = getSiteLabelFrame({ x, y: 107, radius: 60 }, mapSize.width, scaleFrame);

  expect(actual.left).toBeGreaterThan(scaleFrame.left + scaleFrame.width);
});

it('centers a label that lies above the scale bar under its site', () => {
  const actual = getSiteLabelFrame({ x: 90, y: 40, radius: 20 }, mapSize.width, scaleFrame);

  expect(actual.left + actual.width / 2).toBe(90);
});
