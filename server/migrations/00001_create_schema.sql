-- +goose Up

-- Punctuation becomes spaces, so that the parser does not keep "driver/wood" as one token.
CREATE FUNCTION to_search_vector(content text) RETURNS tsvector
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN to_tsvector('simple', regexp_replace(content, '[[:punct:]]', ' ', 'g'));

-- Matches a vector in which every word of content begins a word. NULL if content has no word.
CREATE FUNCTION to_prefix_query(content text) RETURNS tsquery
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (
    SELECT string_agg(quote_literal(lexeme) || ':*', ' & ')::tsquery
    FROM unnest(to_search_vector(content))
);

CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    role text CHECK (role IN ('learner', 'coach')),
    nickname text NOT NULL DEFAULT '' CHECK (char_length(nickname) <= 20),
    gender text NOT NULL DEFAULT 'unset' CHECK (gender IN ('m', 'f', 'unset')),
    years_playing integer NOT NULL DEFAULT 0 CHECK (years_playing BETWEEN 0 AND 80),
    years_coaching integer CHECK (years_coaching BETWEEN 0 AND 80),
    bio text NOT NULL DEFAULT '' CHECK (char_length(bio) <= 300),
    avatar_file_id uuid,
    learner_code text UNIQUE,
    is_public_profile boolean NOT NULL DEFAULT false,
    is_publishing_blocked boolean NOT NULL DEFAULT false,
    -- The latest revision and the total size of this account's rows in sync_records.
    revision bigint NOT NULL DEFAULT 0,
    record_bytes bigint NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL DEFAULT now(),
    search_vector tsvector GENERATED ALWAYS AS (to_search_vector(nickname)) STORED,
    CHECK (role IS NULL OR nickname <> ''),
    CHECK (NOT is_public_profile OR (role = 'coach' AND NOT is_publishing_blocked))
) WITH (fillfactor = 85);
CREATE INDEX users_public_nickname ON users (lower(nickname), id) WHERE is_public_profile;
CREATE INDEX users_public_search ON users USING gin (search_vector) WHERE is_public_profile;

CREATE TABLE sign_in_codes (
    email text PRIMARY KEY,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    generation bigint NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);

