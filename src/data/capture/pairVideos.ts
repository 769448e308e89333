import type {AppThunk} from 'data/store/types';
import {updateVideo} from 'data/videos/videoThunks';

/** Marks two videos as the two views of one swing. */
export function pairVideos(
  firstVideoId: string,
  secondVideoId: string,
): AppThunk {
  return dispatch => {
    dispatch(updateVideo(firstVideoId, {pairedVideoId: secondVideoId}));
    dispatch(updateVideo(secondVideoId, {pairedVideoId: firstVideoId}));
  };
}
