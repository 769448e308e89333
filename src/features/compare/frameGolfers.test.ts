import type {Point} from 'features/geometry/types';
import {WHOLE_PICTURE} from 'features/viewport/framing';
import {frameGolfers, type PaneContent} from './frameGolfers';

const pictureSize = {width: 900, height: 1200};
/** The fitted picture is 240 by 320 points, and fills the pane at a scale of 2. */
const paneSize = {width: 480, height: 320};

function createContent(height: number, ball: Point | null = null): PaneContent {
  return {pictureSize, golfer: {center: {x: 0.5, y: 0.5}, height}, ball};
}

function getScales(first: PaneContent, second = first): number[] {
  return frameGolfers([first, second], paneSize).map(framing => framing.scale);
}

it.each([0.1, 0.2, 0.3])(
  'shows a distant golfer of height %d at 200 points',
  height => {
    const [scale] = getScales(createContent(height));

    expect(height * 320 * scale).toBeCloseTo(200);
  },
);

it('fills the pane if the body stays in view', () => {
  expect(getScales(createContent(0.45))[0]).toBe(2);
});

it('shows the whole picture of a golfer who fills it', () => {
  expect(getScales(createContent(0.9))[0]).toBe(1);
});

it('keeps equal scales for heights within the error of their estimate', () => {
  const [first, second] = getScales(createContent(0.2), createContent(0.24));

  expect(first).toBe(second);
});

it('enlarges a distant golfer to the size of the other one', () => {
  const [near, distant] = getScales(createContent(0.5), createContent(0.15));

  expect((0.5 * near) / (0.15 * distant)).toBeCloseTo(1);
});

it('keeps a ball far below the chest in view', () => {
  const content = createContent(0.35, {x: 0.5, y: 0.82});

  const [{center, scale}] = frameGolfers([content, content], paneSize);

  expect(center.y + 0.5 / scale).toBeGreaterThan(0.82);
});

it('shows the whole picture of a video without a golfer', () => {
  const empty = {pictureSize, golfer: null, ball: null};

  const [framing] = frameGolfers([empty, createContent(0.2)], paneSize);

  expect(framing).toEqual(WHOLE_PICTURE);
});
