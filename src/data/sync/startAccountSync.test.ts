import {getPageItems} from 'data/api/api';
import {coachLinksApi} from 'data/api/coachLinksApi';
import {reviewsApi} from 'data/api/reviewsApi';
import {signOut} from 'data/session/authThunks';
import type {
  OpenSocket,
  SocketHandlers,
} from 'services/event-socket/EventSocket';
import {recordVideo, submitVideo} from '../../../dev/testing/phoneActions';
import {
  advanceTime,
  setUpSyncTest,
  type SignedInPhone,
} from '../../../dev/testing/setUpSyncTest';

const test = setUpSyncTest();
const {listReviews} = reviewsApi.endpoints;
const {listCoachLinks, createCoachLink} = coachLinksApi.endpoints;
const PENDING = {state: 'pending'} as const;

describe("a coach's open lists", () => {
  let learner: SignedInPhone;
  let coach: SignedInPhone;

  beforeEach(async () => {
    learner = await test.openLearnerPhone();
    coach = await test.openCoachPhone();
    await coach.dispatch(listReviews.initiate(PENDING));
    await coach.dispatch(listCoachLinks.initiate({}));
  });

  const listPending = () =>
    getPageItems(listReviews.select(PENDING)(coach.getState()).data);

  async function submit() {
    await submitVideo(learner, await recordVideo(learner), coach.user);
    await advanceTime();
  }

  it('show a new review at once', async () => {
    await submit();

    expect(listPending()).toMatchObject([{title: 'Driver'}]);
  });

  it('show a new request at once', async () => {
    await learner.dispatch(createCoachLink.initiate({coachId: coach.user.id}));
    await advanceTime();

    expect(
      getPageItems(listCoachLinks.select({})(coach.getState()).data),
    ).toMatchObject([{state: 'requested'}]);
  });

  it('catch up on what happened while the phone was offline', async () => {
    coach.setNetworkMode('offline');
    await submit();

    coach.setNetworkMode('online');
    await advanceTime();

    expect(listPending()).toHaveLength(1);
  });

  it('are emptied at sign-out', async () => {
    await submit();

    await coach.dispatch(signOut());

    expect(listPending()).toEqual([]);
  });
});

describe('the socket', () => {
  let connections: {timeMs: number; handlers: SocketHandlers}[];

  function recordConnections(openSocket: OpenSocket): OpenSocket {
    connections = [];
    return (url, handlers) => {
      connections.push({timeMs: Date.now(), handlers});
      return openSocket(url, handlers);
    };
  }

  function dropConnection() {
    test.server.db.sockets.clear();
    connections[0].handlers.onClose();
  }

  it('reconnects with backoff', async () => {
    await test.openLearnerPhone({
      openSocket: recordConnections((_url, handlers) => {
        handlers.onClose();
        return {close() {}};
      }),
    });

    await advanceTime(15_000);

    expect(
      connections.map(({timeMs}) => timeMs - connections[0].timeMs),
    ).toEqual([0, 2000, 6000, 14_000]);
  });

  it('reconnects with a new token after the old one expires', async () => {
    const phone = await test.openLearnerPhone({
      openSocket: recordConnections(test.server.openSocket),
    });
    test.server.expireAccessTokens();

    dropConnection();
    await advanceTime(2500);

    expect([...test.server.db.sockets]).toMatchObject([
      {userId: phone.user.id},
    ]);
  });

  it('refetches lists after it reconnects', async () => {
    const phone = await test.openLearnerPhone({
      openSocket: recordConnections(test.server.openSocket),
    });
    const coach = await test.openCoachPhone();
    await phone.dispatch(listCoachLinks.initiate({}));
    dropConnection();
    await coach.dispatch(
      createCoachLink.initiate({learnerCode: phone.user.learnerCode ?? ''}),
    );

    await advanceTime(2500);

    expect(
      getPageItems(listCoachLinks.select({})(phone.getState()).data),
    ).toHaveLength(1);
  });

  it.each(['not JSON', 'null', '{}'])('ignores the message %s', async text => {
    await test.openLearnerPhone({
      openSocket: recordConnections(test.server.openSocket),
    });

    expect(() => connections[0].handlers.onMessage(text)).not.toThrow();
  });

  it('is closed in the background', async () => {
    const phone = await test.openLearnerPhone();

    phone.setForeground(false);
    await advanceTime(60_000);

    expect(test.server.db.sockets.size).toBe(0);
  });
});
