CREATE TABLE public.chain_menus (
    key text NOT NULL,
    menu jsonb NOT NULL,
    credits text[] NOT NULL
);
CREATE TABLE public.city_versions (
    city_id text NOT NULL,
    version integer NOT NULL,
    data_digest text NOT NULL,
    input_digest text NOT NULL,
    restaurant_count integer NOT NULL,
    bbox double precision[] NOT NULL,
    pack_size_bytes integer NOT NULL,
    pack_sha256 text NOT NULL,
    snapshot bytea,
    created_at timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.deleted_meals (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    was_logged boolean NOT NULL
);
CREATE TABLE public.identities (
    provider text NOT NULL,
    subject text NOT NULL,
    user_id uuid NOT NULL,
    sealed_grant text
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.meal_logs (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    restaurant_id text NOT NULL,
    eaten_on date NOT NULL,
    price_paid_yen integer NOT NULL,
    note text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    applied_edit_ids uuid[] DEFAULT '{}'::uuid[] NOT NULL,
    CONSTRAINT meal_logs_note_check CHECK ((char_length(note) <= 200)),
    CONSTRAINT meal_logs_price_paid_yen_check CHECK (((price_paid_yen >= 1) AND (price_paid_yen <= 99999)))
);
CREATE TABLE public.rate_limits (
    key bytea NOT NULL,
    hits timestamp with time zone[] NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.reports (
    id uuid NOT NULL,
    restaurant_id text NOT NULL,
    kind text NOT NULL,
    price_yen integer,
    note text,
    disputed text NOT NULL,
    received_on date NOT NULL,
    dismissed boolean DEFAULT false NOT NULL
);
CREATE TABLE public.restaurants (
    id text NOT NULL,
    restaurant jsonb NOT NULL,
    status text NOT NULL,
    inherits text[] NOT NULL,
    credits text[] NOT NULL,
    last_listed_version integer DEFAULT 0 NOT NULL,
    city_id text GENERATED ALWAYS AS ((restaurant ->> 'cityId'::text)) STORED NOT NULL,
    name_ja text GENERATED ALWAYS AS ((restaurant ->> 'nameJa'::text)) STORED NOT NULL,
    name_en text GENERATED ALWAYS AS ((restaurant ->> 'nameEn'::text)) STORED NOT NULL,
    lat double precision GENERATED ALWAYS AS (((restaurant -> 'lat'::text))::double precision) STORED NOT NULL,
    lng double precision GENERATED ALWAYS AS (((restaurant -> 'lng'::text))::double precision) STORED NOT NULL,
    category text GENERATED ALWAYS AS ((restaurant ->> 'category'::text)) STORED NOT NULL,
    price_yen integer GENERATED ALWAYS AS (((restaurant -> 'priceYen'::text))::integer) STORED NOT NULL,
    price_checked_at text GENERATED ALWAYS AS ((restaurant ->> 'priceCheckedAt'::text)) STORED NOT NULL,
    chain text GENERATED ALWAYS AS ((restaurant ->> 'chain'::text)) STORED,
    sample boolean GENERATED ALWAYS AS ((restaurant ? 'sample'::text)) STORED NOT NULL,
    digest text GENERATED ALWAYS AS (md5((restaurant)::text)) STORED NOT NULL,
    CONSTRAINT restaurants_check CHECK (((price_yen >= 1) AND ((price_yen <= 1000) OR (status <> 'listed'::text)))),
    CONSTRAINT restaurants_status_check CHECK ((status = ANY (ARRAY['listed'::text, 'removed'::text, 'overBudget'::text])))
);
CREATE TABLE public.saved_places (
    user_id uuid NOT NULL,
    restaurant_id text NOT NULL,
    saved boolean NOT NULL,
    changed_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sessions (
    token_hash bytea NOT NULL,
    user_id uuid NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sign_in_codes (
    email_hash bytea NOT NULL,
    code_hash bytea NOT NULL,
    wrong_tries integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.user_badges (
    user_id uuid NOT NULL,
    code text NOT NULL,
    earned_at timestamp with time zone NOT NULL
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text,
    email_proven boolean NOT NULL,
    created_at timestamp with time zone NOT NULL
);
INSERT INTO public.city_versions VALUES ('tokyo', 1, '12144be49065cd15ba6bc55887d7f6c7', '4ab4dcee0e26115a6a6cdc373fadbecbc0c2920d942a6c5e96bca5299bc564e8', 1, '{139.73842,35.65891,139.79378,35.70389}', 900, 'a30afcc736471e2fbe5e56ec1bf2efd9b20802e0c56ebeaafa9121e2c10b4b64', '\x1f8b08000000000000036590c14a033110865f45fe73b624dbbad6dc4404f5da5eb4f410364337743759922cb8941eea3378142a78134f1e7d9da2e25b488af522cce56766feff9b99ade02944d5796523e40a4643a232564505865a45c8e1f1a0188b11436d179062783a38290ac150b9ce07c8d90a5af59082c1b564212184e41c0c65ed024122cf935ecf194a13fbab9410ddb27760b0aaa18bb473b98f3c9a546ed9e943e75a4162b779db6d5e769bedf7f3f6e3e91e0c41356d4d90d177c450aa480be7fbe44a26240330b4de947493704663ced090aaa7a6a1c48bbab36505066dac258f3943d76a15499fc544cbf3221379c6c59473b9af01e7fc160c4a6b4f214ce92e0d7e3ebe7e3dbc8b2ccf8687c089eb7c994e6ec8fe519c57542eff9963cd10a28a5d80446d42240d06632bf22626ccf42e4ffa57ace73fbe9c647dab010000', '2027-01-08 22:08:34.847546+00');
INSERT INTO public.city_versions VALUES ('osaka', 1, 'c0d1a7cd89fabc90869f7422b63ea25e', '9882c53de60860b8f181288c6c18138f2e8e64ea49abb8af7b4776f9dc1658dd', 1, '{135.46785,34.67991,135.52255,34.72489}', 899, 'd49de6a667815cd8d9344e0ffa5e80aa0a4081c70be0e1a6de84d65a73196dfd', '\x1f8b080000000000000365503d4b034114fc2b32f55ed8bb7c48b69360a196a6d19062d97de496dced1dfb011e21454c23d85ada5b985f20fe9b03fd1bba9254c26b66987933ef2d3670e4838c4eda00b181d110584bd204864a0688e16870ce8b1143655710f9703c184dc70543d944e721161b68d941e40c4d4b1602792e380783aa1a4f10288a84b74b0665427795021a2fd7120c56d674993c3729f16c169deb8ef4b58440bf7bee774ffdeead7f7ceff7877eff09062febb62288e02231281968d5b8ee57ad8ef6d6194577a9cb64ca196a92d5dcd494caa28a569560d0c65a725832c456cb40fa22a4aabc98647991f17cceb9f89b01e7fc1e0c526b47decfe92109bf5e0fdf2f1f795664c353e06d139d4af7d664e3899c95a4d6ff9663cbe0830cd143a0323e900683b125391352cdf42b47fa08b6cb1f87c06c9ea7010000', '2027-01-08 22:08:34.862565+00');
INSERT INTO public.kysely_migration VALUES ('0001_catalog', '2027-01-08T22:08:34.052Z');
INSERT INTO public.kysely_migration VALUES ('0002_accounts', '2027-01-08T22:08:34.079Z');
INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO public.meal_logs VALUES ('16c14656-3ff4-4669-b9d6-d3377f8700da', '0b9f6a52-7a0e-4c55-9d0b-2f6f3a1c8e11', 'kaede', '2027-01-06', 720, '大盛り', '2027-01-07 03:00:00+00', '{}');
INSERT INTO public.reports VALUES ('5d1c2b7e-3f44-4a86-8c1d-9e0a7b6c5d42', 'hinata', 'price', 520, NULL, 'ce159f4b1136f2f70e26a0add0607291', '2027-01-07', false);
INSERT INTO public.restaurants VALUES ('hinata', '{"id": "hinata", "lat": 35.6814, "lng": 139.7661, "hours": [{"day": 1, "open": "11:00", "close": "22:00"}], "cityId": "tokyo", "nameEn": "Hinata Shokudo", "nameJa": "ひなた食堂", "sample": true, "category": "teishoku", "priceYen": 480, "mealTimes": ["lunch", "dinner"], "updatedAt": "2026-12-01T00:00:00.000Z", "addressText": "本町1-2-3", "priceSource": "menu", "priceCheckedAt": "2026-12-01"}', 'listed', '{}', '{}', 1, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT);
INSERT INTO public.restaurants VALUES ('kaede', '{"id": "kaede", "lat": 34.7024, "lng": 135.4952, "hours": [{"day": 1, "open": "11:00", "close": "22:00"}], "cityId": "osaka", "nameEn": "Kaede Curry", "nameJa": "かえでカレー", "sample": true, "category": "curry", "priceYen": 690, "mealTimes": ["lunch", "dinner"], "updatedAt": "2026-12-01T00:00:00.000Z", "addressText": "本町1-2-3", "priceSource": "menu", "priceCheckedAt": "2026-12-01"}', 'listed', '{}', '{}', 1, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT, DEFAULT);
INSERT INTO public.saved_places VALUES ('16c14656-3ff4-4669-b9d6-d3377f8700da', 'hinata', true, '2027-01-07 02:00:00+00');
INSERT INTO public.saved_places VALUES ('16c14656-3ff4-4669-b9d6-d3377f8700da', 'kaede', false, '2027-01-07 02:30:00+00');
INSERT INTO public.user_badges VALUES ('16c14656-3ff4-4669-b9d6-d3377f8700da', 'first_meal', '2027-01-07 03:00:00+00');
INSERT INTO public.users VALUES ('16c14656-3ff4-4669-b9d6-d3377f8700da', 'hana@example.com', true, '2027-01-07 03:00:00+00');
ALTER TABLE ONLY public.chain_menus
    ADD CONSTRAINT chain_menus_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.city_versions
    ADD CONSTRAINT city_versions_pkey PRIMARY KEY (city_id, version);
ALTER TABLE ONLY public.deleted_meals
    ADD CONSTRAINT deleted_meals_pkey PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.identities
    ADD CONSTRAINT identities_pkey PRIMARY KEY (provider, subject);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.meal_logs
    ADD CONSTRAINT meal_logs_pkey PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.restaurants
    ADD CONSTRAINT restaurants_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.saved_places
    ADD CONSTRAINT saved_places_pkey PRIMARY KEY (user_id, restaurant_id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (email_hash, code_hash);
ALTER TABLE ONLY public.user_badges
    ADD CONSTRAINT user_badges_pkey PRIMARY KEY (user_id, code);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX identities_by_user ON public.identities USING btree (user_id);
CREATE INDEX meal_logs_by_day ON public.meal_logs USING btree (user_id, eaten_on);
CREATE INDEX restaurants_by_city ON public.restaurants USING btree (city_id);
CREATE INDEX sessions_by_user ON public.sessions USING btree (user_id);
CREATE UNIQUE INDEX users_by_email ON public.users USING btree (email) WHERE email_proven;
ALTER TABLE ONLY public.deleted_meals
    ADD CONSTRAINT deleted_meals_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.identities
    ADD CONSTRAINT identities_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.meal_logs
    ADD CONSTRAINT meal_logs_restaurant_id_fkey FOREIGN KEY (restaurant_id) REFERENCES public.restaurants(id);
ALTER TABLE ONLY public.meal_logs
    ADD CONSTRAINT meal_logs_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_restaurant_id_fkey FOREIGN KEY (restaurant_id) REFERENCES public.restaurants(id);
ALTER TABLE ONLY public.saved_places
    ADD CONSTRAINT saved_places_restaurant_id_fkey FOREIGN KEY (restaurant_id) REFERENCES public.restaurants(id);
ALTER TABLE ONLY public.saved_places
    ADD CONSTRAINT saved_places_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.user_badges
    ADD CONSTRAINT user_badges_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
