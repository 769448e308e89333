import {execFileSync} from 'node:child_process';

import {DEMO_VIDEOS, getDemoVideoPaths, TEE_VIDEO_NAMES} from './catalog';
import {readLabels} from './readLabels';

const names = [...DEMO_VIDEOS.map(({name}) => name), ...TEE_VIDEO_NAMES];

it.each(names)('labels %s with the size and length of its video', name => {
  const {width, height, fps, frameCount} = readLabels(name);

  const stream = execFileSync(
    'ffprobe',
    [
      ['-v', 'error', '-of', 'csv=p=0', getDemoVideoPaths(name).video],
      ['-show_entries', 'stream=width,height,r_frame_rate,nb_frames'],
    ].flat(),
    {encoding: 'utf8'},
  );

  expect(stream.trim()).toBe(`${width},${height},${fps}/1,${frameCount}`);
});

it.each(['driver-face-on', 'tee-face-on'])(
  'shows the ball of %s at its label until departureFrameIndex',
  name => {
    const {ball, width, height} = readLabels(name);
    if (!ball) {
      throw new Error(`labels of ${name} have no ball`);
    }
    const filters = [
      `trim=start_frame=${ball.departureFrameIndex - 1}`,
      'format=gray',
      `crop=1:1:${Math.round(ball.x * width)}:${Math.round(ball.y * height)}`,
    ];

    const [lumaAtImpact, lumaAtDeparture] = execFileSync(
      'ffmpeg',
      [
        ['-v', 'error', '-i', getDemoVideoPaths(name).video],
        ['-vf', filters.join(','), '-fps_mode', 'passthrough'],
        ['-frames:v', '2', '-f', 'rawvideo', 'pipe:1'],
      ].flat(),
    );

    expect(lumaAtImpact).toBeGreaterThan(200);
    expect(lumaAtDeparture).toBeLessThan(170);
  },
);
