import {
  deleteShotSession,
  saveShotSession,
} from 'data/shot-sessions/shotSessionThunks';
import {
  MAX_SHOTS_PER_SESSION,
  selectShotSession,
  selectShotSessions,
  type ShotSession,
} from 'data/shot-sessions/shotSessionsSlice';
import type {AppThunk} from 'data/store/types';
import {updateVideo} from 'data/videos/videoThunks';
import {changeClub, createShot} from 'features/shots/shotFlight';
import type {ShotMeasurements} from 'features/shots/types';
import {v4 as createUuid} from 'uuid';
import {attachShotsToClips} from './attachShotsToClips';
import {
  selectLiveSession,
  selectMonitorParams,
  selectVideosByShotId,
} from './monitorSelectors';

const MAX_PAUSE_MS = 4 * 3_600_000;

function getLastShotTime(session: ShotSession): string {
  return session.shots.at(-1)?.recordedAt ?? session.startedAt;
}

function canAppendShot(session: ShotSession): boolean {
  const pauseMs = Date.now() - Date.parse(getLastShotTime(session));
  return (
    session.shots.length < MAX_SHOTS_PER_SESSION && pauseMs <= MAX_PAUSE_MS
  );
}

function markEnded(session: ShotSession): AppThunk {
  // The phone's clock can be set back during a session, and the end must not precede the start.
  const endedAtMs = Math.max(
    Date.parse(session.startedAt),
    Date.parse(getLastShotTime(session)),
  );
  return saveShotSession({
    ...session,
    endedAt: new Date(endedAtMs).toISOString(),
  });
}

/** Moves a session to the history and queues its backup. Resolves once both are on disk. */
export function endSession(session: ShotSession): AppThunk<Promise<void>> {
  return (dispatch, _getState, {flushStorage}) => {
    dispatch(markEnded(session));
    return flushStorage();
  };
}

/** Only the newest unsaved session is shown, and adopting a visitor's can make two. */
export function endEarlierSessions(): AppThunk {
  return (dispatch, getState) => {
    selectShotSessions(getState())
      .filter(session => session.endedAt === null)
      .slice(1)
      .forEach(session => dispatch(markEnded(session)));
  };
}

/** Resolves once the deletion is on disk, so that a crash cannot bring the session back. */
export function deleteSession(sessionId: string): AppThunk<Promise<void>> {
  return (dispatch, _getState, {flushStorage}) => {
    dispatch(deleteShotSession(sessionId));
    return flushStorage();
  };
}

/** Appends to the live session. One that is full, or from an earlier visit, is saved and replaced. */
export function recordShot(measurements: ShotMeasurements): AppThunk {
  return (dispatch, getState, {flushStorage}) => {
    const recordedAt = new Date().toISOString();
    const shot = createShot(
      {id: createUuid(), recordedAt},
      measurements,
      selectMonitorParams(getState()),
    );
    const session = selectLiveSession(getState());
    if (session && canAppendShot(session)) {
      dispatch(saveShotSession({...session, shots: [...session.shots, shot]}));
    } else {
      if (session) {
        dispatch(markEnded(session));
      }
      dispatch(
        saveShotSession({
          id: createUuid(),
          startedAt: recordedAt,
          endedAt: null,
          shots: [shot],
        }),
      );
    }
    dispatch(attachShotsToClips());
    // A shot cannot be entered again, so it is written at once. StorageNotice shows a failure.
    flushStorage().catch(() => undefined);
  };
}

/** Deleting the last shot deletes the session. */
export function deleteShot(sessionId: string, shotId: string): AppThunk {
  return (dispatch, getState) => {
    const session = selectShotSession(getState(), sessionId);
    if (session) {
      const shots = session.shots.filter(shot => shot.id !== shotId);
      dispatch(
        shots.length > 0
          ? saveShotSession({...session, shots})
          : deleteShotSession(sessionId),
      );
    }
  };
}

/** Also corrects the copy on each clip of that swing. */
export function changeShotClub(
  sessionId: string,
  shotId: string,
  club: string,
): AppThunk {
  return (dispatch, getState) => {
    const session = selectShotSession(getState(), sessionId);
    const previousShot = session?.shots.find(shot => shot.id === shotId);
    if (!session || !previousShot) {
      return;
    }
    const changedShot = changeClub(previousShot, club);
    const shots = session.shots.map(shot =>
      shot.id === shotId ? changedShot : shot,
    );
    dispatch(saveShotSession({...session, shots}));
    for (const video of selectVideosByShotId(getState()).get(shotId) ?? []) {
      dispatch(updateVideo(video.id, {shot: changedShot}));
    }
  };
}
