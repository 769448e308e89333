import {DataError} from 'data/api/apiError';
import type {RootState} from 'data/store/types';
import {selectUserId} from './sessionSelectors';

export function requireUserId(state: RootState): string {
  const userId = selectUserId(state);
  if (userId === null) {
    throw new DataError('signedOut', 'This action needs a signed-in user');
  }
  return userId;
}
