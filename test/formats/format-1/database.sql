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
    pace_start_at timestamp(3) with time zone,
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
INSERT INTO drizzle.__drizzle_migrations VALUES (1, 'edf598c580eaebc6b8dc6a415290eeaa8ab3df799ddbb48248e9ac8a83e5eb2a', 1799459957653);
INSERT INTO drizzle.__drizzle_migrations VALUES (2, '692a2e22e492abab5fbcbb3d243b98a5c4ee4943530b74117ceb8f9ab4b72206', 1799459958863);
INSERT INTO public.attachments VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', '9fd73f67-e05a-584b-8bef-aed02a0d4030', 1799459962836914, '2027-01-09 01:59:22.616+00', '2027-01-09 01:59:22.616+00', NULL, NULL, NULL, 'image/jpeg', 'receipt', 'done', '{"amountMinor": {"value": 3000, "confidence": 0.95}}');
INSERT INTO public.budgets VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', '5efc5459-557c-4827-93d8-046e6d699aa7', 1799459962846454, '2027-01-09 01:59:22.618+00', '2027-01-09 01:59:22.618+00', NULL, '8e9eb9b1-0fb6-5c44-8764-c3a5f517ba3c', 'month', 10000, 80, '[]');
INSERT INTO public.categories VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', '1c9943e8-fbd5-5122-9c50-9dfc033d8e40', 1799459962791035, '1970-01-01 00:00:00.002+00', '1970-01-01 00:00:00.002+00', NULL, 'Food', 'food', NULL);
INSERT INTO public.categories VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', '3e668a2e-a7a9-56e4-b364-8d28b0a6d48e', 1799459962791036, '1970-01-01 00:00:00.007+00', '1970-01-01 00:00:00.007+00', NULL, 'Insurance', 'insurance', NULL);
INSERT INTO public.categories VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', '535bcb83-2b6e-585d-b684-55806b394190', 1799459962791037, '1970-01-01 00:00:00.001+00', '1970-01-01 00:00:00.001+00', NULL, 'Charging', 'fuel', NULL);
INSERT INTO public.categories VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', '8e9eb9b1-0fb6-5c44-8764-c3a5f517ba3c', 1799459962791038, '1970-01-01 00:00:00+00', '1970-01-01 00:00:00+00', NULL, 'Fuel', 'fuel', NULL);
INSERT INTO public.categories VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', 'b9193194-a9a2-56a0-914b-5e247bc3518f', 1799459962791039, '1970-01-01 00:00:00.004+00', '1970-01-01 00:00:00.004+00', NULL, 'Parking', 'fees', NULL);
INSERT INTO public.categories VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', 'c8e89b4b-947b-55e8-93d9-78780adf7e76', 1799459962791040, '1970-01-01 00:00:00.003+00', '1970-01-01 00:00:00.003+00', NULL, 'Tolls', 'fees', NULL);
INSERT INTO public.categories VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', 'ca4d5584-bdc3-506c-ab80-92acdbf88ff8', 1799459962791041, '1970-01-01 00:00:00.006+00', '1970-01-01 00:00:00.006+00', NULL, 'Phone', 'phone', NULL);
INSERT INTO public.categories VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', 'd78323df-2266-5a3f-aa81-743dd2890bea', 1799459962791042, '1970-01-01 00:00:00.008+00', '1970-01-01 00:00:00.008+00', NULL, 'Fees', 'fees', NULL);
INSERT INTO public.categories VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', 'f3cd5d8b-dd19-522e-b640-a75c6bdb3322', 1799459962791043, '1970-01-01 00:00:00.005+00', '1970-01-01 00:00:00.005+00', NULL, 'Maintenance', 'maintenance', NULL);
INSERT INTO public.categories VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', 'fce36658-3810-5b6b-8a76-01587c2d6f5f', 1799459962791044, '1970-01-01 00:00:00.009+00', '1970-01-01 00:00:00.009+00', NULL, 'Other', 'other', NULL);
INSERT INTO public.chat_messages VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', 'ce5c38c4-f152-41d5-a048-5ce273fd65f1', 1799459962540977, '2027-01-09 01:59:22.529+00', '2027-01-09 01:59:22.529+00', NULL, 'user', 'Net this week?', NULL);
INSERT INTO public.document_records VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', 'ee8bec20-2f9c-4d3d-b9bc-3f00b72382e8', 1799459962843191, '2027-01-09 01:59:22.617+00', '2027-01-09 01:59:22.617+00', NULL, '9cee737b-37bd-53ba-8ebc-c1f814437de5', 'insurance', 'Policy', '2026-12-31', 14, NULL);
INSERT INTO public.goal_contributions VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', '35e6f3b9-5ad0-4452-936a-2a3cf8a445a5', 1799459962853882, '2027-01-09 01:59:22.618+00', '2027-01-09 01:59:22.618+00', NULL, '71d2fab4-f2be-5609-bbb7-aaeed947f78a', -1250, '2026-03-06 21:00:00+00');
INSERT INTO public.goal_contributions VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', 'd7055a6a-d091-417b-9d09-c69956cd333a', 1799459962853883, '2027-01-09 01:59:22.618+00', '2027-01-09 01:59:22.618+00', NULL, '71d2fab4-f2be-5609-bbb7-aaeed947f78a', 5000, '2026-03-02 21:00:00+00');
INSERT INTO public.maintenance_records VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', '5c9f62da-0b42-4e30-a891-2c889fcaf849', 1799459962839885, '2027-01-09 01:59:22.617+00', '2027-01-09 01:59:22.617+00', NULL, '9cee737b-37bd-53ba-8ebc-c1f814437de5', '2026-03-05 15:00:00+00', 10300, 'Oil', NULL, NULL, '', NULL);
INSERT INTO public.platforms VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', '00000000-0000-4000-8000-000000000001', 1799459962801213, '2020-01-01 00:00:00+00', '2027-01-09 01:59:22.61+00', NULL, 'Uber', '#3B63DD', false);
INSERT INTO public.platforms VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', '00000000-0000-4000-8000-000000000002', 1799459962801214, '2020-01-02 00:00:00+00', '2027-01-09 01:59:22.611+00', NULL, 'DoorDash', '#D12F3F', false);
INSERT INTO public.profiles VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', 'ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', 1799459962776646, '2027-01-09 01:59:22.605+00', '2027-01-09 01:59:22.605+00', NULL, 'USD', 'mi');
INSERT INTO public.reports VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', '7e33db4f-acf1-4f1c-a077-f60d4b8a42a7', 1799459962861408, '2027-01-09 01:59:22.618+00', '2027-01-09 01:59:22.618+00', NULL, '2026-03-01', '2026-03-31', '2026-04-01 12:00:00+00', 'ABCDEFGH2345', '{"net": 13550, "miles": 210.5, "income": 16550, "expense": 3000, "txCount": 3, "shiftCount": 2}', 'made-up', '{"kind": "all"}', 'UTC', NULL, NULL, NULL, NULL);
INSERT INTO public.savings_goals VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', '71d2fab4-f2be-5609-bbb7-aaeed947f78a', 1799459962850014, '2027-01-09 01:59:22.618+00', '2027-01-09 01:59:22.618+00', NULL, 'Tires', 40000, NULL, NULL, 'active', 1, 9);
INSERT INTO public.sent_alerts VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', 'ed59235f-f783-4eae-bb50-0f629d6e7ec3', 1799459962857559, '2027-01-09 01:59:22.618+00', '2027-01-09 01:59:22.618+00', NULL, 'made-up');
INSERT INTO public.shift_routes VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', '2f939e92-e273-5ef8-9c0f-bf56919ba52c', 1799459962828915, '2027-01-09 01:59:22.613+00', '2027-01-09 01:59:22.613+00', NULL, '_p~iF~ps|U_ulLnnqC');
INSERT INTO public.shifts VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', '2f939e92-e273-5ef8-9c0f-bf56919ba52c', 1799459962824592, '2027-01-09 01:59:22.613+00', '2027-01-09 01:59:22.613+00', NULL, NULL, '["00000000-0000-4000-8000-000000000002"]', 'gps', 'closed', '2026-03-03 22:00:00+00', '2026-03-04 00:00:00+00', 'mi', NULL, NULL, NULL, 201168, 2);
INSERT INTO public.shifts VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', 'fe7b5e72-d656-4dbb-98e7-03d8e2875cc2', 1799459962824593, '2027-01-09 01:59:22.612+00', '2027-01-09 01:59:22.612+00', NULL, '9cee737b-37bd-53ba-8ebc-c1f814437de5', '["00000000-0000-4000-8000-000000000001"]', 'odometer', 'closed', '2026-03-02 14:00:00+00', '2026-03-02 20:00:00+00', 'mi', 10000, 10085.5, NULL, 0, 0);
INSERT INTO public.sync_checkpoints VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', 1799459962540977);
INSERT INTO public.sync_checkpoints VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', 1799459962776646);
INSERT INTO public.sync_checkpoints VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', 1799459962791044);
INSERT INTO public.sync_checkpoints VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', 1799459962801214);
INSERT INTO public.sync_checkpoints VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', 1799459962817240);
INSERT INTO public.sync_checkpoints VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', 1799459962824593);
INSERT INTO public.sync_checkpoints VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', 1799459962828915);
INSERT INTO public.sync_checkpoints VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', 1799459962833060);
INSERT INTO public.sync_checkpoints VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', 1799459962836914);
INSERT INTO public.sync_checkpoints VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', 1799459962839885);
INSERT INTO public.sync_checkpoints VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', 1799459962843191);
INSERT INTO public.sync_checkpoints VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', 1799459962846454);
INSERT INTO public.sync_checkpoints VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', 1799459962850014);
INSERT INTO public.sync_checkpoints VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', 1799459962853883);
INSERT INTO public.sync_checkpoints VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', 1799459962857559);
INSERT INTO public.sync_checkpoints VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', 1799459962861408);
INSERT INTO public.transactions VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', '04187c93-74fd-4f2e-b66e-8428617c63bf', 1799459962833057, '2027-01-09 01:59:22.616+00', '2027-01-09 01:59:22.616+00', '2026-03-02 13:05:00+00', 'expense', 999, '2026-03-02 13:00:00+00', NULL, '8e9eb9b1-0fb6-5c44-8764-c3a5f517ba3c', NULL, NULL, '', NULL, 'manual');
INSERT INTO public.transactions VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', '427e9fad-6781-4f2b-ad83-72a2336b4bcf', 1799459962833058, '2027-01-09 01:59:22.614+00', '2027-01-09 01:59:22.614+00', NULL, 'expense', 3000, '2026-03-02 13:00:00+00', NULL, '8e9eb9b1-0fb6-5c44-8764-c3a5f517ba3c', NULL, NULL, 'O''Hare ⛽', '9fd73f67-e05a-584b-8bef-aed02a0d4030', 'scan');
INSERT INTO public.transactions VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', '6bf56295-5ccc-432c-8067-22622361471e', 1799459962833059, '2027-01-09 01:59:22.614+00', '2027-01-09 01:59:22.614+00', NULL, 'income', 4550, '2026-03-03 23:00:00+00', '00000000-0000-4000-8000-000000000002', NULL, '2f939e92-e273-5ef8-9c0f-bf56919ba52c', NULL, '', NULL, 'manual');
INSERT INTO public.transactions VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', 'afe3fc95-6515-44d3-9a7a-c56083419bce', 1799459962833060, '2027-01-09 01:59:22.614+00', '2027-01-09 01:59:22.614+00', NULL, 'income', 12000, '2026-03-02 20:00:00+00', '00000000-0000-4000-8000-000000000001', NULL, NULL, '9cee737b-37bd-53ba-8ebc-c1f814437de5', '', NULL, 'manual');
INSERT INTO public.users VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', 'fixture@example.test', '$argon2id$v=19$m=47104,t=1,p=1$O6vTTW3/hGWMeY6nEzbNrw$Cm6RWmKEVYukmhWX10KFXQTI4Ml5dUjziy0Cv4Rvd/c', false, false, NULL, 1799459962861408, '2027-01-09 01:59:22.5+00');
INSERT INTO public.vehicles VALUES ('ee3b7ecf-9a04-49d8-ac6d-c8b49bb9d86f', '9cee737b-37bd-53ba-8ebc-c1f814437de5', 1799459962817240, '2027-01-09 01:59:22.611+00', '2027-01-09 01:59:22.611+00', NULL, 'Prius', NULL, NULL, 2019, NULL, 'mi', NULL, NULL);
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
