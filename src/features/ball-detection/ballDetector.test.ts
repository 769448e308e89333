import {
  BALL,
  DRIVER,
  getShotScene,
  listDepartureTimes,
  playScene,
  type Scene,
  type SceneObject,
} from '../../../dev/testing/ballScene';

/** Moves linearly from `from` to `to` between two times, and rests otherwise. */
function ramp(
  timeMs: number,
  [startMs, endMs]: number[],
  [from, to]: number[],
): number {
  const fraction = Math.max(
    0,
    Math.min((timeMs - startMs) / (endMs - startMs), 1),
  );
  return from + fraction * (to - from);
}

/** Comes down at `startMs`, hides the ball until `endMs`, then draws back. */
function getAddressingClub(
  timeMs: number,
  startMs: number,
  endMs: number,
): SceneObject {
  const x =
    timeMs < endMs
      ? ramp(timeMs, [startMs, startMs + 800], [-40, 0])
      : ramp(timeMs, [endMs, endMs + 400], [0, -40]);
  return {...DRIVER, x};
}

function getPassingLeg(
  timeMs: number,
  startMs: number,
  luma: number,
): SceneObject {
  const x = ramp(timeMs, [startMs, startMs + 2000], [-50, 100]);
  return {x, y: 0, radiusX: 22, radiusY: 200, luma};
}

function getPassingShadow(timeMs: number, startMs: number): Scene['getLight'] {
  const centerX = ramp(timeMs, [startMs, startMs + 3000], [-70, 120]);
  return x => ramp(Math.abs(x - centerX), [30, 40], [0.45, 1]);
}

describe('a shot', () => {
  it('goes from looking through present to absent', () => {
    expect(playScene(3000, getShotScene).states).toEqual([
      'looking',
      'present',
      'covered',
      'absent',
    ]);
  });

  it('is reported with the time at which the ball left', () => {
    expect(playScene(3000, getShotScene).departures).toEqual([
      {departureTimestampMs: 2000, delayMs: 280},
    ]);
  });

  it.each([15, 60, 240])('is found at %i fps', frameRate => {
    expect(
      listDepartureTimes(playScene(2600, getShotScene, {frameRate})),
    ).toEqual([2000]);
  });

  it('is found ten times in ten shots 8 s apart', () => {
    const playback = playScene(
      80_000,
      timeMs => {
        const cycleMs = timeMs % 8000;
        const ball = {...BALL, x: ramp(cycleMs, [500, 1500], [60, 0])};
        const club = getAddressingClub(cycleMs, 2500, 4800);
        return {objects: cycleMs < 6000 ? [ball, club] : []};
      },
      {frameRate: 15},
    );

    expect(listDepartureTimes(playback)).toEqual([
      6000, 14000, 22000, 30000, 38000, 46000, 54000, 62000, 70000, 78000,
    ]);
  });

  it('is the only trigger after practice swings, a waggle, a passer-by and a shadow', () => {
    const playback = playScene(16_000, timeMs => {
      const isPracticeImpact = [1000, 2000, 3000].includes(timeMs);
      const isWaggling = timeMs >= 4000 && timeMs < 7000;
      return {
        objects: [
          ...(timeMs < 15_000 ? [BALL] : []),
          ...(isPracticeImpact ? [{...DRIVER, radiusX: 30}] : []),
          ...(isWaggling ? [{...DRIVER, x: 12 * Math.cos(timeMs / 200)}] : []),
          getPassingLeg(timeMs, 7500, 50),
        ],
        getLight: getPassingShadow(timeMs, 10_000),
      };
    });

    expect(listDepartureTimes(playback)).toEqual([15_000]);
  });

  it('is found when the video starts with the club hiding the ball', () => {
    const playback = playScene(4000, timeMs => ({
      objects:
        timeMs < 3000 ? [BALL, getAddressingClub(timeMs, -800, 2000)] : [],
    }));

    expect(listDepartureTimes(playback)).toEqual([3000]);
  });

  it('is found while a handheld camera drifts by four radii', () => {
    const playback = playScene(3000, timeMs => ({
      ...getShotScene(timeMs),
      cameraOffset: {
        x: ramp(timeMs, [0, 3000], [-6, 6]),
        y: 3 * Math.sin(timeMs / 300),
      },
    }));

    expect(listDepartureTimes(playback)).toEqual([2000]);
  });

  it('is found when it leaves a divot', () => {
    const divot = {...BALL, radiusX: 6, radiusY: 4, luma: 75};

    const playback = playScene(3000, timeMs => ({
      objects: [timeMs < 2000 ? BALL : divot],
    }));

    expect(listDepartureTimes(playback)).toEqual([2000]);
  });

  it('is found beside a brighter ball that stays', () => {
    const playback = playScene(3000, timeMs => ({
      objects: [
        {...BALL, x: -2, luma: 250},
        ...(timeMs < 2000 ? [{...BALL, x: 12, luma: 220}] : []),
      ],
    }));

    expect(listDepartureTimes(playback)).toEqual([2000]);
  });

  it('is dated to the moment that a hand uncovers the empty spot', () => {
    const hand = {...DRIVER, radiusX: 14, radiusY: 12, luma: 170};

    const playback = playScene(5000, timeMs => ({
      objects:
        timeMs < 4000
          ? [BALL, {...hand, x: ramp(timeMs, [500, 1500], [-50, 0])}]
          : [],
    }));

    expect(listDepartureTimes(playback)).toEqual([4000]);
  });

  it('includes a ball that rolls slowly out of the region', () => {
    const playback = playScene(4000, timeMs => ({
      objects: [{...BALL, x: ramp(timeMs, [1000, 3000], [0, 60])}],
    }));

    expect(playback.departures).toHaveLength(1);
  });
});

