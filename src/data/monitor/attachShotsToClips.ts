import {selectShotSessions} from 'data/shot-sessions/shotSessionsSlice';
import type {AppThunk} from 'data/store/types';
import {selectVideos} from 'data/videos/videoSelectors';
import {updateVideo} from 'data/videos/videoThunks';
import {matchShotsToClips} from 'features/shots/matchShotsToClips';

/** Bounds the search. A clip is saved within minutes, even over a slow camera link. */
const MAX_AGE_MS = 3_600_000;

/** Copies each recent shot to the auto-captured clips of its swing. Repeating it changes nothing. */
export function attachShotsToClips(): AppThunk {
  return (dispatch, getState) => {
    const isRecent = (time: string) =>
      Date.now() - Date.parse(time) < MAX_AGE_MS;
    const clips = selectVideos(getState()).flatMap(({id, shotClip, shot}) =>
      shotClip && isRecent(shotClip.detectedAt)
        ? [
            {
              videoId: id,
              impactAtMs: Date.parse(shotClip.detectedAt),
              shotId: shot?.id ?? null,
            },
          ]
        : [],
    );
    const shots = selectShotSessions(getState())
      .filter(({endedAt}) => endedAt === null || isRecent(endedAt))
      .flatMap(session => session.shots);
    for (const {videoId, shot} of matchShotsToClips(clips, shots)) {
      dispatch(updateVideo(videoId, {shot}));
    }
  };
}
