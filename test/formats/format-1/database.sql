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
    owner_id uuid,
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
    kind text NOT NULL,
    replacement_id uuid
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
INSERT INTO drizzle.__drizzle_migrations VALUES (1, '439a506b2fe58338d28de586cdb3b389bde1f697e0fffe15cf3b73b20b3ee156', 1799458740572);
INSERT INTO drizzle.__drizzle_migrations VALUES (2, '692a2e22e492abab5fbcbb3d243b98a5c4ee4943530b74117ceb8f9ab4b72206', 1799458742388);
INSERT INTO public.attachments VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', '9fd73f67-e05a-584b-8bef-aed02a0d4030', 1799458749261057, '2027-01-09 01:39:08.874+00', '2027-01-09 01:39:08.874+00', NULL, NULL, NULL, 'image/jpeg', 'receipt', 'done', '{"amountMinor": {"value": 3000, "confidence": 0.95}}');
INSERT INTO public.budgets VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', '3badb8b6-03b4-4a1d-b654-680e9ce0270c', 1799458749276775, '2027-01-09 01:39:08.884+00', '2027-01-09 01:39:08.884+00', NULL, '8e9eb9b1-0fb6-5c44-8764-c3a5f517ba3c', 'month', 10000, 80, '[]');
INSERT INTO public.categories VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', '1c9943e8-fbd5-5122-9c50-9dfc033d8e40', 1799458749183433, '1970-01-01 00:00:00.002+00', '1970-01-01 00:00:00.002+00', NULL, 'Food', 'food', NULL);
INSERT INTO public.categories VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', '3e668a2e-a7a9-56e4-b364-8d28b0a6d48e', 1799458749183434, '1970-01-01 00:00:00.007+00', '1970-01-01 00:00:00.007+00', NULL, 'Insurance', 'insurance', NULL);
INSERT INTO public.categories VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', '535bcb83-2b6e-585d-b684-55806b394190', 1799458749183435, '1970-01-01 00:00:00.001+00', '1970-01-01 00:00:00.001+00', NULL, 'Charging', 'fuel', NULL);
INSERT INTO public.categories VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', '8e9eb9b1-0fb6-5c44-8764-c3a5f517ba3c', 1799458749183436, '1970-01-01 00:00:00+00', '1970-01-01 00:00:00+00', NULL, 'Fuel', 'fuel', NULL);
INSERT INTO public.categories VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', 'b9193194-a9a2-56a0-914b-5e247bc3518f', 1799458749183437, '1970-01-01 00:00:00.004+00', '1970-01-01 00:00:00.004+00', NULL, 'Parking', 'fees', NULL);
INSERT INTO public.categories VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', 'c8e89b4b-947b-55e8-93d9-78780adf7e76', 1799458749183438, '1970-01-01 00:00:00.003+00', '1970-01-01 00:00:00.003+00', NULL, 'Tolls', 'fees', NULL);
INSERT INTO public.categories VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', 'ca4d5584-bdc3-506c-ab80-92acdbf88ff8', 1799458749183439, '1970-01-01 00:00:00.006+00', '1970-01-01 00:00:00.006+00', NULL, 'Phone', 'phone', NULL);
INSERT INTO public.categories VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', 'd78323df-2266-5a3f-aa81-743dd2890bea', 1799458749183440, '1970-01-01 00:00:00.008+00', '1970-01-01 00:00:00.008+00', NULL, 'Fees', 'fees', NULL);
INSERT INTO public.categories VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', 'f3cd5d8b-dd19-522e-b640-a75c6bdb3322', 1799458749183441, '1970-01-01 00:00:00.005+00', '1970-01-01 00:00:00.005+00', NULL, 'Maintenance', 'maintenance', NULL);
INSERT INTO public.categories VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', 'fce36658-3810-5b6b-8a76-01587c2d6f5f', 1799458749183442, '1970-01-01 00:00:00.009+00', '1970-01-01 00:00:00.009+00', NULL, 'Other', 'other', NULL);
INSERT INTO public.chat_messages VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', '2c0f8e22-4fe5-4bbf-8df2-75a688696ebd', 1799458748691570, '2027-01-09 01:39:08.667+00', '2027-01-09 01:39:08.667+00', NULL, 'user', 'Net this week?', NULL);
INSERT INTO public.document_records VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', 'd08a2000-0e73-4dc5-82ef-b37e4f65be5b', 1799458749271716, '2027-01-09 01:39:08.875+00', '2027-01-09 01:39:08.875+00', NULL, '9cee737b-37bd-53ba-8ebc-c1f814437de5', 'insurance', 'Policy', '2026-12-31', 14, NULL);
INSERT INTO public.goal_contributions VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', '0b32868b-f6e0-411e-b638-69600b26d831', 1799458749291469, '2027-01-09 01:39:08.885+00', '2027-01-09 01:39:08.885+00', NULL, '71d2fab4-f2be-5609-bbb7-aaeed947f78a', 5000, '2026-03-02 21:00:00+00');
INSERT INTO public.goal_contributions VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', '165d839b-36e6-4233-b2a2-8734f7b321f9', 1799458749291470, '2027-01-09 01:39:08.885+00', '2027-01-09 01:39:08.885+00', NULL, '71d2fab4-f2be-5609-bbb7-aaeed947f78a', -1250, '2026-03-06 21:00:00+00');
INSERT INTO public.maintenance_records VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', 'a7dc66e7-1c84-42b8-b37e-3eadf7ce15b9', 1799458749266290, '2027-01-09 01:39:08.875+00', '2027-01-09 01:39:08.875+00', NULL, '9cee737b-37bd-53ba-8ebc-c1f814437de5', '2026-03-05 15:00:00+00', 10300, 'Oil', NULL, NULL, '', NULL);
INSERT INTO public.platforms VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', '00000000-0000-4000-8000-000000000001', 1799458749197146, '2020-01-01 00:00:00+00', '2027-01-09 01:39:08.851+00', NULL, 'Uber', '#3B63DD', false);
INSERT INTO public.platforms VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', '00000000-0000-4000-8000-000000000002', 1799458749197147, '2020-01-02 00:00:00+00', '2027-01-09 01:39:08.86+00', NULL, 'DoorDash', '#D12F3F', false);
INSERT INTO public.profiles VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', 'f9b40074-406b-46a3-b12a-3e71ec0d5a11', 1799458749176730, '2027-01-09 01:39:08.836+00', '2027-01-09 01:39:08.836+00', NULL, 'USD', 'mi');
INSERT INTO public.reports VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', '2b439a39-696d-477c-a7c4-719f95e6b551', 1799458749304194, '2027-01-09 01:39:08.885+00', '2027-01-09 01:39:08.885+00', NULL, '2026-03-01', '2026-03-31', '2026-04-01 12:00:00+00', 'ABCDEFGH2345', '{"net": 13550, "miles": 210.5, "income": 16550, "expense": 3000, "txCount": 3, "shiftCount": 2}', 'made-up', '{"kind": "all"}', 'UTC', NULL, NULL, NULL, NULL);
INSERT INTO public.savings_goals VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', '71d2fab4-f2be-5609-bbb7-aaeed947f78a', 1799458749286191, '2027-01-09 01:39:08.885+00', '2027-01-09 01:39:08.885+00', NULL, 'Tires', 40000, NULL, 'active', 1, 9);
INSERT INTO public.sent_alerts VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', '9f5259c2-727a-4f2a-bac7-f94e51fd0b51', 1799458749297490, '2027-01-09 01:39:08.885+00', '2027-01-09 01:39:08.885+00', NULL, 'made-up');
INSERT INTO public.shift_routes VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', '2f939e92-e273-5ef8-9c0f-bf56919ba52c', 1799458749248066, '2027-01-09 01:39:08.863+00', '2027-01-09 01:39:08.863+00', NULL, '_p~iF~ps|U_ulLnnqC');
INSERT INTO public.shifts VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', '2f939e92-e273-5ef8-9c0f-bf56919ba52c', 1799458749240782, '2027-01-09 01:39:08.863+00', '2027-01-09 01:39:08.863+00', NULL, NULL, '["00000000-0000-4000-8000-000000000002"]', 'gps', 'closed', '2026-03-03 22:00:00+00', '2026-03-04 00:00:00+00', 'mi', NULL, NULL, NULL, 201168, 2);
INSERT INTO public.shifts VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', '4473657c-8066-47c0-9776-a8582bbe3d37', 1799458749240783, '2027-01-09 01:39:08.861+00', '2027-01-09 01:39:08.861+00', NULL, '9cee737b-37bd-53ba-8ebc-c1f814437de5', '["00000000-0000-4000-8000-000000000001"]', 'odometer', 'closed', '2026-03-02 14:00:00+00', '2026-03-02 20:00:00+00', 'mi', 10000, 10085.5, NULL, 0, 0);
INSERT INTO public.sync_checkpoints VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', 1799458748691570);
INSERT INTO public.sync_checkpoints VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', 1799458749176730);
INSERT INTO public.sync_checkpoints VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', 1799458749183442);
INSERT INTO public.sync_checkpoints VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', 1799458749197147);
INSERT INTO public.sync_checkpoints VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', 1799458749209963);
INSERT INTO public.sync_checkpoints VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', 1799458749240783);
INSERT INTO public.sync_checkpoints VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', 1799458749248066);
INSERT INTO public.sync_checkpoints VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', 1799458749253788);
INSERT INTO public.sync_checkpoints VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', 1799458749261057);
INSERT INTO public.sync_checkpoints VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', 1799458749266290);
INSERT INTO public.sync_checkpoints VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', 1799458749271716);
INSERT INTO public.sync_checkpoints VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', 1799458749276775);
INSERT INTO public.sync_checkpoints VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', 1799458749286191);
INSERT INTO public.sync_checkpoints VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', 1799458749291470);
INSERT INTO public.sync_checkpoints VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', 1799458749297490);
INSERT INTO public.sync_checkpoints VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', 1799458749304194);
INSERT INTO public.transactions VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', '273ef9b4-3d38-41ab-9d07-538a04111433', 1799458749253785, '2027-01-09 01:39:08.872+00', '2027-01-09 01:39:08.872+00', NULL, 'expense', 3000, '2026-03-02 13:00:00+00', NULL, '8e9eb9b1-0fb6-5c44-8764-c3a5f517ba3c', NULL, NULL, 'O''Hare ⛽', '9fd73f67-e05a-584b-8bef-aed02a0d4030', 'scan');
INSERT INTO public.transactions VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', '7c0e0fe8-aa62-48ea-9b5d-51d377505e9e', 1799458749253786, '2027-01-09 01:39:08.863+00', '2027-01-09 01:39:08.863+00', NULL, 'income', 12000, '2026-03-02 20:00:00+00', '00000000-0000-4000-8000-000000000001', NULL, NULL, '9cee737b-37bd-53ba-8ebc-c1f814437de5', '', NULL, 'manual');
INSERT INTO public.transactions VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', '85615884-9579-4251-a48d-f3ef2c2d46f9', 1799458749253787, '2027-01-09 01:39:08.872+00', '2027-01-09 01:39:08.872+00', NULL, 'income', 4550, '2026-03-03 23:00:00+00', '00000000-0000-4000-8000-000000000002', NULL, '2f939e92-e273-5ef8-9c0f-bf56919ba52c', NULL, '', NULL, 'manual');
INSERT INTO public.transactions VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', 'a24e7f48-2120-469b-85a0-439b443248ce', 1799458749253788, '2027-01-09 01:39:08.874+00', '2027-01-09 01:39:08.874+00', '2026-03-02 13:05:00+00', 'expense', 999, '2026-03-02 13:00:00+00', NULL, '8e9eb9b1-0fb6-5c44-8764-c3a5f517ba3c', NULL, NULL, '', NULL, 'manual');
INSERT INTO public.users VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', 'fixture@example.test', '$argon2id$v=19$m=19456,t=2,p=1$+Qv5iRf7flsd8PJ9LKnt8A$bNPRoRUcH7V0/cHNRDkYkd4XO+rKE4ZcHuwTVKVK2+U', false, false, NULL, 1799458749304194, '2027-01-09 01:39:08.625+00');
INSERT INTO public.vehicles VALUES ('f9b40074-406b-46a3-b12a-3e71ec0d5a11', '9cee737b-37bd-53ba-8ebc-c1f814437de5', 1799458749209963, '2027-01-09 01:39:08.86+00', '2027-01-09 01:39:08.86+00', NULL, 'Prius', NULL, NULL, 2019, NULL, 'mi', NULL, NULL);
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
