import {describeLowerFrameRate} from './describeRecording';

it('names both rates when the phone delivered 30 fps instead of 60', () => {
  expect(describeLowerFrameRate({source: 'phone', fps: 29.97}, 60)).toBe(
    'Saved at 30 fps. The camera couldn’t deliver 60 fps.',
  );
});

it('accepts 59.94 fps as 60', () => {
  expect(describeLowerFrameRate({source: 'phone', fps: 59.94}, 60)).toBeNull();
});

it('does not apply the rate of the phone to the connected camera', () => {
  expect(describeLowerFrameRate({source: 'camera', fps: 30}, 60)).toBeNull();
});
