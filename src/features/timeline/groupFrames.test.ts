import {groupFramesByKey} from './groupFrames';

it('ends a group at a different key and at a frame with no key', () => {
  const keys = ['a', 'a', 'b', undefined, 'b'];

  expect(groupFramesByKey(keys.length, index => keys[index])).toEqual([
    {key: 'a', range: {startFrameIndex: 0, endFrameIndex: 1}},
    {key: 'b', range: {startFrameIndex: 2, endFrameIndex: 2}},
    {key: 'b', range: {startFrameIndex: 4, endFrameIndex: 4}},
  ]);
});
