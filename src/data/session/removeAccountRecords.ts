import {listAllAnnotations} from 'data/annotations/annotationSelectors';
import {annotationRemoved} from 'data/annotations/annotationsSlice';
import {removeLocalImage} from 'data/saved-images/savedImageThunks';
import {removeLocalShotSession} from 'data/shot-sessions/shotSessionThunks';
import type {OwnedRecord} from 'data/records/types';
import type {AppThunk} from 'data/store/types';
import {removeLocalVideo} from 'data/videos/removeLocalVideo';
import {accountDeleted} from './sessionSlice';

/** Removes everything of `userId` from the phone. The state changes at once. */
export function removeAccountRecords(userId: string): AppThunk<Promise<void>> {
  const listOwnIds = (records: Record<string, OwnedRecord>) =>
    Object.keys(records).filter(id => records[id].ownerId === userId);

  return async (dispatch, getState) => {
    const {videos, savedImages, shotSessions} = getState();
    const fileRemovals = [
      ...listOwnIds(videos).map(id => dispatch(removeLocalVideo(userId, id))),
      ...listOwnIds(savedImages).map(id => dispatch(removeLocalImage(id))),
    ];
    listOwnIds(shotSessions).forEach(id =>
      dispatch(removeLocalShotSession(id)),
    );
    // What remains are drawings on videos that are not in My Videos.
    listAllAnnotations(getState())
      .filter(annotation => annotation.authorId === userId)
      .forEach(annotation => dispatch(annotationRemoved(annotation)));
    dispatch(accountDeleted({userId}));
    await Promise.all(fileRemovals);
  };
}
