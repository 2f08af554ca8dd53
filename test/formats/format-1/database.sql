SELECT pg_catalog.set_config('search_path', '', false);
CREATE SCHEMA drizzle;
CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;
CREATE TABLE public.attachments (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    sync_version bigint NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    deleted_at timestamp(3) with time zone,
    storage_key text,
    mime text NOT NULL,
    kind text NOT NULL,
    extract_status text NOT NULL,
    extracted jsonb
);
CREATE TABLE public.budgets (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    sync_version bigint NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    deleted_at timestamp(3) with time zone,
    category_id uuid,
    period text NOT NULL,
    limit_minor bigint NOT NULL,
    alert_at_pct integer NOT NULL,
    previous_limits jsonb NOT NULL
);
CREATE TABLE public.categories (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    sync_version bigint NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    deleted_at timestamp(3) with time zone,
    name text NOT NULL,
    kind text NOT NULL
);
CREATE TABLE public.chat_messages (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    sync_version bigint NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    deleted_at timestamp(3) with time zone,
    role text NOT NULL,
    text text NOT NULL,
    kind text
);
CREATE TABLE public.document_records (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    sync_version bigint NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    deleted_at timestamp(3) with time zone,
    vehicle_id uuid,
    kind text NOT NULL,
    title text NOT NULL,
    expires_at date NOT NULL,
    remind_days_before integer NOT NULL,
    attachment_id uuid
);
CREATE TABLE public.email_codes (
    email text NOT NULL,
    code_hash text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.file_removals (
    id bigint NOT NULL,
    user_id uuid NOT NULL,
    file_id uuid
);
CREATE SEQUENCE public.file_removals_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.file_removals_id_seq OWNED BY public.file_removals.id;
CREATE TABLE public.goal_contributions (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    sync_version bigint NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    deleted_at timestamp(3) with time zone,
    goal_id uuid NOT NULL,
    amount_minor bigint NOT NULL,
    date timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.maintenance_records (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    sync_version bigint NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    deleted_at timestamp(3) with time zone,
    vehicle_id uuid NOT NULL,
    date timestamp(3) with time zone NOT NULL,
    odometer double precision,
    service_type text NOT NULL,
    cost_minor bigint,
    transaction_id uuid,
    note text NOT NULL,
    attachment_id uuid
);
CREATE TABLE public.media_files (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    mime text NOT NULL
);
CREATE TABLE public.platforms (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    sync_version bigint NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    deleted_at timestamp(3) with time zone,
    name text NOT NULL,
    color text NOT NULL,
    archived boolean NOT NULL
);
CREATE TABLE public.profiles (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    sync_version bigint NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    deleted_at timestamp(3) with time zone,
    currency text NOT NULL,
    distance_unit text NOT NULL
);
CREATE UNLOGGED TABLE public.rate_limits (
    key character varying(255) NOT NULL,
    points integer DEFAULT 0 NOT NULL,
    expire bigint
);
CREATE TABLE public.reports (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    sync_version bigint NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    deleted_at timestamp(3) with time zone,
    period_start date NOT NULL,
    period_end date NOT NULL,
    generated_at timestamp(3) with time zone NOT NULL,
    verify_code text NOT NULL,
    snapshot jsonb NOT NULL,
    snapshot_hash text NOT NULL,
    scope jsonb NOT NULL,
    time_zone text NOT NULL,
    start_at timestamp(3) with time zone,
    end_at timestamp(3) with time zone,
    currency text,
    distance_unit text
);
CREATE TABLE public.savings_goals (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    sync_version bigint NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    deleted_at timestamp(3) with time zone,
    name text NOT NULL,
    target_minor bigint NOT NULL,
    due_date date,
    status text NOT NULL,
    reminder_weekday integer NOT NULL,
    reminder_hour integer NOT NULL
);
CREATE TABLE public.sent_alerts (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    sync_version bigint NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    deleted_at timestamp(3) with time zone,
    key text NOT NULL
);
CREATE TABLE public.sessions (
    token_hash text NOT NULL,
    user_id uuid NOT NULL,
    method text NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.shift_routes (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    sync_version bigint NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    deleted_at timestamp(3) with time zone,
    polyline text NOT NULL
);
CREATE TABLE public.shifts (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    sync_version bigint NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    deleted_at timestamp(3) with time zone,
    vehicle_id uuid,
    platform_ids jsonb NOT NULL,
    mode text NOT NULL,
    status text NOT NULL,
    start_at timestamp(3) with time zone NOT NULL,
    end_at timestamp(3) with time zone,
    odometer_unit text NOT NULL,
    start_odometer double precision,
    end_odometer double precision,
    manual_distance double precision,
    gps_distance_m integer NOT NULL,
    point_count integer NOT NULL
);
CREATE TABLE public.sync_checkpoints (
    user_id uuid NOT NULL,
    sync_version bigint NOT NULL
);
CREATE TABLE public.transactions (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    sync_version bigint NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    deleted_at timestamp(3) with time zone,
    type text NOT NULL,
    amount_minor bigint NOT NULL,
    date timestamp(3) with time zone NOT NULL,
    platform_id uuid,
    category_id uuid,
    shift_id uuid,
    vehicle_id uuid,
    note text NOT NULL,
    attachment_id uuid,
    source text NOT NULL
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text NOT NULL,
    password_hash text,
    is_email_confirmed boolean DEFAULT false NOT NULL,
    is_pro boolean DEFAULT false NOT NULL,
    pro_expires_at timestamp(3) with time zone,
    sync_version bigint DEFAULT 0 NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.vehicles (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    sync_version bigint NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    deleted_at timestamp(3) with time zone,
    name text NOT NULL,
    make text,
    model text,
    year integer,
    plate text,
    odometer_unit text NOT NULL,
    odometer_reading double precision,
    odometer_read_at timestamp(3) with time zone
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
ALTER TABLE ONLY public.file_removals ALTER COLUMN id SET DEFAULT nextval('public.file_removals_id_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations VALUES (1, '174ac876679a611e4c88a76dd778b5d2a09b69700dddd0a5ba6cca65a4dc5e02', 1799456180282);
INSERT INTO drizzle.__drizzle_migrations VALUES (2, '692a2e22e492abab5fbcbb3d243b98a5c4ee4943530b74117ceb8f9ab4b72206', 1799456183037);
INSERT INTO public.attachments VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', '9fd73f67-e05a-584b-8bef-aed02a0d4030', 1799457287312853, '2027-01-09 01:14:46.023+00', '2027-01-09 01:14:46.023+00', NULL, NULL, 'image/jpeg', 'receipt', 'done', '{"amountMinor": {"value": 3000, "confidence": 0.95}}');
INSERT INTO public.budgets VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', '7ab36317-9ee5-4b4a-b625-7176fe134846', 1799457287345478, '2027-01-09 01:14:46.041+00', '2027-01-09 01:14:46.041+00', NULL, '8e9eb9b1-0fb6-5c44-8764-c3a5f517ba3c', 'month', 10000, 80, '[]');
INSERT INTO public.categories VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', '1c9943e8-fbd5-5122-9c50-9dfc033d8e40', 1799457287209333, '1970-01-01 00:00:00.002+00', '1970-01-01 00:00:00.002+00', NULL, 'Food', 'food');
INSERT INTO public.categories VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', '3e668a2e-a7a9-56e4-b364-8d28b0a6d48e', 1799457287209334, '1970-01-01 00:00:00.007+00', '1970-01-01 00:00:00.007+00', NULL, 'Insurance', 'insurance');
INSERT INTO public.categories VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', '535bcb83-2b6e-585d-b684-55806b394190', 1799457287209335, '1970-01-01 00:00:00.001+00', '1970-01-01 00:00:00.001+00', NULL, 'Charging', 'fuel');
INSERT INTO public.categories VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', '8e9eb9b1-0fb6-5c44-8764-c3a5f517ba3c', 1799457287209336, '1970-01-01 00:00:00+00', '1970-01-01 00:00:00+00', NULL, 'Fuel', 'fuel');
INSERT INTO public.categories VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', 'b9193194-a9a2-56a0-914b-5e247bc3518f', 1799457287209337, '1970-01-01 00:00:00.004+00', '1970-01-01 00:00:00.004+00', NULL, 'Parking', 'fees');
INSERT INTO public.categories VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', 'c8e89b4b-947b-55e8-93d9-78780adf7e76', 1799457287209338, '1970-01-01 00:00:00.003+00', '1970-01-01 00:00:00.003+00', NULL, 'Tolls', 'fees');
INSERT INTO public.categories VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', 'ca4d5584-bdc3-506c-ab80-92acdbf88ff8', 1799457287209339, '1970-01-01 00:00:00.006+00', '1970-01-01 00:00:00.006+00', NULL, 'Phone', 'phone');
INSERT INTO public.categories VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', 'd78323df-2266-5a3f-aa81-743dd2890bea', 1799457287209340, '1970-01-01 00:00:00.008+00', '1970-01-01 00:00:00.008+00', NULL, 'Fees', 'fees');
INSERT INTO public.categories VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', 'f3cd5d8b-dd19-522e-b640-a75c6bdb3322', 1799457287209341, '1970-01-01 00:00:00.005+00', '1970-01-01 00:00:00.005+00', NULL, 'Maintenance', 'maintenance');
INSERT INTO public.categories VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', 'fce36658-3810-5b6b-8a76-01587c2d6f5f', 1799457287209342, '1970-01-01 00:00:00.009+00', '1970-01-01 00:00:00.009+00', NULL, 'Other', 'other');
INSERT INTO public.chat_messages VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', '60ce444b-c19d-4848-acea-b52f427fef61', 1799457285854499, '2027-01-09 01:14:45.837+00', '2027-01-09 01:14:45.837+00', NULL, 'user', 'Net this week?', NULL);
INSERT INTO public.document_records VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', 'f08d27b8-1ae9-4f3c-a4ed-5477720617a3', 1799457287337971, '2027-01-09 01:14:46.023+00', '2027-01-09 01:14:46.023+00', NULL, '9cee737b-37bd-53ba-8ebc-c1f814437de5', 'insurance', 'Policy', '2026-12-31', 14, NULL);
INSERT INTO public.goal_contributions VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', '0ccf111e-a0a8-4586-b3c1-a81b5d299b1e', 1799457287379940, '2027-01-09 01:14:46.042+00', '2027-01-09 01:14:46.042+00', NULL, '71d2fab4-f2be-5609-bbb7-aaeed947f78a', -1250, '2026-03-06 21:00:00+00');
INSERT INTO public.goal_contributions VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', '352039ee-715b-4cfe-9800-5d7dc4d8d421', 1799457287379941, '2027-01-09 01:14:46.042+00', '2027-01-09 01:14:46.042+00', NULL, '71d2fab4-f2be-5609-bbb7-aaeed947f78a', 5000, '2026-03-02 21:00:00+00');
INSERT INTO public.maintenance_records VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', 'db0dcacb-cc9d-463f-b99a-64d90c4eb1d9', 1799457287323587, '2027-01-09 01:14:46.023+00', '2027-01-09 01:14:46.023+00', NULL, '9cee737b-37bd-53ba-8ebc-c1f814437de5', '2026-03-05 15:00:00+00', 10300, 'Oil', NULL, NULL, '', NULL);
INSERT INTO public.platforms VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', '00000000-0000-4000-8000-000000000001', 1799457287224914, '2020-01-01 00:00:00+00', '2027-01-09 01:14:46.009+00', NULL, 'Uber', '#3B63DD', false);
INSERT INTO public.platforms VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', '00000000-0000-4000-8000-000000000002', 1799457287224915, '2020-01-02 00:00:00+00', '2027-01-09 01:14:46.009+00', NULL, 'DoorDash', '#D12F3F', false);
INSERT INTO public.profiles VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', 'e4ae1aff-f961-4a07-84b2-5a02fa3684e7', 1799457287186298, '2027-01-09 01:14:45.992+00', '2027-01-09 01:14:45.992+00', NULL, 'USD', 'mi');
INSERT INTO public.reports VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', '2dc64245-5866-4fef-b435-c19d06305a9a', 1799457287421237, '2027-01-09 01:14:46.042+00', '2027-01-09 01:14:46.042+00', NULL, '2026-03-01', '2026-03-31', '2026-04-01 12:00:00+00', 'ABCDEFGH2345', '{"net": 13550, "miles": 210.5, "income": 16550, "expense": 3000, "txCount": 3, "shiftCount": 2}', 'made-up', '{"kind": "all"}', 'UTC', NULL, NULL, NULL, NULL);
INSERT INTO public.savings_goals VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', '71d2fab4-f2be-5609-bbb7-aaeed947f78a', 1799457287363424, '2027-01-09 01:14:46.041+00', '2027-01-09 01:14:46.041+00', NULL, 'Tires', 40000, NULL, 'active', 1, 9);
INSERT INTO public.sent_alerts VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', '23ac7ee4-78e1-48a3-ae31-273c3aff12d9', 1799457287395657, '2027-01-09 01:14:46.042+00', '2027-01-09 01:14:46.042+00', NULL, 'made-up');
INSERT INTO public.shift_routes VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', '2f939e92-e273-5ef8-9c0f-bf56919ba52c', 1799457287280125, '2027-01-09 01:14:46.02+00', '2027-01-09 01:14:46.02+00', NULL, '_p~iF~ps|U_ulLnnqC');
INSERT INTO public.shifts VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', '1f99afd2-20e2-4878-8ffc-cc8aed164382', 1799457287257928, '2027-01-09 01:14:46.019+00', '2027-01-09 01:14:46.019+00', NULL, '9cee737b-37bd-53ba-8ebc-c1f814437de5', '["00000000-0000-4000-8000-000000000001"]', 'odometer', 'closed', '2026-03-02 14:00:00+00', '2026-03-02 20:00:00+00', 'mi', 10000, 10085.5, NULL, 0, 0);
INSERT INTO public.shifts VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', '2f939e92-e273-5ef8-9c0f-bf56919ba52c', 1799457287257929, '2027-01-09 01:14:46.02+00', '2027-01-09 01:14:46.02+00', NULL, NULL, '["00000000-0000-4000-8000-000000000002"]', 'gps', 'closed', '2026-03-03 22:00:00+00', '2026-03-04 00:00:00+00', 'mi', NULL, NULL, NULL, 201168, 2);
INSERT INTO public.sync_checkpoints VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', 1799457285854499);
INSERT INTO public.sync_checkpoints VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', 1799457287186298);
INSERT INTO public.sync_checkpoints VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', 1799457287209342);
INSERT INTO public.sync_checkpoints VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', 1799457287224915);
INSERT INTO public.sync_checkpoints VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', 1799457287243250);
INSERT INTO public.sync_checkpoints VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', 1799457287257929);
INSERT INTO public.sync_checkpoints VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', 1799457287280125);
INSERT INTO public.sync_checkpoints VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', 1799457287291301);
INSERT INTO public.sync_checkpoints VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', 1799457287312853);
INSERT INTO public.sync_checkpoints VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', 1799457287323587);
INSERT INTO public.sync_checkpoints VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', 1799457287337971);
INSERT INTO public.sync_checkpoints VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', 1799457287345478);
INSERT INTO public.sync_checkpoints VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', 1799457287363424);
INSERT INTO public.sync_checkpoints VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', 1799457287379941);
INSERT INTO public.sync_checkpoints VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', 1799457287395657);
INSERT INTO public.sync_checkpoints VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', 1799457287421237);
INSERT INTO public.transactions VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', '4ead8b3c-cb0b-410f-b7ee-1a31a5a756d6', 1799457287291298, '2027-01-09 01:14:46.021+00', '2027-01-09 01:14:46.021+00', NULL, 'income', 12000, '2026-03-02 20:00:00+00', '00000000-0000-4000-8000-000000000001', NULL, NULL, '9cee737b-37bd-53ba-8ebc-c1f814437de5', '', NULL, 'manual');
INSERT INTO public.transactions VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', '9d6020da-7c43-4dc5-9147-1a4d2c51a75f', 1799457287291299, '2027-01-09 01:14:46.022+00', '2027-01-09 01:14:46.022+00', '2026-03-02 13:05:00+00', 'expense', 999, '2026-03-02 13:00:00+00', NULL, '8e9eb9b1-0fb6-5c44-8764-c3a5f517ba3c', NULL, NULL, '', NULL, 'manual');
INSERT INTO public.transactions VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', '9f8d2210-5d2b-4bac-b54e-db37dbda4b68', 1799457287291300, '2027-01-09 01:14:46.021+00', '2027-01-09 01:14:46.021+00', NULL, 'expense', 3000, '2026-03-02 13:00:00+00', NULL, '8e9eb9b1-0fb6-5c44-8764-c3a5f517ba3c', NULL, NULL, 'O''Hare ⛽', '9fd73f67-e05a-584b-8bef-aed02a0d4030', 'scan');
INSERT INTO public.transactions VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', 'def015b8-6f00-46a8-b2a3-4b2bf7fe8d3a', 1799457287291301, '2027-01-09 01:14:46.021+00', '2027-01-09 01:14:46.021+00', NULL, 'income', 4550, '2026-03-03 23:00:00+00', '00000000-0000-4000-8000-000000000002', NULL, '2f939e92-e273-5ef8-9c0f-bf56919ba52c', NULL, '', NULL, 'manual');
INSERT INTO public.users VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', 'fixture@example.test', '$argon2id$v=19$m=19456,t=2,p=1$+S9RzTAaGNomaiL9sn1Rdw$xdspul1f0peA2zUHIdkD64z3S8ykUIghnmL/xGAUs+0', false, false, NULL, 1799457287421237, '2027-01-09 01:14:45.76+00');
INSERT INTO public.vehicles VALUES ('e4ae1aff-f961-4a07-84b2-5a02fa3684e7', '9cee737b-37bd-53ba-8ebc-c1f814437de5', 1799457287243250, '2027-01-09 01:14:46.01+00', '2027-01-09 01:14:46.01+00', NULL, 'Prius', NULL, NULL, 2019, NULL, 'mi', NULL, NULL);
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 2, true);
SELECT pg_catalog.setval('public.file_removals_id_seq', 1, false);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.attachments
    ADD CONSTRAINT attachments_user_id_id_pk PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.budgets
    ADD CONSTRAINT budgets_user_id_id_pk PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.categories
    ADD CONSTRAINT categories_user_id_id_pk PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.chat_messages
    ADD CONSTRAINT chat_messages_user_id_id_pk PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.document_records
    ADD CONSTRAINT document_records_user_id_id_pk PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.email_codes
    ADD CONSTRAINT email_codes_pkey PRIMARY KEY (email);
ALTER TABLE ONLY public.file_removals
    ADD CONSTRAINT file_removals_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.goal_contributions
    ADD CONSTRAINT goal_contributions_user_id_id_pk PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.maintenance_records
    ADD CONSTRAINT maintenance_records_user_id_id_pk PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.media_files
    ADD CONSTRAINT media_files_user_id_id_pk PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.platforms
    ADD CONSTRAINT platforms_user_id_id_pk PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT profiles_user_id_id_pk PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_user_id_id_pk PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.savings_goals
    ADD CONSTRAINT savings_goals_user_id_id_pk PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.sent_alerts
    ADD CONSTRAINT sent_alerts_user_id_id_pk PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.shift_routes
    ADD CONSTRAINT shift_routes_user_id_id_pk PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.shifts
    ADD CONSTRAINT shifts_user_id_id_pk PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.sync_checkpoints
    ADD CONSTRAINT sync_checkpoints_user_id_sync_version_pk PRIMARY KEY (user_id, sync_version);
ALTER TABLE ONLY public.transactions
    ADD CONSTRAINT transactions_user_id_id_pk PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_unique UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.vehicles
    ADD CONSTRAINT vehicles_user_id_id_pk PRIMARY KEY (user_id, id);
CREATE INDEX attachments_user_id_sync_version_index ON public.attachments USING btree (user_id, sync_version);
CREATE INDEX budgets_user_id_sync_version_index ON public.budgets USING btree (user_id, sync_version);
CREATE INDEX categories_user_id_sync_version_index ON public.categories USING btree (user_id, sync_version);
CREATE INDEX chat_messages_user_id_created_at_index ON public.chat_messages USING btree (user_id, created_at);
CREATE INDEX chat_messages_user_id_sync_version_index ON public.chat_messages USING btree (user_id, sync_version);
CREATE INDEX document_records_user_id_sync_version_index ON public.document_records USING btree (user_id, sync_version);
CREATE INDEX goal_contributions_user_id_sync_version_index ON public.goal_contributions USING btree (user_id, sync_version);
CREATE INDEX maintenance_records_user_id_sync_version_index ON public.maintenance_records USING btree (user_id, sync_version);
CREATE INDEX platforms_user_id_sync_version_index ON public.platforms USING btree (user_id, sync_version);
CREATE INDEX profiles_user_id_sync_version_index ON public.profiles USING btree (user_id, sync_version);
CREATE INDEX reports_user_id_sync_version_index ON public.reports USING btree (user_id, sync_version);
CREATE INDEX savings_goals_user_id_sync_version_index ON public.savings_goals USING btree (user_id, sync_version);
CREATE INDEX sent_alerts_user_id_sync_version_index ON public.sent_alerts USING btree (user_id, sync_version);
CREATE INDEX sessions_user_index ON public.sessions USING btree (user_id);
CREATE INDEX shift_routes_user_id_sync_version_index ON public.shift_routes USING btree (user_id, sync_version);
CREATE INDEX shifts_user_id_start_at_index ON public.shifts USING btree (user_id, start_at) WHERE (deleted_at IS NULL);
CREATE INDEX shifts_user_id_sync_version_index ON public.shifts USING btree (user_id, sync_version);
CREATE INDEX transactions_user_id_date_index ON public.transactions USING btree (user_id, date) WHERE (deleted_at IS NULL);
CREATE INDEX transactions_user_id_sync_version_index ON public.transactions USING btree (user_id, sync_version);
CREATE INDEX vehicles_user_id_sync_version_index ON public.vehicles USING btree (user_id, sync_version);
ALTER TABLE ONLY public.attachments
    ADD CONSTRAINT attachments_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.budgets
    ADD CONSTRAINT budgets_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.categories
    ADD CONSTRAINT categories_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.chat_messages
    ADD CONSTRAINT chat_messages_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.document_records
    ADD CONSTRAINT document_records_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.goal_contributions
    ADD CONSTRAINT goal_contributions_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.maintenance_records
    ADD CONSTRAINT maintenance_records_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.media_files
    ADD CONSTRAINT media_files_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.platforms
    ADD CONSTRAINT platforms_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT profiles_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.savings_goals
    ADD CONSTRAINT savings_goals_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sent_alerts
    ADD CONSTRAINT sent_alerts_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.shift_routes
    ADD CONSTRAINT shift_routes_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.shifts
    ADD CONSTRAINT shifts_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sync_checkpoints
    ADD CONSTRAINT sync_checkpoints_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.transactions
    ADD CONSTRAINT transactions_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.vehicles
    ADD CONSTRAINT vehicles_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
