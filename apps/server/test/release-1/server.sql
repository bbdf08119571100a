CREATE TABLE public.entitlements (
    source text NOT NULL,
    reference text NOT NULL,
    user_id uuid NOT NULL,
    expires_at bigint NOT NULL,
    next_check_at bigint
);
CREATE TABLE public.households (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    name text NOT NULL,
    owner_id uuid NOT NULL,
    invite_code text,
    invite_expires_at bigint
);
CREATE TABLE public.memberships (
    user_id uuid NOT NULL,
    household_id uuid NOT NULL,
    joined_at bigint NOT NULL,
    seniority bigint NOT NULL
);
CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    expires_at bigint NOT NULL
);
CREATE VIEW public.callers AS
 SELECT sessions.id AS session_id,
    sessions.expires_at AS session_expires_at,
    sessions.user_id,
    memberships.household_id,
    ( SELECT max(entitlements.expires_at) AS max
           FROM public.entitlements
          WHERE (entitlements.user_id = ANY (ARRAY[sessions.user_id, households.owner_id]))) AS pro_until
   FROM ((public.sessions
     LEFT JOIN public.memberships ON ((memberships.user_id = sessions.user_id)))
     LEFT JOIN public.households ON ((households.id = memberships.household_id)));
CREATE TABLE public.catalogue_entries (
    id bigint NOT NULL,
    barcode text NOT NULL COLLATE pg_catalog."C",
    product json NOT NULL,
    species text,
    recipe text NOT NULL COLLATE pg_catalog."C",
    words tsvector NOT NULL,
    entered_on date NOT NULL,
    user_id uuid,
    household_id uuid,
    withdrawn boolean DEFAULT false NOT NULL
);
ALTER TABLE public.catalogue_entries ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.catalogue_entries_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.emailed_codes (
    id uuid NOT NULL,
    email text NOT NULL,
    purpose text NOT NULL,
    code_digest text NOT NULL,
    tries integer DEFAULT 0 NOT NULL,
    identity_to_link jsonb,
    expires_at bigint NOT NULL
);
CREATE TABLE public.erased_sessions (
    id uuid NOT NULL,
    expires_at bigint NOT NULL
);
CREATE TABLE public.imported_products (
    barcode text NOT NULL COLLATE pg_catalog."C",
    product json NOT NULL,
    recipe text NOT NULL COLLATE pg_catalog."C",
    words tsvector NOT NULL,
    entered_on date
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.media (
    household_id uuid NOT NULL,
    id uuid NOT NULL,
    uploader_id uuid
);
ALTER TABLE public.memberships ALTER COLUMN seniority ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.memberships_seniority_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.rate_limits (
    key character varying(255) NOT NULL,
    points integer DEFAULT 0 NOT NULL,
    expire bigint
);
CREATE TABLE public.records (
    household_id uuid NOT NULL,
    type text NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    author_id uuid,
    private boolean NOT NULL,
    pet_id uuid,
    photo_ids uuid[],
    cells text
);
CREATE TABLE public.revocation_jobs (
    sealed_refresh_token text NOT NULL,
    provider text NOT NULL,
    run_at bigint NOT NULL,
    expires_at bigint NOT NULL
);
CREATE TABLE public.social_flows (
    state text NOT NULL,
    nonce text NOT NULL,
    code_verifier text NOT NULL,
    provider text NOT NULL,
    return_to text NOT NULL,
    secret_digest text NOT NULL,
    expires_at bigint NOT NULL
);
CREATE TABLE public.social_identities (
    issuer text NOT NULL,
    subject text NOT NULL,
    provider text NOT NULL,
    sealed_refresh_token text,
    user_id uuid NOT NULL
);
CREATE TABLE public.social_returns (
    code_digest text NOT NULL,
    secret_digest text NOT NULL,
    claim jsonb NOT NULL,
    expires_at bigint NOT NULL
);
CREATE TABLE public.sync_commits (
    household_id uuid NOT NULL,
    number bigint NOT NULL,
    tag uuid NOT NULL,
    last_version bigint NOT NULL,
    highest_stamp bigint NOT NULL,
    stored_bytes bigint NOT NULL,
    erased boolean DEFAULT false NOT NULL
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text NOT NULL,
    display_name text NOT NULL,
    backup_on boolean DEFAULT true NOT NULL,
    created_at bigint NOT NULL
);
INSERT INTO public.catalogue_entries OVERRIDING SYSTEM VALUE VALUES (1, '4006381333931', '{"name":"Duck Supper","brand":null,"species":"dog","ingredients":["duck","oats","carrots","chicken fat"],"alsoListed":[],"namedElsewhere":[],"proteinPct":22,"fatPct":11,"fibrePct":null,"moisturePct":null,"ashPct":null,"kcalPerKg":3400,"serving":null,"taurine":false,"completeness":"complete","lifeStage":"adult","doubts":[]}', 'dog', 'o0WXkJoHB4AUTCJDIaiaHA', '''duck'' ''supper''', '2026-10-01', '85eff413-bc00-4f1a-a0ad-c930cd9102e4', '8aca76d0-92e9-4ae5-ba96-772e3e39fdee', false);
INSERT INTO public.catalogue_entries OVERRIDING SYSTEM VALUE VALUES (2, '4006381333931', '{"name":"Duck Supper","brand":null,"species":"dog","ingredients":["duck","oats","carrots"],"alsoListed":[],"namedElsewhere":[],"proteinPct":22,"fatPct":11,"fibrePct":null,"moisturePct":null,"ashPct":null,"kcalPerKg":3400,"serving":null,"taurine":false,"completeness":"complete","lifeStage":"adult","doubts":[]}', 'dog', '073zeyosXnzCHSY61l6YKx', '''duck'' ''supper''', '2026-10-01', '85eff413-bc00-4f1a-a0ad-c930cd9102e4', '8aca76d0-92e9-4ae5-ba96-772e3e39fdee', false);
INSERT INTO public.catalogue_entries OVERRIDING SYSTEM VALUE VALUES (3, '12345670', '{"name":"Rabbit Loaf","brand":null,"species":"dog","ingredients":["rabbit","pumpkin"],"alsoListed":[],"namedElsewhere":[],"proteinPct":10,"fatPct":null,"fibrePct":null,"moisturePct":null,"ashPct":null,"kcalPerKg":900,"serving":null,"taurine":false,"completeness":"complete","lifeStage":null,"doubts":[]}', 'dog', 'UMigAtWOUwODVuFpFRNOeD', '''loaf'' ''rabbit''', '2026-10-01', '82db9f7a-1e7e-4aed-87f2-98f08bc795e1', 'c4a5f2e7-af62-4eef-9402-779e36159157', false);
INSERT INTO public.entitlements VALUES ('operator', '82db9f7a-1e7e-4aed-87f2-98f08bc795e1', '82db9f7a-1e7e-4aed-87f2-98f08bc795e1', 9007199254740991, NULL);
INSERT INTO public.entitlements VALUES ('operator', '85eff413-bc00-4f1a-a0ad-c930cd9102e4', '85eff413-bc00-4f1a-a0ad-c930cd9102e4', 9007199254740991, NULL);
INSERT INTO public.households VALUES ('c4a5f2e7-af62-4eef-9402-779e36159157', 'Home', '82db9f7a-1e7e-4aed-87f2-98f08bc795e1', NULL, NULL);
INSERT INTO public.households VALUES ('8aca76d0-92e9-4ae5-ba96-772e3e39fdee', 'Home', '85eff413-bc00-4f1a-a0ad-c930cd9102e4', NULL, NULL);
INSERT INTO public.kysely_migration VALUES ('0001-accounts', '2027-01-08T02:32:09.917Z');
INSERT INTO public.kysely_migration VALUES ('0002-sync', '2027-01-08T02:32:09.941Z');
INSERT INTO public.kysely_migration VALUES ('0003-catalogue', '2027-01-08T02:32:09.963Z');
INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO public.media VALUES ('c4a5f2e7-af62-4eef-9402-779e36159157', '0569a048-3a26-49f3-9d6c-bfcbfc0bae71', '82db9f7a-1e7e-4aed-87f2-98f08bc795e1');
INSERT INTO public.media VALUES ('c4a5f2e7-af62-4eef-9402-779e36159157', '31c2195b-bc23-4b4b-b1db-e07f266e7314', '82db9f7a-1e7e-4aed-87f2-98f08bc795e1');
INSERT INTO public.media VALUES ('c4a5f2e7-af62-4eef-9402-779e36159157', 'bc85c64e-3cec-4c47-84dd-c5d4cb60146b', '82db9f7a-1e7e-4aed-87f2-98f08bc795e1');
INSERT INTO public.media VALUES ('c4a5f2e7-af62-4eef-9402-779e36159157', 'c9eda6b7-6ca2-4900-9e50-37b393486ea3', '82db9f7a-1e7e-4aed-87f2-98f08bc795e1');
INSERT INTO public.media VALUES ('c4a5f2e7-af62-4eef-9402-779e36159157', 'eaefac06-d03d-4d7d-a433-0954f4d619da', '82db9f7a-1e7e-4aed-87f2-98f08bc795e1');
INSERT INTO public.memberships OVERRIDING SYSTEM VALUE VALUES ('82db9f7a-1e7e-4aed-87f2-98f08bc795e1', 'c4a5f2e7-af62-4eef-9402-779e36159157', 1790856000000, 1);
INSERT INTO public.memberships OVERRIDING SYSTEM VALUE VALUES ('85eff413-bc00-4f1a-a0ad-c930cd9102e4', '8aca76d0-92e9-4ae5-ba96-772e3e39fdee', 1790856000000, 2);
INSERT INTO public.rate_limits VALUES ('catalogue-entries:2Sr1EQRE-Aye5IqC8Mi_P3_iYc28sf_dQ5IXeQQBzak', 2, 1799460550372);
INSERT INTO public.rate_limits VALUES ('catalogue-entries:sZs-DpaD_t08vAhrAkskUc4MYNI8C89GbiGlpZrHW90', 1, 1799461572063);
INSERT INTO public.rate_limits VALUES ('photo-uploads:sZs-DpaD_t08vAhrAkskUc4MYNI8C89GbiGlpZrHW90', 5, 1799461692308);
INSERT INTO public.records VALUES ('c4a5f2e7-af62-4eef-9402-779e36159157', 'pet', '1f6338d6-25bf-475f-92b5-4b9b2ed1c23d', 1, '82db9f7a-1e7e-4aed-87f2-98f08bc795e1', false, NULL, NULL, '{"name":[1790856000000,"Biscuit"],"species":[1790856000000,"dog"],"birthDate":[1790856000000,"2020-03-01"],"sex":[1790856000000,"male"],"neutered":[1790856000000,true],"breeding":[1790856000000,"none"],"weightKg":[1790856000000,20],"activity":[1790856000000,"normal"],"bodyScore":[1790856000000,5],"mealsPerDay":[1790856000000,2],"photoId":[0,null],"sensitivity:chicken":[1790856000000,"chicken"]}');
INSERT INTO public.records VALUES ('c4a5f2e7-af62-4eef-9402-779e36159157', 'scan', 'cb11f0fc-4633-4ac0-9a1b-d70a07eddbe7', 2, '82db9f7a-1e7e-4aed-87f2-98f08bc795e1', false, NULL, '{0569a048-3a26-49f3-9d6c-bfcbfc0bae71,bc85c64e-3cec-4c47-84dd-c5d4cb60146b}', '{"createdAt":[1790856060000,1790856060000],"petIds":[1790856060000,["1f6338d6-25bf-475f-92b5-4b9b2ed1c23d"]],"origin":[1790856060000,"label-photo"],"barcode":[0,null],"product":[1790856420000,{"name":"Lamb Kibble","brand":null,"species":"dog","ingredients":["lamb","brown rice","beet pulp","salt"],"alsoListed":[],"namedElsewhere":[],"proteinPct":24,"fatPct":14,"fibrePct":null,"moisturePct":10,"ashPct":null,"kcalPerKg":3500,"serving":{"unit":"cup","kcal":380},"taurine":false,"completeness":"complete","lifeStage":"adult","doubts":[]}],"listing":[0,null],"photoIds":[1790856120000,["0569a048-3a26-49f3-9d6c-bfcbfc0bae71","bc85c64e-3cec-4c47-84dd-c5d4cb60146b"]],"labelTexts":[1790856120000,["Complete food for adult dogs\nIngredients: lamb, brown rice, beef pulp, salt.","Crude protein 24%, crude fat 14%, moisture 10%\n3500 kcal/kg, 380 kcal/cup"]],"corrected":[1790856420000,["name","ingredients","doubts"]],"confirmed":[0,false],"saved":[1790856180000,true]}');
INSERT INTO public.records VALUES ('c4a5f2e7-af62-4eef-9402-779e36159157', 'meal', '8fc7483b-bc56-4add-9f9b-b2be26970b8d', 3, '82db9f7a-1e7e-4aed-87f2-98f08bc795e1', false, '1f6338d6-25bf-475f-92b5-4b9b2ed1c23d', NULL, '{"petId":[1790856240000,"1f6338d6-25bf-475f-92b5-4b9b2ed1c23d"],"at":[1790856240000,1790856240000],"foods":[1790856240000,[{"name":"Lamb Kibble","scanId":"cb11f0fc-4633-4ac0-9a1b-d70a07eddbe7","grams":150,"kcalPerKg":3500,"ingredients":["lamb","brown rice","beef pulp","salt"]}]],"reaction":[0,null],"note":[0,null]}');
INSERT INTO public.records VALUES ('c4a5f2e7-af62-4eef-9402-779e36159157', 'scan', 'f7a8dfc0-04e3-4ca8-b888-43c90b96fc13', 4, NULL, false, NULL, NULL, NULL);
INSERT INTO public.records VALUES ('c4a5f2e7-af62-4eef-9402-779e36159157', 'plan', '1f6338d6-25bf-475f-92b5-4b9b2ed1c23d', 5, '82db9f7a-1e7e-4aed-87f2-98f08bc795e1', false, '1f6338d6-25bf-475f-92b5-4b9b2ed1c23d', NULL, '{"petId":[1790856360000,"1f6338d6-25bf-475f-92b5-4b9b2ed1c23d"],"kcalTarget":[0,null],"mainFood":[1790856360000,{"scanId":"cb11f0fc-4633-4ac0-9a1b-d70a07eddbe7","product":{"name":"Lamb Kibble","brand":null,"species":"dog","ingredients":["lamb","brown rice","beef pulp","salt"],"alsoListed":[],"namedElsewhere":[],"proteinPct":24,"fatPct":14,"fibrePct":null,"moisturePct":10,"ashPct":null,"kcalPerKg":3500,"serving":{"unit":"cup","kcal":380},"taurine":false,"completeness":"complete","lifeStage":"adult","doubts":[]},"kcalPerKg":null,"acceptsEstimate":false,"amount":null}],"fixedFoods":[1790856360000,[{"scanId":null,"product":{"name":"Dental chew","brand":null,"species":null,"ingredients":[],"alsoListed":[],"namedElsewhere":[],"proteinPct":null,"fatPct":null,"fibrePct":null,"moisturePct":null,"ashPct":null,"kcalPerKg":null,"serving":null,"taurine":false,"completeness":null,"lifeStage":null,"doubts":[]},"kcalPerKg":3000,"acceptsEstimate":true,"servingsPerDay":1,"servingGrams":20},{"scanId":"f7a8dfc0-04e3-4ca8-b888-43c90b96fc13","product":{"name":null,"brand":null,"species":"dog","ingredients":["turkey","potato","peas"],"alsoListed":[],"namedElsewhere":[],"proteinPct":9,"fatPct":5,"fibrePct":null,"moisturePct":null,"ashPct":null,"kcalPerKg":1000,"serving":null,"taurine":false,"completeness":"complete","lifeStage":null,"doubts":[]},"kcalPerKg":null,"acceptsEstimate":true,"servingsPerDay":1,"servingGrams":100}]],"treats":[0,false],"corrections":[1790856480000,[{"scanId":"cb11f0fc-4633-4ac0-9a1b-d70a07eddbe7","product":{"name":"Lamb Kibble","brand":null,"species":"dog","ingredients":["lamb","brown rice","beet pulp","salt"],"alsoListed":[],"namedElsewhere":[],"proteinPct":24,"fatPct":14,"fibrePct":null,"moisturePct":10,"ashPct":null,"kcalPerKg":3500,"serving":{"unit":"cup","kcal":380},"taurine":false,"completeness":"complete","lifeStage":"adult","doubts":[]}},{"scanId":"f7a8dfc0-04e3-4ca8-b888-43c90b96fc13","product":{"name":"Turkey Stew","brand":null,"species":"dog","ingredients":["turkey","potato","peas","chicken stock"],"alsoListed":[],"namedElsewhere":[],"proteinPct":9,"fatPct":5,"fibrePct":null,"moisturePct":null,"ashPct":null,"kcalPerKg":1000,"serving":null,"taurine":false,"completeness":"complete","lifeStage":null,"doubts":[]}}]]}');
INSERT INTO public.records VALUES ('c4a5f2e7-af62-4eef-9402-779e36159157', 'meal', '6b1a9adc-4a5b-4d31-a556-5196c00d9984', 6, '82db9f7a-1e7e-4aed-87f2-98f08bc795e1', false, '1f6338d6-25bf-475f-92b5-4b9b2ed1c23d', NULL, '{"petId":[1790856540000,"1f6338d6-25bf-475f-92b5-4b9b2ed1c23d"],"at":[1790856540000,1790856540000],"foods":[1790856540000,[{"name":"Lamb Kibble","scanId":"cb11f0fc-4633-4ac0-9a1b-d70a07eddbe7","grams":140,"kcalPerKg":3500,"ingredients":["lamb","brown rice","beet pulp","salt"]}]],"reaction":[0,null],"note":[0,null]}');
INSERT INTO public.records VALUES ('c4a5f2e7-af62-4eef-9402-779e36159157', 'meal', '014eac05-6734-495d-a8f6-fdbdd63bb838', 7, '82db9f7a-1e7e-4aed-87f2-98f08bc795e1', false, '1f6338d6-25bf-475f-92b5-4b9b2ed1c23d', NULL, '{"petId":[1790856600000,"1f6338d6-25bf-475f-92b5-4b9b2ed1c23d"],"at":[1790856600000,1790856600000],"foods":[1790856600000,[{"name":"Cheese","scanId":null,"grams":15,"kcalPerKg":null,"ingredients":[]}]],"reaction":[0,null],"note":[0,null]}');
INSERT INTO public.records VALUES ('c4a5f2e7-af62-4eef-9402-779e36159157', 'scan', '4224df80-3a5a-4c7a-b9ff-9087b8212cc3', 8, '82db9f7a-1e7e-4aed-87f2-98f08bc795e1', false, NULL, '{31c2195b-bc23-4b4b-b1db-e07f266e7314,eaefac06-d03d-4d7d-a433-0954f4d619da}', '{"createdAt":[1790856660000,1790856660000],"petIds":[1790856660000,["1f6338d6-25bf-475f-92b5-4b9b2ed1c23d"]],"origin":[1790856660000,"label-photo"],"barcode":[0,null],"product":[1790856780000,{"name":"Salmon Bites","brand":null,"species":"dog","ingredients":["salmon","sweet potato","lentils","linseed","chicken fat","kelp"],"alsoListed":[],"namedElsewhere":[],"proteinPct":null,"fatPct":null,"fibrePct":null,"moisturePct":null,"ashPct":null,"kcalPerKg":null,"serving":null,"taurine":false,"completeness":"complete","lifeStage":"adult","doubts":[]}],"listing":[0,null],"photoIds":[1790856720000,["31c2195b-bc23-4b4b-b1db-e07f266e7314","eaefac06-d03d-4d7d-a433-0954f4d619da"]],"labelTexts":[1790856720000,["Complete food for adult dogs\nIngredients: salmon, sweet potato, lentils, linseed,","sweet potato, lentils, linseed, chicken fat, kelp."]],"corrected":[1790856780000,["name"]],"confirmed":[0,false],"saved":[1790856780000,true]}');
INSERT INTO public.records VALUES ('c4a5f2e7-af62-4eef-9402-779e36159157', 'scan', '35a93974-1668-4580-bcf1-687fa11d5346', 9, '82db9f7a-1e7e-4aed-87f2-98f08bc795e1', false, NULL, NULL, '{"createdAt":[1790856840000,1790856840000],"petIds":[1790856840000,["1f6338d6-25bf-475f-92b5-4b9b2ed1c23d"]],"origin":[1790856840000,"catalogue"],"barcode":[1790856840000,"4006381333931"],"product":[1790856840000,{"name":"Duck Supper","brand":null,"species":"dog","ingredients":["duck","oats","carrots"],"alsoListed":[],"namedElsewhere":[],"proteinPct":22,"fatPct":11,"fibrePct":null,"moisturePct":null,"ashPct":null,"kcalPerKg":3400,"serving":null,"taurine":false,"completeness":"complete","lifeStage":"adult","doubts":[]}],"listing":[1790856840000,{"source":"other-household","enteredOn":"2026-10-01","agreeingSources":1,"disagreeing":[{"name":"Duck Supper","brand":null,"species":"dog","ingredients":["duck","oats","carrots","chicken fat"],"alsoListed":[],"namedElsewhere":[],"proteinPct":22,"fatPct":11,"fibrePct":null,"moisturePct":null,"ashPct":null,"kcalPerKg":3400,"serving":null,"taurine":false,"completeness":"complete","lifeStage":"adult","doubts":[]}]}],"photoIds":[0,[]],"labelTexts":[0,[]],"corrected":[0,[]],"confirmed":[0,false],"saved":[1790856900000,true]}');
INSERT INTO public.records VALUES ('c4a5f2e7-af62-4eef-9402-779e36159157', 'scan', '6954b422-fdae-4c90-8b31-d43020fd07d4', 10, '82db9f7a-1e7e-4aed-87f2-98f08bc795e1', false, NULL, NULL, '{"createdAt":[1790857020000,1790856960000],"petIds":[1790857020000,["1f6338d6-25bf-475f-92b5-4b9b2ed1c23d"]],"origin":[1790857020000,"label-text"],"barcode":[1790857020000,"12345670"],"product":[1790857020000,{"name":"Rabbit Loaf","brand":null,"species":"dog","ingredients":["rabbit","pumpkin"],"alsoListed":[],"namedElsewhere":[],"proteinPct":10,"fatPct":null,"fibrePct":null,"moisturePct":null,"ashPct":null,"kcalPerKg":900,"serving":null,"taurine":false,"completeness":"complete","lifeStage":null,"doubts":[]}],"listing":[1790857080000,{"source":"own-household","enteredOn":"2026-10-01","agreeingSources":1,"disagreeing":[]}],"photoIds":[0,[]],"labelTexts":[1790857020000,["Rabbit Loaf\nComplete food for dogs\nIngredients: rabbit, pumpkin.\nCrude protein 10%. 900 kcal/kg"]],"corrected":[0,[]],"confirmed":[1790857080000,true],"saved":[0,false]}');
INSERT INTO public.records VALUES ('c4a5f2e7-af62-4eef-9402-779e36159157', 'scan', 'e6f5134a-6603-4642-929c-7bc4a5adb29e', 11, '82db9f7a-1e7e-4aed-87f2-98f08bc795e1', false, NULL, '{c9eda6b7-6ca2-4900-9e50-37b393486ea3}', '{"createdAt":[1790857140000,1790857140000],"petIds":[1790857140000,["1f6338d6-25bf-475f-92b5-4b9b2ed1c23d"]],"origin":[1790857140000,"food-photo"],"barcode":[0,null],"product":[1790857140000,{"name":null,"brand":null,"species":null,"ingredients":[],"alsoListed":[],"namedElsewhere":[],"proteinPct":null,"fatPct":null,"fibrePct":null,"moisturePct":null,"ashPct":null,"kcalPerKg":null,"serving":null,"taurine":false,"completeness":null,"lifeStage":null,"doubts":[]}],"listing":[0,null],"photoIds":[1790857140000,["c9eda6b7-6ca2-4900-9e50-37b393486ea3"]],"labelTexts":[0,[]],"corrected":[0,[]],"confirmed":[0,false],"saved":[0,false]}');
INSERT INTO public.records VALUES ('c4a5f2e7-af62-4eef-9402-779e36159157', 'care', '8deba1ff-6100-4352-a924-828bd4cbaf1f', 12, '82db9f7a-1e7e-4aed-87f2-98f08bc795e1', false, '1f6338d6-25bf-475f-92b5-4b9b2ed1c23d', NULL, '{"petId":[1790857140000,"1f6338d6-25bf-475f-92b5-4b9b2ed1c23d"],"at":[1790857140000,1790857140000],"detail":[1790857140000,{"kind":"weight","weightKg":20}]}');
INSERT INTO public.records VALUES ('c4a5f2e7-af62-4eef-9402-779e36159157', 'trial', 'a9d39b29-bcd5-4fa7-86b6-2ed1ad66cd37', 13, '82db9f7a-1e7e-4aed-87f2-98f08bc795e1', false, '1f6338d6-25bf-475f-92b5-4b9b2ed1c23d', NULL, '{"petId":[1790857140000,"1f6338d6-25bf-475f-92b5-4b9b2ed1c23d"],"startDay":[1790857140000,"2026-07-01"],"lengthDays":[1790857140000,56],"foods":[1790857140000,[{"name":"Lamb Kibble","scanId":"cb11f0fc-4633-4ac0-9a1b-d70a07eddbe7","ingredients":["lamb","brown rice","beet pulp","salt"]}]],"endedAt":[0,null]}');
INSERT INTO public.records VALUES ('c4a5f2e7-af62-4eef-9402-779e36159157', 'challenge', '8f2a69f1-acb6-42ed-a41b-1bfbe25b886d', 14, '82db9f7a-1e7e-4aed-87f2-98f08bc795e1', false, '1f6338d6-25bf-475f-92b5-4b9b2ed1c23d', NULL, '{"petId":[1790857140000,"1f6338d6-25bf-475f-92b5-4b9b2ed1c23d"],"startDay":[1790857140000,"2026-09-25"],"food":[1790857140000,{"name":"Cheese","scanId":null,"ingredients":[]}],"stoppedAt":[0,null],"kept":[0,false]}');
INSERT INTO public.records VALUES ('c4a5f2e7-af62-4eef-9402-779e36159157', 'itchScore', 'b33bd0e1-8df5-4795-9971-1cb2f54eabf6', 15, '82db9f7a-1e7e-4aed-87f2-98f08bc795e1', false, '1f6338d6-25bf-475f-92b5-4b9b2ed1c23d', NULL, '{"petId":[1790857140000,"1f6338d6-25bf-475f-92b5-4b9b2ed1c23d"],"day":[1790857140000,"2026-09-30"],"score":[1790857140000,4]}');
INSERT INTO public.records VALUES ('c4a5f2e7-af62-4eef-9402-779e36159157', 'chat', 'ec7ae9af-1075-4f6f-b741-773f5c68b881', 16, '82db9f7a-1e7e-4aed-87f2-98f08bc795e1', true, '1f6338d6-25bf-475f-92b5-4b9b2ed1c23d', NULL, '{"petId":[1790857140000,"1f6338d6-25bf-475f-92b5-4b9b2ed1c23d"],"at":[1790857140000,1790857140000],"role":[1790857140000,"user"],"text":[1790857140000,"How much should he eat?"]}');
INSERT INTO public.sessions VALUES ('409931be-8448-4683-884a-e21d3c8a6e89', '82db9f7a-1e7e-4aed-87f2-98f08bc795e1', 1806408000000);
INSERT INTO public.sessions VALUES ('cb505496-5958-474d-a3b9-11408247d255', '85eff413-bc00-4f1a-a0ad-c930cd9102e4', 1806408000000);
INSERT INTO public.sync_commits VALUES ('c4a5f2e7-af62-4eef-9402-779e36159157', 1, 'df414915-bde3-4968-9fe9-e5b902af1497', 16, 1790857140000, 13761, false);
INSERT INTO public.users VALUES ('82db9f7a-1e7e-4aed-87f2-98f08bc795e1', 'owner@example.com', 'Owner', true, 1790856000000);
INSERT INTO public.users VALUES ('85eff413-bc00-4f1a-a0ad-c930cd9102e4', 'other@example.com', 'Other', true, 1790856000000);
SELECT pg_catalog.setval('public.catalogue_entries_id_seq', 3, true);
SELECT pg_catalog.setval('public.memberships_seniority_seq', 2, true);
ALTER TABLE ONLY public.catalogue_entries
    ADD CONSTRAINT catalogue_entries_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.emailed_codes
    ADD CONSTRAINT emailed_codes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.entitlements
    ADD CONSTRAINT entitlements_pkey PRIMARY KEY (source, reference);
ALTER TABLE ONLY public.erased_sessions
    ADD CONSTRAINT erased_sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.households
    ADD CONSTRAINT households_invite_code_key UNIQUE (invite_code);
ALTER TABLE ONLY public.households
    ADD CONSTRAINT households_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.imported_products
    ADD CONSTRAINT imported_products_pkey PRIMARY KEY (barcode);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.media
    ADD CONSTRAINT media_pkey PRIMARY KEY (household_id, id);
ALTER TABLE ONLY public.memberships
    ADD CONSTRAINT memberships_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_pkey PRIMARY KEY (id, type, household_id);
ALTER TABLE ONLY public.revocation_jobs
    ADD CONSTRAINT revocation_jobs_pkey PRIMARY KEY (sealed_refresh_token);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.social_flows
    ADD CONSTRAINT social_flows_pkey PRIMARY KEY (state);
ALTER TABLE ONLY public.social_identities
    ADD CONSTRAINT social_identities_pkey PRIMARY KEY (issuer, subject);
ALTER TABLE ONLY public.social_returns
    ADD CONSTRAINT social_returns_pkey PRIMARY KEY (code_digest);
ALTER TABLE ONLY public.sync_commits
    ADD CONSTRAINT sync_commits_pkey PRIMARY KEY (household_id, number);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_key UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX catalogue_entries_barcode_idx ON public.catalogue_entries USING btree (barcode);
CREATE INDEX catalogue_entries_household_id_idx ON public.catalogue_entries USING btree (household_id);
CREATE INDEX catalogue_entries_user_id_idx ON public.catalogue_entries USING btree (user_id);
CREATE INDEX catalogue_entries_words_idx ON public.catalogue_entries USING gin (words);
CREATE INDEX emailed_codes_email_idx ON public.emailed_codes USING btree (email);
CREATE INDEX entitlements_next_check_at_idx ON public.entitlements USING btree (next_check_at);
CREATE INDEX entitlements_user_id_expires_at_idx ON public.entitlements USING btree (user_id) INCLUDE (expires_at);
CREATE INDEX households_owner_id_idx ON public.households USING btree (owner_id);
CREATE INDEX imported_products_words_idx ON public.imported_products USING gin (words);
CREATE INDEX media_uploader_id_idx ON public.media USING btree (uploader_id);
CREATE INDEX memberships_household_id_idx ON public.memberships USING btree (household_id);
CREATE INDEX records_author_id_idx ON public.records USING btree (author_id) WHERE (author_id IS NOT NULL);
CREATE INDEX records_household_id_idx ON public.records USING btree (household_id) WHERE ((type = 'pet'::text) AND (cells IS NULL));
CREATE INDEX records_household_id_version_idx ON public.records USING btree (household_id, version);
CREATE INDEX records_pet_id_idx ON public.records USING btree (pet_id) WHERE (pet_id IS NOT NULL);
CREATE INDEX records_photo_ids_idx ON public.records USING gin (photo_ids) WHERE (photo_ids IS NOT NULL);
CREATE INDEX sessions_user_id_idx ON public.sessions USING btree (user_id);
CREATE INDEX social_identities_user_id_idx ON public.social_identities USING btree (user_id);
ALTER TABLE ONLY public.catalogue_entries
    ADD CONSTRAINT catalogue_entries_household_id_fkey FOREIGN KEY (household_id) REFERENCES public.households(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.catalogue_entries
    ADD CONSTRAINT catalogue_entries_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.entitlements
    ADD CONSTRAINT entitlements_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.households
    ADD CONSTRAINT households_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.media
    ADD CONSTRAINT media_uploader_id_fkey FOREIGN KEY (uploader_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.memberships
    ADD CONSTRAINT memberships_household_id_fkey FOREIGN KEY (household_id) REFERENCES public.households(id);
ALTER TABLE ONLY public.memberships
    ADD CONSTRAINT memberships_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_author_id_fkey FOREIGN KEY (author_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_household_id_fkey FOREIGN KEY (household_id) REFERENCES public.households(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.social_identities
    ADD CONSTRAINT social_identities_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sync_commits
    ADD CONSTRAINT sync_commits_household_id_fkey FOREIGN KEY (household_id) REFERENCES public.households(id) ON DELETE CASCADE;
