import type {BaseQueryFn} from '@reduxjs/toolkit/query';
import {selectUserId} from 'data/session/sessionSelectors';
import type {RootState, ThunkExtra} from 'data/store/types';
import {isTransient, toFailure, type Failure} from './apiError';
import type {ApiRequest} from './createRequest';

export type QueryRequest = ApiRequest & {
  /** Stores the response, and returns it when the server cannot answer. */
  isReadableOffline?: boolean;
};

export const baseQuery: BaseQueryFn<QueryRequest, unknown, Failure> = async (
  {isReadableOffline, ...request},
  {getState, extra, signal},
) => {
  const {apiClient, responseCache, services} = extra as ThunkExtra;
  const getUserId = () => selectUserId(getState() as RootState);
  const userId = getUserId();
  const cacheKey = JSON.stringify([userId, request.url, request.params]);

  const updateCache = (body: unknown) => {
    if (isReadableOffline && getUserId() === userId) {
      responseCache
        .write(cacheKey, body)
        .catch(error => services.crashReporter.reportError(error));
    }
  };

  try {
    const {data} = await apiClient.send(userId, {...request, signal});
    updateCache(data);
    return {data};
  } catch (error) {
    const failure = toFailure(error);
    if (!isTransient(failure)) {
      updateCache(undefined);
      return {error: failure};
    }
    const data = isReadableOffline && (await responseCache.read(cacheKey));
    return data ? {data} : {error: failure};
  }
};
