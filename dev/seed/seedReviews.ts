import {randomUUID} from 'node:crypto';
import type {Schemas} from './apiSession';
import {submitReview, type CoachingPair} from './submitReview';
import {getDemoVideoPaths} from './videos/catalog';

const hipLine: Schemas['Shape'] = {
  id: 'hip-line',
  type: 'line',
  points: [
    {x: 0.43, y: 0.42},
    {x: 0.43, y: 0.77},
  ],
  color: '#C0E048',
  strokeWidth: 3,
};

/** Gives the demo learner and coach one finished and one pending review. */
export async function seedReviews(pair: CoachingPair): Promise<void> {
  const reviewId = await submitReview(pair, getDemoVideoPaths('iron-sway'), {
    title: '7 iron, face-on',
    note: 'I hit a lot of these fat.',
  });
  const completion: Schemas['ReviewCompletion'] = {
    mutationId: randomUUID(),
    comment:
      'Your hips slide across this line going back. Turn inside it and the strike will follow.',
    annotations: [{frameIndex: 52, timestampMs: 1733.3, shapes: [hipLine]}],
  };
  await pair.coach.http.post(`/reviews/${reviewId}/complete`, completion);

  await submitReview(pair, getDemoVideoPaths('iron-over-the-top'), {
    title: '5 iron, down the line',
    note: 'My long irons keep starting left. Is it the top?',
  });
}