CREATE TABLE rate_limits (
    key text PRIMARY KEY,
    request_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE files (
    id uuid PRIMARY KEY,
    -- NULL for a licensed video's files, and for a deleted account's files until they are purged.
    owner_id uuid REFERENCES users ON DELETE SET NULL,
    upload_id text NOT NULL UNIQUE,
    state text NOT NULL CHECK (state IN ('unattached', 'attached', 'deleted')),
    size_bytes bigint NOT NULL CHECK (size_bytes > 0),
    content_type text NOT NULL DEFAULT '',
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX files_owner ON files (owner_id);
CREATE INDEX files_cleanup ON files (state, created_at) WHERE state <> 'attached';

ALTER TABLE users ADD FOREIGN KEY (avatar_file_id) REFERENCES files;
CREATE UNIQUE INDEX users_avatar ON users (avatar_file_id) WHERE avatar_file_id IS NOT NULL;

-- One row for each synced record that has ever existed. A row with is_deleted is a tombstone.
CREATE TABLE sync_records (
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL,
    id uuid NOT NULL,
    revision bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    size_bytes bigint NOT NULL,
    is_deleted boolean NOT NULL DEFAULT false,
    PRIMARY KEY (owner_id, kind, id),
    UNIQUE (owner_id, revision)
);

CREATE TABLE seen_mutations (
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL,
    record_id uuid NOT NULL,
    mutation_id uuid NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (owner_id, kind, record_id, mutation_id)
);
CREATE INDEX seen_mutations_age ON seen_mutations USING brin (created_at);

CREATE TABLE videos (
    id uuid PRIMARY KEY,
    -- NULL for a licensed video, which has credit and license instead.
    owner_id uuid REFERENCES users ON DELETE CASCADE,
    credit text,
    license text,
    title text NOT NULL CHECK (char_length(title) <= 60),
    category text NOT NULL,
    source text NOT NULL,
    -- NULL unless the video is in the library.
    published_at timestamptz,
    is_publishing_blocked boolean NOT NULL DEFAULT false,
    is_retimed boolean NOT NULL,
    capture_fps double precision,
    parent_video_id uuid,
    paired_video_id uuid,
    shot_clip json,
    shot json,
    file_id uuid NOT NULL UNIQUE REFERENCES files,
    thumbnail_file_id uuid NOT NULL UNIQUE REFERENCES files,
    duration_ms bigint NOT NULL,
    fps double precision NOT NULL,
    width integer NOT NULL,
    height integer NOT NULL,
    size_bytes bigint NOT NULL,
    created_at timestamptz NOT NULL,
    mutation_id uuid NOT NULL,
    updated_at timestamptz NOT NULL,
    revision bigint NOT NULL,
    search_vector tsvector GENERATED ALWAYS AS (to_search_vector(title || ' ' || coalesce(credit, ''))) STORED,
    CHECK ((owner_id IS NULL) = (license IS NOT NULL)),
    CHECK (published_at IS NULL OR NOT is_publishing_blocked)
);
CREATE INDEX videos_owner ON videos (owner_id, created_at DESC, id);
CREATE INDEX videos_library ON videos (published_at DESC, id) WHERE published_at IS NOT NULL;
CREATE INDEX videos_library_category ON videos (category, published_at DESC, id) WHERE published_at IS NOT NULL;
CREATE INDEX videos_library_owner ON videos (owner_id, published_at DESC) WHERE published_at IS NOT NULL;
CREATE INDEX videos_library_search ON videos USING gin (search_vector) WHERE published_at IS NOT NULL;

-- video_id has no foreign key in any table: a video has a row only once it is backed up.
CREATE TABLE annotations (
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    video_id uuid NOT NULL,
    review_id uuid,
    frame_index integer NOT NULL CHECK (frame_index >= 0),
    timestamp_ms double precision NOT NULL,
    shapes json NOT NULL,
    mutation_id uuid NOT NULL,
    updated_at timestamptz NOT NULL,
    revision bigint NOT NULL,
    PRIMARY KEY (owner_id, id)
);
CREATE INDEX annotations_video ON annotations (owner_id, video_id, frame_index);

CREATE TABLE video_analyses (
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The video's ID.
    id uuid NOT NULL,
    document json NOT NULL,
    mutation_id uuid NOT NULL,
    updated_at timestamptz NOT NULL,
    revision bigint NOT NULL,
    PRIMARY KEY (owner_id, id)
);

CREATE TABLE saved_images (
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    video_id uuid,
    frame_index integer NOT NULL CHECK (frame_index >= 0),
    file_id uuid NOT NULL UNIQUE REFERENCES files,
    width integer NOT NULL,
    height integer NOT NULL,
    created_at timestamptz NOT NULL,
    mutation_id uuid NOT NULL,
    updated_at timestamptz NOT NULL,
    revision bigint NOT NULL,
    PRIMARY KEY (owner_id, id)
);
CREATE INDEX saved_images_owner ON saved_images (owner_id, created_at DESC, id);

CREATE TABLE shot_sessions (
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    started_at timestamptz NOT NULL,
    ended_at timestamptz,
    mutation_id uuid NOT NULL,
    updated_at timestamptz NOT NULL,
    revision bigint NOT NULL,
    PRIMARY KEY (owner_id, id)
);
CREATE INDEX shot_sessions_owner ON shot_sessions (owner_id, started_at DESC, id);

CREATE TABLE shots (
    owner_id uuid NOT NULL,
    session_id uuid NOT NULL,
    shot_index integer NOT NULL,
    id uuid NOT NULL,
    club text NOT NULL,
    recorded_at timestamptz NOT NULL,
    carry_m double precision,
    total_m double precision,
    apex_m double precision,
    launch_angle_deg double precision,
    spin_rpm double precision,
    ball_speed_mps double precision,
    club_speed_mps double precision,
    launch_direction_deg double precision,
    spin_axis_deg double precision,
    lateral_offset_m double precision,
    altitude_m double precision,
    PRIMARY KEY (owner_id, session_id, shot_index),
    FOREIGN KEY (owner_id, session_id) REFERENCES shot_sessions ON DELETE CASCADE
);

CREATE TABLE monitor_settings (
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL CHECK (id = owner_id),
    altitude_m integer NOT NULL,
    mode text NOT NULL CHECK (mode IN ('indoor', 'outdoor')),
    target_distance_m double precision NOT NULL,
    club text NOT NULL,
    mutation_id uuid NOT NULL,
    updated_at timestamptz NOT NULL,
    revision bigint NOT NULL,
    PRIMARY KEY (owner_id, id)
);

CREATE TABLE coach_links (
    id uuid PRIMARY KEY,
    coach_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    learner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    state text NOT NULL CHECK (state IN ('requested', 'active', 'removed')),
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (coach_id, learner_id),
    CHECK (coach_id <> learner_id)
);
CREATE INDEX coach_links_learner ON coach_links (learner_id);

CREATE TABLE reviews (
    id uuid PRIMARY KEY,
    video_id uuid NOT NULL,
    learner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    coach_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    title text NOT NULL CHECK (char_length(title) <= 60),
    note text NOT NULL CHECK (char_length(note) <= 500),
    state text NOT NULL CHECK (state IN ('pending', 'reviewed', 'cancelled')),
    close_reason text CHECK (close_reason IN ('cancelled', 'declined', 'expired')),
    is_public boolean NOT NULL,
    is_publishing_blocked boolean NOT NULL DEFAULT false,
    file_id uuid NOT NULL UNIQUE REFERENCES files,
    thumbnail_file_id uuid NOT NULL UNIQUE REFERENCES files,
    duration_ms bigint NOT NULL,
    fps double precision NOT NULL,
    width integer NOT NULL,
    height integer NOT NULL,
    size_bytes bigint NOT NULL,
    is_retimed boolean NOT NULL,
    capture_fps double precision,
    analysis json,
    shot json,
    coach_comment text,
    audio_file_id uuid UNIQUE REFERENCES files,
    audio_duration_ms integer,
    walkthrough json,
    completion_mutation_id uuid,
    created_at timestamptz NOT NULL DEFAULT now(),
    closed_at timestamptz,
    CHECK ((state = 'pending') = (closed_at IS NULL)),
    CHECK ((state = 'cancelled') = (close_reason IS NOT NULL)),
    CHECK (NOT (is_public AND is_publishing_blocked))
);
CREATE INDEX reviews_learner ON reviews (learner_id, state, created_at DESC);
CREATE INDEX reviews_coach ON reviews (coach_id, state, created_at DESC);
CREATE INDEX reviews_video ON reviews (video_id);
CREATE INDEX reviews_pending ON reviews (created_at) WHERE state = 'pending';

CREATE TABLE review_annotations (
    id uuid PRIMARY KEY,
    review_id uuid NOT NULL REFERENCES reviews ON DELETE CASCADE,
    author_id uuid NOT NULL,
    frame_index integer NOT NULL CHECK (frame_index >= 0),
    timestamp_ms double precision NOT NULL,
    shapes json NOT NULL
);
CREATE INDEX review_annotations_review ON review_annotations (review_id);

CREATE TABLE reports (
    id uuid PRIMARY KEY,
    reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    video_id uuid REFERENCES videos ON DELETE CASCADE,
    review_id uuid REFERENCES reviews ON DELETE CASCADE,
    reason text NOT NULL,
    details text NOT NULL CHECK (char_length(details) <= 500),
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK (num_nonnulls(video_id, review_id) = 1),
    UNIQUE (video_id, reporter_id),
    UNIQUE (review_id, reporter_id)
);
CREATE INDEX reports_reporter ON reports (reporter_id);

-- +goose Down
DROP TABLE
    reports, review_annotations, reviews, coach_links, monitor_settings, shots, shot_sessions,
    saved_images, video_analyses, annotations, videos, seen_mutations, sync_records, files,
    rate_limits, sessions, sign_in_codes, users;
DROP FUNCTION to_prefix_query, to_search_vector;
