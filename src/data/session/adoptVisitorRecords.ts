import {listAllAnnotations} from 'data/annotations/annotationSelectors';
import {annotationsStored} from 'data/annotations/annotationsSlice';
import {
  monitorSettingsRemoved,
  monitorSettingsStored,
} from 'data/monitor-settings/monitorSettingsSlice';
import type {Operation} from 'data/outbox/operation';
import {enqueued} from 'data/outbox/outboxSlice';
import type {OwnedRecord} from 'data/records/types';
import {savedImagesStored} from 'data/saved-images/savedImagesSlice';
import {shotSessionsStored} from 'data/shot-sessions/shotSessionsSlice';
import type {AppThunk} from 'data/store/types';
import {videosStored} from 'data/videos/videosSlice';
import {VISITOR_KEY} from './sessionSelectors';

function adoptRecords<StoredRecord extends OwnedRecord>(
  records: Record<string, StoredRecord>,
  ownerId: string,
): StoredRecord[] {
  return Object.values(records)
    .filter(record => record.ownerId === null)
    .map(record => ({...record, ownerId}));
}

/** Gives the visitor's records to `userId`, and queues those that sync. Videos stay local. */
export function adoptVisitorRecords(userId: string): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const images = adoptRecords(state.savedImages, userId);
    const sessions = adoptRecords(state.shotSessions, userId);
    const annotations = listAllAnnotations(state)
      .filter(annotation => annotation.authorId === null)
      .map(annotation => ({...annotation, authorId: userId}));

    dispatch(videosStored(adoptRecords(state.videos, userId)));
    dispatch(savedImagesStored(images));
    dispatch(shotSessionsStored(sessions));
    dispatch(annotationsStored(annotations));

    const videoIds = new Set(annotations.map(({videoId}) => videoId));
    const operations: Operation[] = [
      ...[...videoIds].map(
        id => ({kind: 'saveAdoptedAnnotations', id}) as const,
      ),
      ...images.map(({id}) => ({kind: 'saveImage', id}) as const),
      ...sessions
        .filter(session => session.endedAt !== null)
        .map(({id}) => ({kind: 'saveShotSession', id}) as const),
    ];
    const settings = state.monitorSettings[VISITOR_KEY];
    if (settings) {
      dispatch(monitorSettingsRemoved(VISITOR_KEY));
      dispatch(monitorSettingsStored({accountKey: userId, settings}));
      operations.push({kind: 'saveMonitorSettings', id: userId});
    }
    dispatch(enqueued(userId, operations));
  };
}
