CREATE TABLE categories (
    id      text PRIMARY KEY,
    name_en text NOT NULL,
    name_pl text NOT NULL,
    sort    integer NOT NULL
);

CREATE TABLE staff_users (
    id            uuid PRIMARY KEY,
    -- SHA-256 of the sign-in address, which itself is not stored.
    email_digest  bytea NOT NULL UNIQUE,
    password_hash bytea NOT NULL,
    display_name  text COLLATE "C" NOT NULL,
    role          text NOT NULL CHECK (role IN ('expert', 'opinion_leader', 'editor')),
    is_active     boolean NOT NULL,
    created_at    timestamptz NOT NULL
);

CREATE TABLE staff_sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES staff_users,
    expires_at timestamptz NOT NULL
);

CREATE TABLE sign_in_attempts (
    email_digest  bytea PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE reports (
    id            uuid PRIMARY KEY,
    ref_code      text COLLATE "C" NOT NULL UNIQUE,
    device_id     text COLLATE "C" NOT NULL,
    locale        text NOT NULL,
    url           text NOT NULL,
    url_host      text NOT NULL,
    -- NULL for a page that never groups, such as a feed.
    url_key       text COLLATE "C" CHECK (url_key <> ''),
    question      text NOT NULL,
    description   text NOT NULL,
    status        text NOT NULL CHECK (status IN ('received', 'in_review', 'verified', 'rejected')),
    assignee_id   uuid REFERENCES staff_users,
    reject_reason text NOT NULL,
    verdict_id    uuid,
    created_at    timestamptz NOT NULL,
    updated_at    timestamptz NOT NULL,
    CONSTRAINT reports_assigned_unless_received CHECK ((assignee_id IS NULL) = (status = 'received')),
    CONSTRAINT reports_reason_when_rejected CHECK ((reject_reason <> '') = (status = 'rejected')),
    CONSTRAINT reports_verdict_when_verified CHECK ((verdict_id IS NOT NULL) = (status = 'verified'))
);

CREATE INDEX reports_by_device ON reports (device_id, created_at);
CREATE INDEX reports_by_status ON reports (status, updated_at, id);
CREATE INDEX reports_open_by_url_key ON reports (url_key, created_at, id) WHERE status IN ('received', 'in_review');
CREATE INDEX reports_verified_by_url_key ON reports (url_key, verdict_id) WHERE verdict_id IS NOT NULL;
-- Serves the foreign key check when a draft verdict is deleted.
CREATE INDEX reports_by_verdict ON reports (verdict_id) WHERE verdict_id IS NOT NULL;

-- Stored images that no report has attached yet.
CREATE TABLE uploads (
    storage_key text COLLATE "C" PRIMARY KEY,
    width       integer NOT NULL,
    height      integer NOT NULL,
    created_at  timestamptz NOT NULL
);

CREATE INDEX uploads_by_age ON uploads (created_at);

CREATE TABLE report_images (
    id          uuid PRIMARY KEY,
    report_id   uuid NOT NULL REFERENCES reports,
    position    integer NOT NULL,
    storage_key text COLLATE "C" NOT NULL UNIQUE,
    width       integer NOT NULL,
    height      integer NOT NULL,
    marks       jsonb NOT NULL CHECK (jsonb_typeof(marks) = 'array'),
    UNIQUE (report_id, position)
);

-- The only table with a submitter's address. It is also the mail outbox: a ticket with a due_at
-- waits to be sent.
CREATE TABLE notification_tickets (
    report_id       uuid PRIMARY KEY REFERENCES reports,
    key_id          text NOT NULL,
    email_encrypted bytea NOT NULL,
    ref_codes       text[] NOT NULL,
    due_at          timestamptz,
    next_attempt_at timestamptz,
    attempt_count   integer NOT NULL CHECK (attempt_count >= 0),
    created_at      timestamptz NOT NULL,
    CONSTRAINT notification_tickets_scheduled_when_due CHECK ((due_at IS NULL) = (next_attempt_at IS NULL))
);

CREATE INDEX notification_tickets_outbox ON notification_tickets (attempt_count, next_attempt_at)
    WHERE next_attempt_at IS NOT NULL;

CREATE TABLE verdicts (
    id                uuid PRIMARY KEY,
    report_id         uuid UNIQUE REFERENCES reports,
    state             text NOT NULL CHECK (state IN ('draft', 'published')),
    version           integer NOT NULL,
    claim_title       text NOT NULL,
    value             text CHECK (value IN ('true', 'mostly_true', 'misleading', 'false', 'unverifiable')),
    category_id       text REFERENCES categories,
    body              text NOT NULL,
    sources           jsonb NOT NULL CHECK (jsonb_typeof(sources) = 'array'),
    question          text NOT NULL,
    checked_url       text NOT NULL,
    url_key           text COLLATE "C" CHECK (url_key <> ''),
    author_id         uuid REFERENCES staff_users,
    publisher_name    text,
    publisher_url     text,
    review_title      text NOT NULL,
    import_key        text COLLATE "C" UNIQUE,
    report_count      integer NOT NULL CHECK (report_count >= 0),
    corrections       jsonb NOT NULL CHECK (jsonb_typeof(corrections) = 'array'),
    retraction_reason text,
    retracted_at      timestamptz,
    published_at      timestamptz,
    updated_at        timestamptz NOT NULL,
    revision          bigint UNIQUE,
    -- One boolean also keeps the planner on the ordered indexes before the table is analyzed: it
    -- would estimate that the two conditions together match almost no row, and sort instead.
    is_listed         boolean NOT NULL GENERATED ALWAYS AS (state = 'published' AND retracted_at IS NULL) STORED,
    CONSTRAINT verdicts_complete_when_published CHECK (
        state = 'draft'
        OR (claim_title <> '' AND value IS NOT NULL AND category_id IS NOT NULL AND published_at IS NOT NULL)
    ),
    CONSTRAINT verdicts_revision_when_published CHECK ((revision IS NOT NULL) = (state = 'published')),
    CONSTRAINT verdicts_complete_publisher CHECK ((publisher_name IS NULL) = (publisher_url IS NULL)),
    CONSTRAINT verdicts_complete_retraction CHECK ((retraction_reason IS NULL) = (retracted_at IS NULL))
);

CREATE INDEX verdicts_listed ON verdicts (published_at, id) WHERE is_listed;
CREATE INDEX verdicts_listed_by_category ON verdicts (category_id, published_at, id) WHERE is_listed;
CREATE INDEX verdicts_listed_by_url_key ON verdicts (url_key, published_at, id) WHERE is_listed;

-- Deferred, because a report and its verdict refer to each other.
ALTER TABLE reports ADD FOREIGN KEY (verdict_id) REFERENCES verdicts DEFERRABLE INITIALLY DEFERRED;

CREATE TABLE verdict_versions (
    verdict_id uuid NOT NULL REFERENCES verdicts,
    version    integer NOT NULL,
    content    jsonb NOT NULL,
    updated_at timestamptz NOT NULL,
    PRIMARY KEY (verdict_id, version)
);

-- A row, not a sequence: its lock is held until commit, so revisions become visible in order.
CREATE TABLE verdict_revision_counter (
    is_only_row   boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
    last_revision bigint NOT NULL
);

INSERT INTO verdict_revision_counter (last_revision) VALUES (0);

INSERT INTO categories (id, name_en, name_pl, sort) VALUES
    ('health', 'Health', 'Zdrowie', 1),
    ('politics', 'Politics', 'Polityka', 2),
    ('economy', 'Economy', 'Gospodarka', 3),
    ('science', 'Science', 'Nauka', 4),
    ('climate', 'Climate', 'Klimat', 5),
    ('security', 'Security', 'Bezpieczeństwo', 6),
    ('society', 'Society', 'Społeczeństwo', 7),
    ('other', 'Other', 'Inne', 8);
