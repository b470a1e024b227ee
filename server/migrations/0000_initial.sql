CREATE TABLE "owners" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"name" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"is_stand_in" boolean DEFAULT false NOT NULL,
	"expires_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "ad_campaigns" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"sponsor" text NOT NULL,
	"state" text DEFAULT 'draft' NOT NULL,
	"is_financial" boolean DEFAULT false NOT NULL,
	"category_ids" text[] DEFAULT '{}' NOT NULL,
	"starts_at" timestamp (3) with time zone,
	"ends_at" timestamp (3) with time zone,
	"priority" integer DEFAULT 1 NOT NULL,
	"weight" integer DEFAULT 1 NOT NULL,
	"daily_cap" integer,
	"total_cap" integer,
	"goal_views" integer,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ad_complaints" (
	"ad_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"count" integer DEFAULT 0 NOT NULL,
	"last_day" date NOT NULL,
	CONSTRAINT "ad_complaints_ad_id_reason_pk" PRIMARY KEY("ad_id","reason")
);
--> statement-breakpoint
CREATE TABLE "ad_images" (
	"id" text PRIMARY KEY NOT NULL,
	"content_type" text NOT NULL,
	"data" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ad_placements" (
	"id" uuid NOT NULL,
	"type" text NOT NULL,
	"day" date NOT NULL,
	"ad_id" uuid NOT NULL,
	"reason" text,
	CONSTRAINT "ad_placements_id_type_pk" PRIMARY KEY("id","type")
);
--> statement-breakpoint
CREATE TABLE "ad_refusals" (
	"day" date NOT NULL,
	"reason" text NOT NULL,
	"count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "ad_refusals_day_reason_pk" PRIMARY KEY("day","reason")
);
--> statement-breakpoint
CREATE TABLE "ad_totals" (
	"day" date NOT NULL,
	"ad_id" uuid NOT NULL,
	"served" integer DEFAULT 0 NOT NULL,
	"viewable" integer DEFAULT 0 NOT NULL,
	"clicks" integer DEFAULT 0 NOT NULL,
	"hides" integer DEFAULT 0 NOT NULL,
	"unhides" integer DEFAULT 0 NOT NULL,
	"reports" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "ad_totals_ad_id_day_pk" PRIMARY KEY("ad_id","day")
);
--> statement-breakpoint
CREATE TABLE "ads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"campaign_id" uuid NOT NULL,
	"state" text DEFAULT 'active' NOT NULL,
	"language" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"button" text NOT NULL,
	"link" text NOT NULL,
	"risk_warning" text,
	"image_id" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alert_edits" (
	"owner_id" uuid NOT NULL,
	"alert_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"edit_id" uuid NOT NULL,
	CONSTRAINT "alert_edits_owner_id_alert_id_edit_id_pk" PRIMARY KEY("owner_id","alert_id","edit_id")
);
--> statement-breakpoint
CREATE TABLE "alert_series" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "alert_series_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"type" text NOT NULL,
	"coin_id" text,
	"currency" text NOT NULL,
	CONSTRAINT "alert_series_key" UNIQUE NULLS NOT DISTINCT("coin_id","type","currency")
);
--> statement-breakpoint
CREATE TABLE "alert_source" (
	"source_id" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"edit_id" uuid NOT NULL,
	"type" text NOT NULL,
	"coin_id" text,
	"currency" text NOT NULL,
	"lower" numeric,
	"upper" numeric,
	"repeat" text NOT NULL,
	"state" text NOT NULL,
	"is_paused_by_limit" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_triggered_at" timestamp (3) with time zone,
	"series_id" integer,
	"side" text,
	"side_as_of" timestamp (3) with time zone,
	"quiet_from" numeric GENERATED ALWAYS AS (case when state <> 'active' then null when side = 'inside' then lower when side = 'above' then upper end) STORED,
	"quiet_to" numeric GENERATED ALWAYS AS (case when state <> 'active' then null when side = 'inside' then upper when side = 'below' then lower when side is null then 0 end) STORED,
	CONSTRAINT "alerts_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "deleted_alerts" (
	"owner_id" uuid NOT NULL,
	"alert_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "deleted_alerts_owner_id_alert_id_pk" PRIMARY KEY("owner_id","alert_id")
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"store" text NOT NULL,
	"id" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"plan" text NOT NULL,
	"is_trial" boolean NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"stands_until" timestamp (3) with time zone NOT NULL,
	"was_standing" boolean DEFAULT false NOT NULL,
	CONSTRAINT "purchases_store_id_pk" PRIMARY KEY("store","id")
);
--> statement-breakpoint
CREATE TABLE "market_closes" (
	"source_id" text NOT NULL,
	"coin_id" text NOT NULL,
	"closed_at" timestamp (3) with time zone NOT NULL,
	"price" double precision NOT NULL,
	"is_daily" boolean NOT NULL,
	CONSTRAINT "market_closes_source_id_coin_id_closed_at_pk" PRIMARY KEY("source_id","coin_id","closed_at")
);
--> statement-breakpoint
CREATE TABLE "market_fetches" (
	"source_id" text NOT NULL,
	"series" text NOT NULL,
	"since" timestamp (3) with time zone NOT NULL,
	"until" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "market_fetches_source_id_series_pk" PRIMARY KEY("source_id","series")
);
--> statement-breakpoint
CREATE TABLE "market_rates" (
	"source_id" text NOT NULL,
	"currency" text NOT NULL,
	"day" date NOT NULL,
	"per_usd" double precision NOT NULL,
	CONSTRAINT "market_rates_source_id_currency_day_pk" PRIMARY KEY("source_id","currency","day")
);
--> statement-breakpoint
CREATE TABLE "market_shares" (
	"name" text PRIMARY KEY NOT NULL,
	"minute" bigint NOT NULL,
	"in_minute" integer NOT NULL,
	"day" integer NOT NULL,
	"in_day" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "market_snapshots" (
	"source_id" text PRIMARY KEY NOT NULL,
	"as_of" timestamp (3) with time zone NOT NULL,
	"content" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "market_events" (
	"subject" text NOT NULL,
	"channel" text NOT NULL,
	"pushed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "articles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"source_id" text NOT NULL,
	"source_name" text NOT NULL,
	"title" text NOT NULL,
	"excerpt" text NOT NULL,
	"url" text NOT NULL,
	"image_url" text,
	"language" text NOT NULL,
	"category_ids" text[] DEFAULT '{}' NOT NULL,
	"coin_ids" text[] DEFAULT '{}' NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	"collected_at" timestamp (3) with time zone NOT NULL,
	"reaction_counts" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"comment_count" integer DEFAULT 0 NOT NULL,
	"important" boolean DEFAULT false NOT NULL,
	"is_sample" boolean DEFAULT false NOT NULL,
	"words" "tsvector" GENERATED ALWAYS AS (strip(to_tsvector(case "language" when 'en' then 'english'::regconfig when 'ru' then 'russian'::regconfig when 'de' then 'german'::regconfig when 'es' then 'spanish'::regconfig when 'ar' then 'arabic'::regconfig end, regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace("title" || ' ' || "excerpt", '[[:punct:]\u00A0-\u00BF\u060C\u061B\u061F\u2000-\u206F]', ' ', 'g'), '[\u064B-\u0652\u0640]', '', 'g'), '[أإآ]', 'ا', 'g'), '(^|\s)(?:[وف]?(?:[بك]?ال|لل))(?=\S\S)', ' ', 'g'), '(?i)([au])cion\M', '\1ción', 'g')))) STORED,
	"is_backlog" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "source_health" (
	"feed_url" text PRIMARY KEY NOT NULL,
	"checked_at" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"origin_rests_until" timestamp (3) with time zone NOT NULL,
	"failures" integer NOT NULL,
	"error" text,
	"succeeded_at" timestamp (3) with time zone,
	"read_at" timestamp (3) with time zone,
	"item_count" integer,
	"etag" text,
	"last_modified" text
);
--> statement-breakpoint
CREATE TABLE "story_keys" (
	"key" text PRIMARY KEY NOT NULL,
	"article_id" uuid NOT NULL,
	"feed_url" text NOT NULL,
	"seen_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"position" bigserial PRIMARY KEY NOT NULL,
	"id" uuid NOT NULL,
	"owner_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"facts" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"registered_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_owner_id_owners_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."owners"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ad_complaints" ADD CONSTRAINT "ad_complaints_ad_id_ads_id_fk" FOREIGN KEY ("ad_id") REFERENCES "public"."ads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ad_totals" ADD CONSTRAINT "ad_totals_ad_id_ads_id_fk" FOREIGN KEY ("ad_id") REFERENCES "public"."ads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ads" ADD CONSTRAINT "ads_campaign_id_ad_campaigns_id_fk" FOREIGN KEY ("campaign_id") REFERENCES "public"."ad_campaigns"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ads" ADD CONSTRAINT "ads_image_id_ad_images_id_fk" FOREIGN KEY ("image_id") REFERENCES "public"."ad_images"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_edits" ADD CONSTRAINT "alert_edits_owner_id_owners_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."owners"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_owner_id_owners_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."owners"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_alerts" ADD CONSTRAINT "deleted_alerts_owner_id_owners_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."owners"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_owner_id_owners_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."owners"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_owner_id_owners_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."owners"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_owner_id_owners_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."owners"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "tokens_owner_id_index" ON "tokens" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "alerts_quiet_from" ON "alerts" USING btree ("series_id","quiet_from") WHERE "alerts"."quiet_from" is not null;--> statement-breakpoint
CREATE INDEX "alerts_quiet_to" ON "alerts" USING btree ("series_id","quiet_to") WHERE "alerts"."quiet_to" is not null;--> statement-breakpoint
CREATE INDEX "purchases_owner_id_index" ON "purchases" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "market_closes_hourly" ON "market_closes" USING btree ("closed_at") WHERE not is_daily;--> statement-breakpoint
CREATE INDEX "articles_newest" ON "articles" USING btree ("published_at","id");--> statement-breakpoint
CREATE INDEX "articles_newest_in_language" ON "articles" USING btree ("language","published_at","id");--> statement-breakpoint
CREATE INDEX "articles_categories" ON "articles" USING gin ("category_ids");--> statement-breakpoint
CREATE INDEX "articles_coins" ON "articles" USING gin ("coin_ids");--> statement-breakpoint
CREATE INDEX "articles_words" ON "articles" USING gin ("words");--> statement-breakpoint
CREATE INDEX "articles_samples" ON "articles" USING btree ("is_sample");--> statement-breakpoint
CREATE INDEX "notifications_owner_id_position_index" ON "notifications" USING btree ("owner_id","position");--> statement-breakpoint
CREATE INDEX "push_tokens_owner_id_index" ON "push_tokens" USING btree ("owner_id");