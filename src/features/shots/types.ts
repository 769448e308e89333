/** What a launch monitor measures. A value that it did not report is null. */
export type ShotMeasurements = {
  ballSpeedMps: number | null;
  launchAngleDeg: number | null;
  /** Positive starts right of the target line. */
  launchDirectionDeg: number | null;
  spinRpm: number | null;
  /** Positive curves right. */
  spinAxisDeg: number | null;
  clubSpeedMps: number | null;
};

/** What the app calculates. A value is null if one of its inputs is. */
export type ShotDistances = {
  carryM: number | null;
  totalM: number | null;
  apexM: number | null;
  /** At landing. Positive is right of the target line. */
  lateralOffsetM: number | null;
};

export type Shot = ShotMeasurements &
  ShotDistances & {
    id: string;
    club: string;
    recordedAt: string;
    /** The altitude at which the flight was calculated. */
    altitudeM?: number;
  };

export type MonitorMode = 'indoor' | 'outdoor';

export type MonitorParams = {
  altitudeM: number;
  mode: MonitorMode;
  /** 0 means no target. */
  targetDistanceM: number;
  club: string;
};

/** `busy` covers the monitor's self-test, and recording and processing a shot. */
export type MonitorActivity = 'ready' | 'busy' | 'asleep';

export type MonitorFault =
  'overheated' | 'radarSaturated' | 'tilted' | 'unknown';
