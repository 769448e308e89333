import type {Schemas} from 'data/api/types';
import {randomUUID} from 'node:crypto';
import {
  emitEvent,
  isParty,
  listNewestFirst,
  toSummary,
  type Database,
} from './database';
import {
  check,
  getPage,
  matchesQuery,
  requireFound,
  type Routes,
} from './routeTypes';
import {listLibrary} from './videoRoutes';

type Profile = Schemas['Profile'];

export function findLink(
  db: Database,
  coachId: string,
  learnerId?: string,
): Schemas['CoachLink'] | undefined {
  return [...db.coachLinks.values()].find(
    link => link.coach.id === coachId && link.learner.id === learnerId,
  );
}

function listUsers(db: Database, role: Schemas['Role']): Profile[] {
  return [...db.accounts.values()]
    .map(account => account.profile)
    .filter(user => user.role === role);
}

function toCoach(user: Profile): Schemas['Coach'] {
  return {
    ...toSummary(user),
    yearsCoaching: user.yearsCoaching ?? 0,
    bio: user.bio,
  };
}

function listCoachItems(
  db: Database,
  coachId: string,
): Schemas['CoachPageItem'][] {
  const videos = listLibrary(db)
    .filter(video => video.coach?.id === coachId)
    .map(video => ({...video, kind: 'teaching' as const}));
  const reviews = listNewestFirst(db.reviews)
    .filter(
      ({coach, isPublic, state}) =>
        coach.id === coachId && isPublic && state === 'reviewed',
    )
    .map(({id, title, durationMs, thumbUrl, closedAt}) => ({
      kind: 'review' as const,
      id,
      title,
      durationMs,
      thumbUrl: thumbUrl ?? '',
      publishedAt: closedAt ?? '',
    }));
  return [...videos, ...reviews];
}

function findParties(
  db: Database,
  user: Profile,
  body: Schemas['CoachLinkCreation'],
) {
  if (body.learnerCode === undefined) {
    check(user.role === 'learner', 403, 'learner_role_required');
    const coach = listUsers(db, 'coach').find(({id}) => id === body.coachId);
    check(coach?.isPublicProfile, 403, 'coach_not_available');
    return {coach, learner: user};
  }
  check(user.role === 'coach', 403, 'coach_role_required');
  const code = body.learnerCode.replace(/[\s-]/g, '').toUpperCase();
  const learner = listUsers(db, 'learner').find(
    ({learnerCode}) => learnerCode === code,
  );
  check(learner, 404, 'learner_code_not_found');
  return {coach: user, learner};
}

export const coachingRoutes = {
  'get /coaches'({db, query: {query, page}}) {
    const coaches = listUsers(db, 'coach').filter(
      coach => coach.isPublicProfile && matchesQuery(coach.nickname, query),
    );
    return getPage(coaches.map(toCoach), page);
  },
  'get /coaches/{id}'({db, id, caller, query}) {
    const coach = requireFound(
      listUsers(db, 'coach').find(user => user.id === id),
    );
    const link = findLink(db, id, caller?.id);
    requireFound(
      coach.isPublicProfile || caller === coach || link?.state === 'active',
    );
    return {
      ...getPage(listCoachItems(db, id), query.page),
      coach: toCoach(coach),
      link: link && link.state !== 'removed' ? link : null,
    };
  },
  'get /coach-links'({db, getUser, query: {state, page}}) {
    const userId = getUser().id;
    const links = ['requested', 'active']
      .filter(value => !state || value === state)
      .flatMap(value =>
        listNewestFirst(db.coachLinks).filter(
          link => link.state === value && isParty(link, userId),
        ),
      );
    return getPage(links, page);
  },
  'post /coach-links'({db, getUser, body}) {
    const user = getUser();
    const {coach, learner} = findParties(db, user, body);
    const previous = findLink(db, coach.id, learner.id);
    const isActive = user === coach || previous?.state === 'active';
    const link: Schemas['CoachLink'] = {
      id: previous?.id ?? randomUUID(),
      state: isActive ? 'active' : 'requested',
      coach: toSummary(coach),
      learner: toSummary(learner),
      createdAt: previous?.createdAt ?? new Date().toISOString(),
    };
    db.coachLinks.set(link.id, link);
    emitEvent(db, isActive ? 'coachlink.updated' : 'coachlink.requested', link);
    return link;
  },
  'patch /coach-links/{id}'({db, id, getUser, body: {state}}) {
    const user = getUser();
    const link = requireFound(db.coachLinks.get(id));
    requireFound(isParty(link, user.id));
    const isAcceptance =
      state === 'active' && user.role === 'coach' && link.state !== 'removed';
    check(state === 'removed' || isAcceptance, 409, 'invalid_link_transition');
    link.state = state;
    emitEvent(db, 'coachlink.updated', link);
    return link;
  },
} satisfies Partial<Routes>;
