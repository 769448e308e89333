import {createRequest} from 'data/api/createRequest';
import {endEarlierSessions} from 'data/monitor/shotThunks';
import type {AppThunk} from 'data/store/types';
import {adoptVisitorRecords} from './adoptVisitorRecords';
import {removeAccountRecords} from './removeAccountRecords';
import {requireUserId} from './requireUserId';
import {selectUserId} from './sessionSelectors';
import {signedIn, signedOut, type User} from './sessionSlice';

export function requestCode(email: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {apiClient}) => {
    const request = createRequest('post', '/auth/code', {body: {email}});
    await apiClient.send(null, request);
  };
}

/** Signs in. A new account's `role` is null until `updateProfile` sets it. */
export function verifyCode(
  email: string,
  code: string,
): AppThunk<Promise<User>> {
  return async (dispatch, _getState, {apiClient}) => {
    const {data} = await apiClient.send(
      null,
      createRequest('post', '/auth/verify', {body: {email, code}}),
    );
    const {user, accessToken, refreshToken} = data;
    await apiClient.setTokens({userId: user.id, accessToken, refreshToken});
    dispatch(adoptVisitorRecords(user.id));
    dispatch(signedIn(user));
    dispatch(endEarlierSessions());
    return user;
  };
}

/** Works offline. Local videos and queued work stay on the phone. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {apiClient}) => {
    const userId = selectUserId(getState());
    if (userId === null) {
      return;
    }
    dispatch(signedOut({userId, isExpired: false}));
    const tokens = await apiClient.getTokens(userId).catch(() => null);
    await apiClient.clearTokens();
    if (tokens) {
      const body = {refreshToken: tokens.refreshToken};
      // If the revocation fails, the discarded token expires on the server.
      apiClient
        .send(null, createRequest('post', '/auth/sign-out', {body}))
        .catch(() => undefined);
    }
  };
}

/** Deletes the account on the server, then its videos and other records on this phone. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {apiClient}) => {
    const userId = requireUserId(getState());
    await apiClient.send(userId, createRequest('delete', '/me'));
    await Promise.all([
      dispatch(removeAccountRecords(userId)),
      apiClient.clearTokens(),
    ]);
  };
}
