-- Fills an empty database with {{count}} verdicts and as many reports. A tenth of the reports are open
-- and have tickets: 2,000 in groups of 500 at the full size of 100,000, and the rest alone or in pairs.
-- The ids are md5('verdict' || n) and md5('report' || n), from n = 1.
INSERT INTO staff_users
SELECT md5('user' || n)::uuid, sha256(n::text::bytea), '', 'Expert ' || n, 'expert', true, now()
FROM generate_series(0, 9) AS n;

INSERT INTO verdicts (id, state, version, claim_title, value, category_id, body, sources, question, checked_url,
    url_key, author_id, publisher_name, publisher_url, review_title, import_key, report_count, corrections,
    published_at, updated_at, revision)
SELECT md5('verdict' || n)::uuid, 'published', 1, repeat(md5(n::text), 4), 'false',
    CASE WHEN n % 100 = 0 THEN 'climate' WHEN n % 3 = 0 THEN 'health' ELSE 'other' END, repeat(md5(n::text), 30),
    '[{"title": "A source", "url": "https://source.example/page"}]', repeat('q', 80), 'https://news.example/' || n,
    md5('checked' || n), CASE WHEN n % 50 = 0 THEN md5('user1')::uuid END,
    CASE WHEN n % 50 > 0 THEN 'Example Checks' END, CASE WHEN n % 50 > 0 THEN 'https://checks.example' END,
    '', md5('import' || n), 1, '[]', timestamptz '2020-01-01Z' + (n * 7919 % {{count}}) * interval '1 minute', now(), n
FROM generate_series(1, {{count}}) AS n;

UPDATE verdict_revision_counter SET last_revision = {{count}};

INSERT INTO reports
SELECT md5('report' || n)::uuid, lpad(n::text, 8, 'R'), md5('device' || n / 3), 'en', 'https://news.example/' || n, 'news.example',
    CASE WHEN n % 50 = 0 THEN md5('group' || n / 25000) WHEN n % 7 > 0 THEN md5('page' || n / 15) END,
    repeat('q', 80), repeat('d', 200), status, CASE WHEN status <> 'received' THEN md5('user' || n / 100 % 10)::uuid END,
    CASE WHEN status = 'rejected' THEN 'An opinion.' ELSE '' END, CASE WHEN status = 'verified' THEN md5('verdict' || n)::uuid END,
    timestamptz '2020-01-01Z' + n * interval '1 minute', timestamptz '2020-01-01Z' + n * interval '1 minute'
FROM generate_series(1, {{count}}) AS n,
    LATERAL (SELECT CASE WHEN n % 100 = 10 THEN 'in_review' WHEN n % 10 = 0 THEN 'received'
        WHEN n % 10 = 1 THEN 'rejected' ELSE 'verified' END AS status) AS derived;

INSERT INTO report_images
SELECT id, id, 0, id, 1080, 1920, '[{"x": 0.1, "y": 0.1, "w": 0.5, "h": 0.2}]' FROM reports;

INSERT INTO notification_tickets
SELECT id, 'key', sha256(ref_code::bytea), '{}', due_at, due_at, 0, created_at
FROM reports, LATERAL (SELECT CASE WHEN status = 'in_review' THEN created_at END AS due_at) AS derived
WHERE status IN ('received', 'in_review');
