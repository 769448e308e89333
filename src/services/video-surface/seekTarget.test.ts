import {getFrameStartMs} from 'features/media/containerTime';

import {
  createConstantRateTable,
  createFakeVideoFile,
} from '../../../dev/fakes/media/frameTables';
import {getSeekTargetMs} from './seekTarget';

describe.each([24, 29.97, 60, 239.76, 240])('at %d fps', frameRate => {
  const video = createFakeVideoFile({
    frameTable: createConstantRateTable(500, frameRate),
    startOffsetMs: 1.7,
  });
  const frameIndexes = video.frameTable.timestampsMs.map((_, index) => index);
  const startsMs = frameIndexes.map(index => getFrameStartMs(video, index));

  it('targets a time inside each frame on iOS', () => {
    const shownIndexes = frameIndexes.map(index =>
      startsMs.findLastIndex(
        startMs => startMs <= getSeekTargetMs('ios', video, index),
      ),
    );

    expect(shownIndexes).toEqual(frameIndexes);
  });

  it('targets a time whose next frame is the requested one on Android', () => {
    const shownIndexes = frameIndexes.map(index =>
      startsMs.findIndex(
        startMs => startMs >= getSeekTargetMs('android', video, index),
      ),
    );

    expect(shownIndexes).toEqual(frameIndexes);
  });
});
