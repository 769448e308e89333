import {api, TAG_TYPES} from 'data/api/api';
import {createRequest, type ApiRequest} from 'data/api/createRequest';
import type {Schemas} from 'data/api/types';
import {uploadFile} from 'data/api/uploadFile';
import type {AppThunk} from 'data/store/types';
import {requireUserId} from './requireUserId';
import {profileReceived, type User} from './sessionSlice';

function requestProfile(request: ApiRequest<User>): AppThunk<Promise<User>> {
  return (dispatch, getState, {apiClient, runSyncExclusive}) => {
    const userId = requireUserId(getState());
    return runSyncExclusive(async () => {
      const {data} = await apiClient.send(userId, request);
      dispatch(profileReceived(data));
      return data;
    });
  };
}

function changeProfile(request: ApiRequest<User>): AppThunk<Promise<User>> {
  return async dispatch => {
    const user = await dispatch(requestProfile(request));
    // Every list can show the user's nickname and avatar.
    dispatch(api.util.invalidateTags([...TAG_TYPES]));
    return user;
  };
}

/** Also renews `avatarUrl` and `storageUsedBytes`. */
export function refreshProfile(): AppThunk<Promise<User>> {
  return async dispatch =>
    dispatch(requestProfile(createRequest('get', '/me')));
}

export function updateProfile(
  body: Schemas['ProfileUpdate'],
): AppThunk<Promise<User>> {
  return changeProfile(createRequest('patch', '/me', {body}));
}

/** `path` is the FileStore path of a JPEG or PNG that has no location metadata. */
export function setAvatar(path: string): AppThunk<Promise<User>> {
  return async (dispatch, getState, {apiClient, services}) => {
    const userId = requireUserId(getState());
    const uploadId = await uploadFile({
      send: request => apiClient.send(userId, request),
      fileStore: services.fileStore,
      path,
    });
    const body = {uploadId};
    return dispatch(changeProfile(createRequest('put', '/me/avatar', {body})));
  };
}

export function removeAvatar(): AppThunk<Promise<User>> {
  return changeProfile(createRequest('delete', '/me/avatar'));
}
