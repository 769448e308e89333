import type {Schemas} from 'data/api/types';
import {randomInt, randomUUID} from 'node:crypto';
import {NIL, v5 as createNameUuid} from 'uuid';
import {createAccount, isParty, type Database} from './database';
import {check, type Routes} from './routeTypes';
import {attachUpload} from './uploadRoutes';

const normaliseEmail = (email: string) => email.trim().toLowerCase();

function issueTokens(
  db: Database,
  userId: string,
  predecessor?: string,
): Schemas['Tokens'] {
  const [accessToken, refreshToken] = [randomUUID(), randomUUID()];
  db.userIdsByAccessToken.set(accessToken, userId);
  db.refreshTokens.set(refreshToken, {userId, predecessor});
  return {accessToken, refreshToken, expiresInSeconds: 900};
}

function findOrCreateUser(db: Database, email: string): Schemas['Profile'] {
  const account =
    [...db.accounts.values()].find(({profile}) => profile.email === email) ??
    createAccount({
      id: createNameUuid(`user ${++db.createdUserCount}`, NIL),
      email,
      role: null,
      nickname: '',
      gender: 'unset',
      yearsPlaying: 0,
      yearsCoaching: null,
      bio: '',
      avatarUrl: null,
      learnerCode: null,
      isPublicProfile: false,
      storageUsedBytes: 0,
      storageLimitBytes: 2 ** 34,
      createdAt: new Date().toISOString(),
    });
  db.accounts.set(account.profile.id, account);
  return account.profile;
}

export const accountRoutes = {
  'post /auth/code'({db, body}) {
    const code = String(randomInt(100_000, 1_000_000));
    db.codesByEmail.set(normaliseEmail(body.email), code);
  },
  'post /auth/verify'({db, body}) {
    const email = normaliseEmail(body.email);
    check(db.codesByEmail.get(email) === body.code, 400, 'invalid_code');
    db.codesByEmail.delete(email);
    const user = findOrCreateUser(db, email);
    return {...issueTokens(db, user.id), user};
  },
  'post /auth/refresh'({db, body: {refreshToken}}) {
    const token = db.refreshTokens.get(refreshToken);
    check(token && db.accounts.has(token.userId), 401, 'invalid_refresh_token');
    db.refreshTokens.delete(token.predecessor ?? '');
    return issueTokens(db, token.userId, refreshToken);
  },
  'post /auth/sign-out'({db, body}) {
    db.refreshTokens.delete(body.refreshToken);
  },
  'get /me': ({getUser}) => getUser(),
  'patch /me'({getUser, body}) {
    const user = getUser();
    const role = user.role ?? body.role;
    check((body.role ?? role) === role, 409, 'role_already_set');
    Object.assign(user, body);
    if (role === 'learner') {
      user.learnerCode ??= randomUUID().slice(0, 8).toUpperCase();
    }
    return user;
  },
  'delete /me'({db, getUser}) {
    const {id} = getUser();
    db.accounts.delete(id);
    for (const table of [db.reviews, db.coachLinks]) {
      [...table.values()]
        .filter(record => isParty(record, id))
        .forEach(record => table.delete(record.id));
    }
  },
  'put /me/avatar': request =>
    Object.assign(request.getUser(), {
      avatarUrl: attachUpload(request, request.body.uploadId),
    }),
  'delete /me/avatar': ({getUser}) =>
    Object.assign(getUser(), {avatarUrl: null}),
  'get /healthz'() {},
  'get /readyz'() {},
} satisfies Partial<Routes>;