describe('no shot', () => {
  it('keeps looking at empty grass', () => {
    expect(playScene(2000, () => ({objects: []})).states).toEqual(['looking']);
  });

  it('calls a ball that the club hides for seconds covered', () => {
    const playback = playScene(7000, timeMs => ({
      objects: [BALL, getAddressingClub(timeMs, 1000, 6000)],
    }));

    expect(playback.states).toEqual([
      'looking',
      'present',
      'covered',
      'present',
    ]);
  });

  it('ignores a leg that is as bright as the grass', () => {
    const playback = playScene(3500, timeMs => ({
      objects: [BALL, getPassingLeg(timeMs, 1000, 100)],
    }));

    expect(playback.departures).toEqual([]);
  });

  it('ignores a ball that rolls through without resting', () => {
    const playback = playScene(2500, timeMs => ({
      objects: [{...BALL, x: ramp(timeMs, [0, 1500], [60, -40])}],
    }));

    expect(playback.states).toEqual(['looking']);
  });

  it('follows a ball that is nudged within the region', () => {
    const playback = playScene(3000, timeMs => ({
      objects: [{...BALL, x: timeMs < 1000 ? 0 : 10}],
    }));

    expect(playback.states).toEqual([
      'looking',
      'present',
      'covered',
      'present',
    ]);
  });

  it('does not take a shiny club head for a ball', () => {
    const playback = playScene(3000, timeMs => ({
      objects: [
        {...getAddressingClub(timeMs, -800, 1500), radiusY: 3, luma: 220},
      ],
    }));

    expect(playback.states).toEqual(['looking']);
  });

  it('does not take the tee that is picked up afterwards for a second ball', () => {
    const tee = {...BALL, radiusX: 2, radiusY: 2, luma: 160};

    const playback = playScene(6000, timeMs => ({
      objects: timeMs < 5000 ? [timeMs < 2000 ? BALL : tee] : [],
    }));

    expect(listDepartureTimes(playback)).toEqual([2000]);
  });
});

describe('isRegionStill', () => {
  it('is true over a resting ball', () => {
    expect(playScene(2000, () => ({objects: [BALL]})).isRegionStill).toBe(true);
  });

  it('is false just after a club has moved in', () => {
    const playback = playScene(3000, timeMs => ({
      objects: [BALL, getAddressingClub(timeMs, 2000, 5000)],
    }));

    expect(playback.isRegionStill).toBe(false);
  });
});
