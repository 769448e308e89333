import {findCode} from '../preview/panel/caughtCodes';
import {IMAGE_BYTES} from '../testing/phoneActions';
import {LEARNER} from '../testing/sampleRecords';
import {
  createAccount,
  createClient,
  createEmail,
  getRefusal,
  type GetServer,
} from './contractClient';

export function defineAccountContract(getServer: GetServer): void {
  const refresh = (refreshToken: string) =>
    createClient(getServer()).call('post', '/auth/refresh', {
      body: {refreshToken},
    });

  it('creates an account without a role', async () => {
    const {user} = await createAccount(getServer());

    expect(user).toMatchObject({role: null, nickname: '', learnerCode: null});
  });

  it('accepts a code only once', async () => {
    const visitor = createClient(getServer());
    const email = createEmail();
    await visitor.call('post', '/auth/code', {body: {email}});
    const body = {email, code: findCode(await getServer().listCodes(), email)};
    await visitor.call('post', '/auth/verify', {body});

    expect(await getRefusal(visitor.call('post', '/auth/verify', {body}))).toBe(
      '400 invalid_code',
    );
  });

  it.each([undefined, 'invalid'])(
    'refuses the access token %p',
    async token => {
      const request = createClient(getServer(), token).call('get', '/me');

      expect(await getRefusal(request)).toBe('401 unauthorized');
    },
  );

  it('accepts a refresh token again until its successor is used', async () => {
    const {refreshToken} = await createAccount(getServer());
    await refresh(refreshToken);
    const successor = await refresh(refreshToken);

    await refresh(successor.refreshToken);

    expect(await getRefusal(refresh(refreshToken))).toBe(
      '401 invalid_refresh_token',
    );
  });

  it('revokes the refresh token at sign-out', async () => {
    const {call, refreshToken} = await createAccount(getServer());

    await call('post', '/auth/sign-out', {body: {refreshToken}});

    expect(await getRefusal(refresh(refreshToken))).toBe(
      '401 invalid_refresh_token',
    );
  });

  it('revokes the refresh token of a deleted account', async () => {
    const {call, refreshToken} = await createAccount(getServer());

    await call('delete', '/me');

    expect(await getRefusal(refresh(refreshToken))).toBe(
      '401 invalid_refresh_token',
    );
  });

  it('does not change a role', async () => {
    const {call} = await createAccount(getServer(), LEARNER);

    const request = call('patch', '/me', {
      body: {role: 'coach', nickname: 'Lee'},
    });

    expect(await getRefusal(request)).toBe('409 role_already_set');
  });

  it('sets and removes an avatar', async () => {
    const {call, upload} = await createAccount(getServer(), LEARNER);
    const body = {uploadId: await upload(IMAGE_BYTES)};

    const profiles = [
      await call('put', '/me/avatar', {body}),
      await call('delete', '/me/avatar'),
    ];

    expect(profiles.map(profile => profile.avatarUrl)).toEqual([
      expect.any(String),
      null,
    ]);
  });
}
