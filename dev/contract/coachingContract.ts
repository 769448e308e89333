import {COACH, LEARNER} from '../testing/sampleRecords';
import {
  createAccount,
  createClient,
  getRefusal,
  waitUntil,
  type Account,
  type GetServer,
} from './contractClient';

export function defineCoachingContract(getServer: GetServer): void {
  let learner: Account;
  let coach: Account;

  beforeEach(async () => {
    learner = await createAccount(getServer(), LEARNER);
    coach = await createAccount(getServer(), COACH);
  });

  const requestLink = () =>
    learner.call('post', '/coach-links', {body: {coachId: coach.id}});
  const addStudent = (learnerCode: string) =>
    coach.call('post', '/coach-links', {body: {learnerCode}});

  /** Returns the socket's events so far: `open`, `close` and each message. */
  function openSocket(token: string) {
    const events: unknown[] = [];
    const {apiUrl, openSocket: open} = getServer();
    const socket = open(`${apiUrl.replace('http', 'ws')}/ws?token=${token}`, {
      onOpen: () => events.push('open'),
      onMessage: text => events.push(JSON.parse(text)),
      onClose: () => events.push('close'),
    });
    return {events, socket};
  }

  it('lets only the coach accept a request', async () => {
    const acceptance = {
      id: (await requestLink()).id,
      body: {state: 'active'},
    } as const;

    expect(
      await getRefusal(learner.call('patch', '/coach-links/{id}', acceptance)),
    ).toBe('409 invalid_link_transition');
    expect(
      await coach.call('patch', '/coach-links/{id}', acceptance),
    ).toMatchObject({state: 'active'});
  });

  it('links at once by learner ID, ignoring case and dashes', async () => {
    const typedCode = [...(learner.user.learnerCode ?? '').toLowerCase()].join(
      '-',
    );

    expect(await addStudent(typedCode)).toMatchObject({
      state: 'active',
      learner: {id: learner.id},
    });
  });

  it('refuses an unknown learner ID', async () => {
    expect(await getRefusal(addStudent('ZZZZZZZZ'))).toBe(
      '404 learner_code_not_found',
    );
  });

  it('does not list a removed link', async () => {
    const {id} = await requestLink();

    await learner.call('patch', '/coach-links/{id}', {
      id,
      body: {state: 'removed'},
    });

    expect((await coach.call('get', '/coach-links')).items).toEqual([]);
  });

  it('hides a private coach from search and from visitors', async () => {
    await coach.call('patch', '/me', {
      body: {nickname: 'Unlisted', isPublicProfile: false},
    });
    const visitor = createClient(getServer());

    expect(
      (await visitor.call('get', '/coaches', {query: {query: 'unlisted'}}))
        .items,
    ).toEqual([]);
    expect(
      await getRefusal(visitor.call('get', '/coaches/{id}', {id: coach.id})),
    ).toBe('404 not_found');
  });

  it("pushes a request to the coach's socket", async () => {
    const {events, socket} = openSocket(coach.accessToken);
    await waitUntil(() => events.length === 1);

    const {id} = await requestLink();
    await waitUntil(() => events.length === 2);
    socket.close();

    expect(events[1]).toEqual({type: 'coachlink.requested', id});
  });

  it('does not open a socket for an invalid token', async () => {
    const {events} = openSocket('invalid');

    await waitUntil(() => events.length > 0);

    expect(events).toEqual(['close']);
  });
}
