import type {Schemas} from 'data/api/types';
import {randomUUID} from 'node:crypto';
import {fixtures} from '../fixtures/fixtures';
import {COACH, drawLines, LEARNER} from '../testing/sampleRecords';
import {
  createAccount,
  createClient,
  getRefusal,
  type Account,
  type GetServer,
} from './contractClient';

export function defineReviewContract(getServer: GetServer): void {
  let learner: Account;
  let coach: Account;

  beforeEach(async () => {
    learner = await createAccount(getServer(), LEARNER);
    coach = await createAccount(getServer(), COACH);
  });

  async function submit(fields: Partial<Schemas['ReviewSubmission']> = {}) {
    const ids = {id: randomUUID(), videoId: randomUUID(), coachId: coach.id};
    const body = {
      ...ids,
      title: 'Driver',
      ...(await learner.uploadVideo()),
      ...fields,
    };
    return learner.call('post', '/reviews', {body});
  }

  const complete = (
    id: string,
    fields: Partial<Schemas['ReviewCompletion']> = {},
  ) =>
    coach.call('post', '/reviews/{id}/complete', {
      id,
      body: {mutationId: randomUUID(), comment: 'Turn more', ...fields},
    });

  it('creates one review for a repeated ID', async () => {
    const {id} = await submit();

    await submit({id});

    expect((await coach.call('get', '/reviews')).counts).toEqual({
      pending: 1,
      reviewed: 0,
      cancelled: 0,
    });
  });

  it('refuses a sixth pending review', async () => {
    for (let count = 0; count < 5; count++) {
      await submit();
    }

    expect(await getRefusal(submit())).toBe('409 pending_review_limit_reached');
  });

  it('refuses a video over 60 s', async () => {
    const uploadIds = await learner.uploadVideo(fixtures.long.path);

    expect(await getRefusal(submit(uploadIds))).toBe('422 video_too_long');
  });

  it('refuses a private coach without a link', async () => {
    await coach.call('patch', '/me', {body: {isPublicProfile: false}});

    expect(await getRefusal(submit())).toBe('403 coach_not_available');
  });

  it('blocks the deletion of a video with a pending review', async () => {
    const {videoId} = await submit();

    const request = learner.call('delete', '/videos/{id}', {id: videoId});

    expect(await getRefusal(request)).toBe('409 video_has_pending_review');
  });

  it("orders the coach's drawings by frame", async () => {
    const {id} = await submit();

    const review = await complete(id, {
      annotations: [drawLines(9, 'b'), drawLines(2, 'a')],
    });

    expect(review.coachAnnotations).toMatchObject([
      {frameIndex: 2, id: review.annotationId},
      {frameIndex: 9},
    ]);
  });

  it('needs feedback to complete a review', async () => {
    const {id} = await submit();

    expect(await getRefusal(complete(id, {comment: ''}))).toBe(
      '422 review_feedback_required',
    );
  });

  it('accepts a repeated completion, but not a second one', async () => {
    const {id} = await submit();
    const mutationId = randomUUID();
    await complete(id, {mutationId});

    expect(await getRefusal(complete(id, {mutationId}))).toBe('accepted');
    expect(await getRefusal(complete(id))).toBe('409 review_closed');
  });

  it('does not cancel a finished review', async () => {
    const {id} = await complete((await submit()).id);

    expect(
      await getRefusal(learner.call('post', '/reviews/{id}/cancel', {id})),
    ).toBe('409 review_closed');
  });

  it('answers the cancellation of an unknown review with 404', async () => {
    const request = learner.call('post', '/reviews/{id}/cancel', {
      id: randomUUID(),
    });

    expect(await getRefusal(request)).toBe('404 not_found');
  });

  it('withholds the video from the coach once the review is declined', async () => {
    const {id} = await submit({annotations: [drawLines(0, 'a')]});

    const review = await coach.call('post', '/reviews/{id}/cancel', {id});

    expect(review).toMatchObject({
      closeReason: 'declined',
      videoUrl: null,
      learnerAnnotations: [],
    });
  });

  it('shows a finished review to a visitor only if the learner allows it', async () => {
    const {id} = await complete((await submit({note: 'Private'})).id);
    const fetchAsVisitor = () =>
      createClient(getServer()).call('get', '/reviews/{id}', {id});
    expect(await getRefusal(fetchAsVisitor())).toBe('404 not_found');

    await learner.call('patch', '/reviews/{id}', {id, body: {isPublic: true}});

    expect(await fetchAsVisitor()).toMatchObject({
      note: '',
      coachComment: 'Turn more',
    });
  });
}
