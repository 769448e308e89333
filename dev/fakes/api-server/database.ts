import type {Schemas} from 'data/api/types';

export const FAKE_API_URL = 'http://127.0.0.1:9';

export type StoredUpload = {
  ownerId: string;
  bytes: Uint8Array<ArrayBuffer>;
  offset: number;
  isAttached: boolean;
};

/** One account's synced records, by ID. */
export type Account = {
  profile: Schemas['Profile'];
  revision: number;
  mutationIds: Set<string>;
  deletions: Map<string, Schemas['Deletion']>;
  videos: Map<string, Schemas['Video']>;
  analyses: Map<string, Schemas['VideoAnalysis']>;
  annotations: Map<string, Schemas['Annotation']>;
  savedImages: Map<string, Schemas['SavedImage']>;
  shotSessions: Map<string, Schemas['ShotSession']>;
  /** Holds at most one entry, under the user's ID. */
  monitorSettings: Map<string, Schemas['MonitorSettings']>;
};

export type Database = {
  createdUserCount: number;
  accounts: Map<string, Account>;
  codesByEmail: Map<string, string>;
  userIdsByAccessToken: Map<string, string>;
  refreshTokens: Map<string, {userId: string; predecessor?: string}>;
  uploads: Map<string, StoredUpload>;
  reviews: Map<string, Schemas['Review']>;
  coachLinks: Map<string, Schemas['CoachLink']>;
  sockets: Set<{userId: string; send(event: Schemas['Event']): void}>;
};

export function createDatabase(): Database {
  return {
    createdUserCount: 0,
    accounts: new Map(),
    codesByEmail: new Map(),
    userIdsByAccessToken: new Map(),
    refreshTokens: new Map(),
    uploads: new Map(),
    reviews: new Map(),
    coachLinks: new Map(),
    sockets: new Set(),
  };
}

export function createAccount(profile: Schemas['Profile']): Account {
  return {
    profile,
    revision: 0,
    mutationIds: new Set(),
    deletions: new Map(),
    videos: new Map(),
    analyses: new Map(),
    annotations: new Map(),
    savedImages: new Map(),
    shotSessions: new Map(),
    monitorSettings: new Map(),
  };
}

export function listNewestFirst<Value>(values: Map<string, Value>): Value[] {
  return [...values.values()].reverse();
}

export function toSummary(user: Schemas['Profile']): Schemas['UserSummary'] {
  const {id, nickname, avatarUrl, yearsPlaying, yearsCoaching} = user;
  const {isPublicProfile} = user;
  return {
    id,
    nickname,
    avatarUrl,
    yearsPlaying,
    yearsCoaching,
    isPublicProfile,
  };
}

export type Parties = Pick<Schemas['CoachLink'], 'id' | 'coach' | 'learner'>;

export function isParty({coach, learner}: Parties, userId?: string): boolean {
  return coach.id === userId || learner.id === userId;
}

export function emitEvent(
  db: Database,
  type: Schemas['EventType'],
  record: Parties,
): void {
  for (const socket of db.sockets) {
    if (isParty(record, socket.userId)) {
      socket.send({type, id: record.id});
    }
  }
}
