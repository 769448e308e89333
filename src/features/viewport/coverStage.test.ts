import {coverStage} from './coverStage';

it('overflows the narrower side of the stage', () => {
  expect(
    coverStage({width: 1080, height: 1920}, {width: 390, height: 800}),
  ).toEqual({width: 450, height: 800});
});
