import type {Schemas} from 'data/api/types';
import {findSubmissionProblem} from 'features/reviews/reviewRules';
import {randomUUID} from 'node:crypto';
import {findLink} from './coachingRoutes';
import {emitEvent, isParty, listNewestFirst, toSummary} from './database';
import {
  check,
  getPage,
  requireFound,
  type RouteRequest,
  type Routes,
} from './routeTypes';
import {getAccount} from './syncedRecords';
import {attachUpload, measureVideo} from './uploadRoutes';

type Review = Schemas['Review'];

const MAX_SHORTER_SIDE_PX = 1080;

const OPEN_REVIEW = {
  state: 'pending',
  note: '',
  isPublic: false,
  isRetimed: false,
  captureFps: null,
  analysis: null,
  shot: null,
  closeReason: null,
  closedAt: null,
  coachComment: null,
  audioUrl: null,
  audioDurationMs: null,
  walkthrough: null,
  annotationId: null,
  coachAnnotations: [],
} satisfies Partial<Review>;

function getOwnReview({
  db,
  id,
  getUser,
}: Pick<RouteRequest, 'db' | 'id' | 'getUser'>): Review {
  const userId = getUser().id;
  const review = db.reviews.get(id);
  return requireFound(review && isParty(review, userId) && review);
}

function present(review: Review, userId: string): Review {
  const isHidden = review.state === 'cancelled' && review.coach.id === userId;
  const hidden = {videoUrl: null, thumbUrl: null, analysis: null, shot: null};
  return isHidden ? {...review, ...hidden, learnerAnnotations: []} : review;
}

function toAnnotations(
  reviewId: string,
  authorId: string,
  drawings: Schemas['FrameDrawing'][] = [],
): Schemas['ReviewAnnotation'][] {
  return drawings
    .map(drawing => ({...drawing, id: randomUUID(), reviewId, authorId}))
    .sort((a, b) => a.frameIndex - b.frameIndex);
}

export const reviewRoutes = {
  'get /reviews'({db, getUser, query: {state, learnerId, videoId, page}}) {
    const userId = getUser().id;
    const reviews = listNewestFirst(db.reviews)
      .filter(review => isParty(review, userId))
      .filter(review => !learnerId || review.learner.id === learnerId)
      .filter(review => !videoId || review.videoId === videoId)
      .map(review => present(review, userId));
    const listIn = (value = state) =>
      reviews.filter(review => !value || review.state === value);
    const counts = {
      pending: listIn('pending').length,
      reviewed: listIn('reviewed').length,
      cancelled: listIn('cancelled').length,
    };
    return {...getPage(listIn(), page), counts};
  },
  async 'post /reviews'(request) {
    const {db} = request;
    const {coachId, uploadId, thumbnailUploadId, annotations, ...fields} =
      request.body;
    const learner = request.getUser();
    if (db.reviews.has(fields.id)) {
      return getOwnReview({...request, id: fields.id});
    }
    check(learner.role === 'learner', 403, 'learner_role_required');
    const coach = db.accounts.get(coachId)?.profile;
    const isLinked = findLink(db, coachId, learner.id)?.state === 'active';
    check(
      coach && (coach.isPublicProfile || isLinked),
      403,
      'coach_not_available',
    );

    const media = await measureVideo(request, uploadId);
    const pendingCount = [...db.reviews.values()].filter(
      review => review.learner.id === learner.id && review.state === 'pending',
    ).length;
    const problem = findSubmissionProblem({...media, pendingCount});
    check(problem !== 'video_too_long', 422, 'video_too_long');
    check(!problem, 409, 'pending_review_limit_reached');
    const shorterSidePx = Math.min(media.width, media.height);
    check(
      shorterSidePx <= MAX_SHORTER_SIDE_PX,
      422,
      'video_resolution_too_high',
    );

    const review: Review = {
      ...OPEN_REVIEW,
      ...fields,
      ...media,
      learner: toSummary(learner),
      coach: toSummary(coach),
      videoUrl: attachUpload(request, uploadId),
      thumbUrl: attachUpload(request, thumbnailUploadId),
      learnerAnnotations: toAnnotations(fields.id, learner.id, annotations),
      createdAt: new Date().toISOString(),
    };
    db.reviews.set(review.id, review);
    emitEvent(db, 'review.created', review);
    return review;
  },
  'get /reviews/{id}'({db, id, caller}) {
    const review = requireFound(db.reviews.get(id));
    if (caller && isParty(review, caller.id)) {
      return present(review, caller.id);
    }
    requireFound(review.isPublic && review.state === 'reviewed');
    return {...review, note: ''};
  },
  'patch /reviews/{id}'(request) {
    const review = getOwnReview(request);
    check(request.getUser().role === 'learner', 403, 'learner_role_required');
    return Object.assign(review, request.body);
  },
  'post /reviews/{id}/cancel'(request) {
    const review = getOwnReview(request);
    const user = request.getUser();
    check(review.state !== 'reviewed', 409, 'review_closed');
    if (review.state === 'pending') {
      review.state = 'cancelled';
      review.closeReason = user.role === 'coach' ? 'declined' : 'cancelled';
      review.closedAt = new Date().toISOString();
      emitEvent(request.db, 'review.updated', review);
    }
    return present(review, user.id);
  },
  'post /reviews/{id}/complete'(request) {
    const review = getOwnReview(request);
    const {profile, mutationIds} = getAccount(request);
    const {mutationId, comment, audioUploadId, annotations} = request.body;
    check(profile.role === 'coach', 403, 'coach_role_required');
    if (mutationIds.has(mutationId)) {
      return review;
    }
    check(review.state === 'pending', 409, 'review_closed');
    check(
      comment || audioUploadId || annotations?.length,
      422,
      'review_feedback_required',
    );
    review.audioUrl = audioUploadId
      ? attachUpload(request, audioUploadId)
      : null;
    review.audioDurationMs = request.body.audioDurationMs ?? null;
    review.walkthrough = request.body.walkthrough ?? null;
    review.coachComment = comment || null;
    review.coachAnnotations = toAnnotations(review.id, profile.id, annotations);
    review.annotationId = review.coachAnnotations[0]?.id ?? null;
    review.state = 'reviewed';
    review.closedAt = new Date().toISOString();
    mutationIds.add(mutationId);
    emitEvent(request.db, 'review.updated', review);
    return review;
  },
} satisfies Partial<Routes>;
