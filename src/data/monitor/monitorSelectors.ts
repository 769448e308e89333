import {createSelector} from '@reduxjs/toolkit';
import {selectMonitorSettings} from 'data/monitor-settings/monitorSettingsSlice';
import {selectUnits} from 'data/preferences/preferencesSlice';
import {
  selectShotSessions,
  type ShotSession,
} from 'data/shot-sessions/shotSessionsSlice';
import type {RootState} from 'data/store/types';
import {selectVideos} from 'data/videos/videoSelectors';
import type {Video} from 'data/videos/videosSlice';
import {DEFAULT_MONITOR_PARAMS} from 'features/shots/monitorParams';
import type {MonitorParams} from 'features/shots/types';
import {UNIT_SETS, type UnitSet} from 'features/shots/units';

export function selectMonitorParams(state: RootState): MonitorParams {
  return selectMonitorSettings(state) ?? DEFAULT_MONITOR_PARAMS;
}

export function selectUnitSet(state: RootState): UnitSet {
  return UNIT_SETS[selectUnits(state)];
}

/** The unsaved session that receives shots. */
export function selectLiveSession(state: RootState): ShotSession | undefined {
  return selectShotSessions(state).find(session => session.endedAt === null);
}

/** Newest first. */
export const selectSavedSessions = createSelector(
  [selectShotSessions],
  sessions => sessions.filter(session => session.endedAt !== null),
);

export const selectVideosByShotId = createSelector([selectVideos], videos => {
  const videosByShotId = new Map<string, Video[]>();
  for (const video of videos) {
    if (video.shot) {
      videosByShotId.set(video.shot.id, [
        ...(videosByShotId.get(video.shot.id) ?? []),
        video,
      ]);
    }
  }
  return videosByShotId;
});
