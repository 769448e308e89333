import type {InternalAxiosRequestConfig} from 'axios';
import {accountRoutes} from './accountRoutes';
import {coachingRoutes} from './coachingRoutes';
import {FAKE_API_URL, type Database} from './database';
import {recordRoutes} from './recordRoutes';
import {reviewRoutes} from './reviewRoutes';
import {
  check,
  requireFound,
  type RouteRequest,
  type Routes,
} from './routeTypes';
import {uploadRoutes} from './uploadRoutes';
import {videoRoutes} from './videoRoutes';

/** The type check fails here if the OpenAPI file gains a route. */
const routes: Routes = {
  ...accountRoutes,
  ...coachingRoutes,
  ...recordRoutes,
  ...reviewRoutes,
  ...uploadRoutes,
  ...videoRoutes,
};

const matchers = Object.entries(routes).map(([name, handle]) => ({
  pattern: new RegExp(`^${name.replace(/{\w+}/, '([^/]+)')}$`),
  handle: handle as (request: Record<keyof RouteRequest, unknown>) => unknown,
}));

export type RouteResponse = {
  status: number;
  headers: Record<string, string>;
  data: unknown;
};

/** Throws a Problem for a refused request. Bodies are not validated against the schema. */
export async function handleRequest(
  db: Database,
  {method, url = '', params, headers, data}: InternalAxiosRequestConfig,
): Promise<RouteResponse> {
  const target = `${method} ${url.replace(FAKE_API_URL, '')}`;
  const {pattern, handle} = requireFound(
    matchers.find(matcher => matcher.pattern.test(target)),
  );

  const getHeader = (name: string) => String(headers.get(name) ?? '');
  const accessToken = getHeader('authorization').replace('Bearer ', '');
  const userId = db.userIdsByAccessToken.get(accessToken) ?? '';
  const caller = db.accounts.get(userId)?.profile ?? null;
  check(caller || !accessToken, 401, 'unauthorized');

  const isJson = typeof data === 'string';
  const response: RouteRequest['response'] = {headers: {}};
  const body = await handle({
    db,
    id: pattern.exec(target)?.[1],
    query: params ?? {},
    body: isJson ? JSON.parse(data) : undefined,
    bytes: new Uint8Array(isJson ? [] : data),
    getHeader,
    caller,
    getUser() {
      check(caller, 401, 'unauthorized');
      return caller;
    },
    response,
  });
  return {
    status: response.status ?? (body ? 200 : 204),
    headers: response.headers,
    data: response.bytes ?? JSON.stringify(body),
  };
}
