import type {AxiosInstance} from 'axios';
import type {Tokens, TokenStore} from 'services/token-store/TokenStore';
import {DataError, getErrorCode} from './apiError';
import {createRequest} from './createRequest';
import type {Schemas} from './types';

export type TokenManager = {
  /** Rejects with `signedOut` unless the stored tokens belong to `userId`. */
  getTokens(userId: string): Promise<Tokens>;
  /** Concurrent calls share one request. Does nothing if `rejected` is already replaced. */
  refreshTokens(rejected: Tokens): Promise<Tokens>;
  setTokens(tokens: Tokens): Promise<void>;
  clearTokens(): Promise<void>;
};

/** The keychain can refuse access while the phone is locked, so this failure is transient. */
function throwKeychainError(error: unknown): never {
  throw new DataError('keychainUnavailable', `TokenStore failed: ${error}`);
}

export function createTokenManager(
  http: AxiosInstance,
  tokenStore: TokenStore,
  onSessionExpired: (userId: string) => void,
): TokenManager {
  /** Undefined until the token store has been read. */
  let tokens: Tokens | null | undefined;
  let refresh: {refreshToken: string; result: Promise<void>} | null = null;

  async function getTokens(userId: string): Promise<Tokens> {
    if (tokens === undefined) {
      const storedTokens = await tokenStore
        .readTokens()
        .catch(throwKeychainError);
      tokens = tokens === undefined ? storedTokens : tokens;
    }
    if (tokens?.userId !== userId) {
      onSessionExpired(userId);
      throw new DataError('signedOut', `No tokens for user ${userId}`);
    }
    return tokens;
  }

  async function setTokens(newTokens: Tokens): Promise<void> {
    tokens = newTokens;
    await tokenStore.writeTokens(newTokens).catch(throwKeychainError);
  }

  async function clearTokens(): Promise<void> {
    tokens = null;
    await tokenStore.clearTokens();
  }

  async function requestTokens({userId, refreshToken}: Tokens): Promise<void> {
    // The user may sign out, or another may sign in, during the request.
    const isCurrent = () => tokens?.refreshToken === refreshToken;
    try {
      const {data} = await http.request<Schemas['Tokens']>(
        createRequest('post', '/auth/refresh', {body: {refreshToken}}),
      );
      if (isCurrent()) {
        await setTokens({
          userId,
          accessToken: data.accessToken,
          refreshToken: data.refreshToken,
        });
      }
    } catch (error) {
      if (getErrorCode(error) !== 'invalid_refresh_token') {
        throw error;
      }
      if (isCurrent()) {
        await clearTokens();
      }
    } finally {
      if (refresh?.refreshToken === refreshToken) {
        refresh = null;
      }
    }
  }

  async function refreshTokens(rejected: Tokens): Promise<Tokens> {
    const {userId, refreshToken} = rejected;
    if (tokens?.refreshToken === refreshToken) {
      if (refresh?.refreshToken !== refreshToken) {
        refresh = {refreshToken, result: requestTokens(rejected)};
      }
      await refresh.result;
    }
    return getTokens(userId);
  }

  return {getTokens, refreshTokens, setTokens, clearTokens};
}
