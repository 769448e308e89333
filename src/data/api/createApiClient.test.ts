import {selectIsOnline} from 'data/connectivity/connectivitySlice';
import {signOut} from 'data/session/authThunks';
import {selectSessionStatus} from 'data/session/sessionSelectors';
import type {AppThunk} from 'data/store/types';
import {
  createNetworkError,
  createProblemError,
} from '../../../dev/fakes/simulatedNetwork';
import {passRequest} from '../../../dev/testing/createTestPhone';
import {listRequests} from '../../../dev/testing/phoneActions';
import {
  advanceTime,
  setUpSyncTest,
  type SignedInPhone,
} from '../../../dev/testing/setUpSyncTest';
import {getErrorCode} from './apiError';
import {createRequest} from './createRequest';

const test = setUpSyncTest();

let phone: SignedInPhone;

beforeEach(async () => {
  phone = await test.openLearnerPhone();
  phone.requests.length = 0;
});

/** Resolves to `ok` or to the error's code. */
function requestProfile(): Promise<string> {
  const thunk: AppThunk<Promise<unknown>> = (
    _dispatch,
    _getState,
    {apiClient},
  ) => apiClient.send(phone.user.id, createRequest('get', '/me'));
  return phone.dispatch(thunk).then(() => 'ok', getErrorCode);
}

const getStatus = () => selectSessionStatus(phone.getState());

it('gives each request a 15 s timeout', async () => {
  await requestProfile();

  expect(phone.requests[0].timeout).toBe(15_000);
});

it('refreshes once for ten concurrent 401s', async () => {
  test.server.expireAccessTokens();

  const results = await Promise.all(Array.from({length: 10}, requestProfile));

  expect(results).toEqual(Array(10).fill('ok'));
  expect(listRequests(phone, /refresh/)).toHaveLength(1);
});

it('does not refresh again for a 401 that arrives after the refresh', async () => {
  test.server.expireAccessTokens();
  phone.setNetworkMode('slow');
  const lateResult = requestProfile();
  await advanceTime();
  phone.setNetworkMode('online');
  await requestProfile();

  await advanceTime(3000);

  expect(await lateResult).toBe('ok');
  expect(listRequests(phone, /refresh/)).toHaveLength(1);
});

it('retries only once after a refresh', async () => {
  phone.intercept(async (config, send) => {
    if (config.url === '/me') {
      throw createProblemError(config, 401, 'unauthorized');
    }
    return send(config);
  });

  await requestProfile();

  expect(listRequests(phone, /./)).toEqual([
    'get /me',
    'post /auth/refresh',
    'get /me',
  ]);
});

it('signs out and forgets the tokens when the refresh is rejected', async () => {
  phone.setNetworkMode('unauthorized');

  await requestProfile();

  expect(getStatus()).toBe('signedOut');
  expect(await phone.services.tokenStore.readTokens()).toBeNull();
});

it('stays signed in when the refresh gets a 500', async () => {
  test.server.expireAccessTokens();
  phone.intercept(async (config, send) => {
    if (config.url === '/auth/refresh') {
      throw createProblemError(config, 500, 'internal_error');
    }
    return send(config);
  });

  expect(await requestProfile()).toBe('internal_error');
  expect(getStatus()).toBe('signedIn');
});

it('repeats a refresh whose response was lost', async () => {
  test.server.expireAccessTokens();
  phone.intercept(async (config, send) => {
    const response = await send(config);
    if (config.url === '/auth/refresh') {
      throw createNetworkError(config);
    }
    return response;
  });
  await requestProfile();
  phone.intercept(passRequest);

  expect(await requestProfile()).toBe('ok');
});

it('discards a refresh that completes after sign-out', async () => {
  test.server.expireAccessTokens();
  phone.intercept(async (config, send) => {
    const response = await send(config);
    if (config.url === '/auth/refresh') {
      await phone.dispatch(signOut());
    }
    return response;
  });

  expect(await requestProfile()).toBe('signedOut');
  expect(await phone.services.tokenStore.readTokens()).toBeNull();
});

it('counts as offline while requests get no response', async () => {
  phone.setNetworkMode('lostResponse');

  await requestProfile();

  expect(selectIsOnline(phone.getState())).toBe(false);
});
