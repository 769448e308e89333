import {shiftFrame} from './shiftFrame';

const createFrame = (...pixels: number[]) => ({
  width: 3,
  height: 2,
  pixels: Uint8Array.from(pixels),
});
const frame = createFrame(10, 20, 30, 200, 240, 250);
const previous = createFrame(1, 2, 3, 4, 5, 6);

it.each([
  ['a whole pixel right', {x: 1, y: 0}, [20, 30, 3, 240, 250, 6]],
  ['a whole pixel up', {x: 0, y: -1}, [1, 2, 3, 10, 20, 30]],
  ['half a pixel left', {x: -0.5, y: 0}, [1, 15, 25, 4, 220, 245]],
  ['half a pixel down', {x: 0, y: 0.4}, [105, 130, 140, 4, 5, 6]],
  ['the whole frame', {x: 9, y: 0}, [1, 2, 3, 4, 5, 6]],
])('undoes a camera shift of %s', (_, shift, expected) => {
  expect([...shiftFrame(frame, shift, previous).pixels]).toEqual(expected);
});
