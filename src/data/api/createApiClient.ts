import axios, {isCancel, type AxiosResponse} from 'axios';
import type {PlatformServices} from 'services/platformServices';
import type {Tokens} from 'services/token-store/TokenStore';
import {toFailure} from './apiError';
import type {ApiRequest} from './createRequest';
import {createTokenManager, type TokenManager} from './createTokenManager';

const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = TokenManager & {
  /** Sends with the tokens of `userId`, or as a visitor if it is null. */
  send<Body>(
    userId: string | null,
    request: ApiRequest<Body>,
  ): Promise<AxiosResponse<Body>>;
};

export type ApiClientListeners = {
  onSessionExpired(userId: string): void;
  onReachability(isServerReachable: boolean): void;
};

export function createApiClient(
  services: Pick<PlatformServices, 'apiBaseUrl' | 'httpAdapter' | 'tokenStore'>,
  {onSessionExpired, onReachability}: ApiClientListeners,
): ApiClient {
  const http = axios.create({
    baseURL: services.apiBaseUrl,
    adapter: services.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    allowAbsoluteUrls: false,
  });
  http.interceptors.response.use(
    response => {
      onReachability(true);
      return response;
    },
    error => {
      if (!isCancel(error)) {
        onReachability(toFailure(error).status !== null);
      }
      throw error;
    },
  );
  const tokenManager = createTokenManager(
    http,
    services.tokenStore,
    onSessionExpired,
  );

  const sendWithTokens = <Body>(tokens: Tokens, request: ApiRequest<Body>) =>
    http.request<Body>({
      ...request,
      headers: {
        ...request.headers,
        Authorization: `Bearer ${tokens.accessToken}`,
      },
    });

  async function send<Body>(userId: string | null, request: ApiRequest<Body>) {
    if (userId === null) {
      return http.request<Body>(request);
    }
    const tokens = await tokenManager.getTokens(userId);
    try {
      return await sendWithTokens(tokens, request);
    } catch (error) {
      if (toFailure(error).status !== 401) {
        throw error;
      }
      return sendWithTokens(await tokenManager.refreshTokens(tokens), request);
    }
  }

  return {...tokenManager, send};
}
