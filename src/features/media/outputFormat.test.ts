import {fitLongSide, getReviewSize} from './outputFormat';

it.each([
  [2160, 3840, 1080, 1920],
  [3840, 2160, 1920, 1080],
  [1179, 2556, 1080, 2340],
  [720, 1280, 720, 1280],
  [405, 721, 404, 720],
])(
  'gives %ix%i a review size of %ix%i',
  (sourceWidth, sourceHeight, width, height) => {
    expect(getReviewSize({width: sourceWidth, height: sourceHeight})).toEqual({
      width,
      height,
    });
  },
);

it('never scales a picture up to fit', () => {
  expect(fitLongSide({width: 180, height: 320}, 480)).toEqual({
    width: 180,
    height: 320,
  });
});
