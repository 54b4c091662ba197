CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea",
	CONSTRAINT "socket_io_attachments_id_unique" UNIQUE("id")
);
--> statement-breakpoint
CREATE TABLE "deleted_account_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"phone" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"used_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "user_blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "user_blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"phone" text NOT NULL,
	"role" text DEFAULT 'consumer' NOT NULL,
	"nickname" text NOT NULL,
	"avatar_key" uuid,
	"city_code" text DEFAULT '310000' NOT NULL,
	"birth_date" date,
	"locale" text DEFAULT 'zh' NOT NULL,
	"aftercare_reminders_enabled" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_phone_unique" UNIQUE("phone"),
	CONSTRAINT "users_role" CHECK ("users"."role" in ('consumer', 'doctor', 'clinic', 'reviewer'))
);
--> statement-breakpoint
CREATE TABLE "articles" (
	"id" uuid PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"title_en" text,
	"summary" text NOT NULL,
	"summary_en" text,
	"body" text NOT NULL,
	"body_en" text,
	"photo_key" uuid,
	"published_at" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "favourites" (
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "favourites_user_id_type_target_id_pk" PRIMARY KEY("user_id","type","target_id"),
	CONSTRAINT "favourites_type" CHECK ("favourites"."type" in ('treatment', 'clinic', 'doctor'))
);
--> statement-breakpoint
CREATE TABLE "clinic_invitations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"clinic_id" uuid NOT NULL,
	"doctor_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "clinic_invitations_clinicId_doctorId_unique" UNIQUE("clinic_id","doctor_id")
);
--> statement-breakpoint
CREATE TABLE "doctor_identity_changes" (
	"doctor_id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"name_en" text,
	"licence_no" text NOT NULL,
	"licence_photo_keys" uuid[] DEFAULT '{}' NOT NULL,
	"state" text DEFAULT 'pending' NOT NULL,
	"rejection_reason" text,
	"submitted_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cities" (
	"code" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"name_en" text NOT NULL,
	"pinyin" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "clinic_doctors" (
	"clinic_id" uuid NOT NULL,
	"doctor_id" uuid NOT NULL,
	"city_code" text,
	CONSTRAINT "clinic_doctors_clinic_id_doctor_id_pk" PRIMARY KEY("clinic_id","doctor_id")
);
--> statement-breakpoint
CREATE TABLE "clinic_operators" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"clinic_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "clinics" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"name_en" text,
	"description" text DEFAULT '' NOT NULL,
	"description_en" text,
	"licence_no" text NOT NULL,
	"licence_photo_keys" uuid[] DEFAULT '{}' NOT NULL,
	"verification" text DEFAULT 'pending' NOT NULL,
	"rejection_reason" text,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	"verified_at" timestamp (3) with time zone,
	"curated" boolean DEFAULT false NOT NULL,
	"rating" double precision DEFAULT 0 NOT NULL,
	"city_code" text NOT NULL,
	"district" text NOT NULL,
	"district_en" text,
	"address" text NOT NULL,
	"address_en" text,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"opening_hours" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"photo_keys" uuid[] DEFAULT '{}' NOT NULL,
	"search_vector" "tsvector" DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "clinics_verification" CHECK ("clinics"."verification" in ('pending', 'verified', 'rejected'))
);
--> statement-breakpoint
CREATE TABLE "doctors" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"name" text NOT NULL,
	"name_en" text,
	"title" text DEFAULT '' NOT NULL,
	"title_en" text,
	"biography" text DEFAULT '' NOT NULL,
	"biography_en" text,
	"practice_start_year" integer,
	"specialties" text[] NOT NULL,
	"photo_key" uuid,
	"licence_no" text NOT NULL,
	"licence_photo_keys" uuid[] DEFAULT '{}' NOT NULL,
	"verification" text DEFAULT 'pending' NOT NULL,
	"rejection_reason" text,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	"verified_at" timestamp (3) with time zone,
	"search_vector" "tsvector" DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "doctors_userId_unique" UNIQUE("user_id"),
	CONSTRAINT "doctors_verification" CHECK ("doctors"."verification" in ('pending', 'verified', 'rejected'))
);
--> statement-breakpoint
CREATE TABLE "listing_price_history" (
	"id" uuid PRIMARY KEY NOT NULL,
	"listing_id" uuid NOT NULL,
	"price_cny" integer NOT NULL,
	"replaced_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"clinic_id" uuid NOT NULL,
	"city_code" text NOT NULL,
	"treatment_id" uuid NOT NULL,
	"doctor_ids" uuid[] NOT NULL,
	"title" text NOT NULL,
	"title_en" text,
	"inclusions" text NOT NULL,
	"inclusions_en" text,
	"duration_minutes" integer NOT NULL,
	"price_cny" integer NOT NULL,
	"deposit_cny" integer NOT NULL,
	"insured" boolean NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"archived_at" timestamp (3) with time zone,
	"search_vector" "tsvector" DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "listings_deposit_within_price" CHECK ("listings"."deposit_cny" between 0 and "listings"."price_cny"),
	CONSTRAINT "listings_archived_inactive" CHECK ("listings"."archived_at" is null or not "listings"."active")
);
--> statement-breakpoint
CREATE TABLE "treatments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"slug" text,
	"category" text NOT NULL,
	"name" text NOT NULL,
	"name_en" text NOT NULL,
	"summary" text NOT NULL,
	"summary_en" text NOT NULL,
	"description" text NOT NULL,
	"description_en" text NOT NULL,
	"risks" text NOT NULL,
	"risks_en" text NOT NULL,
	"aliases" text[] DEFAULT '{}' NOT NULL,
	"anaesthesia" text NOT NULL,
	"recovery_days" integer NOT NULL,
	"photo_key" uuid,
	"search_vector" "tsvector" DEFAULT '' NOT NULL,
	CONSTRAINT "treatments_slug_unique" UNIQUE("slug"),
	CONSTRAINT "treatments_category" CHECK ("treatments"."category" in ('eye', 'nose', 'skin', 'injectable', 'body', 'other'))
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"doctor_id" uuid NOT NULL,
	"channel" text NOT NULL,
	"last_message_at" timestamp (3) with time zone,
	"unanswered_since" timestamp (3) with time zone,
	"patient_read_at" timestamp (3) with time zone NOT NULL,
	"doctor_read_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "design_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"doctor_id" uuid NOT NULL,
	"conversation_id" uuid NOT NULL,
	"goals" text NOT NULL,
	"budget" integer NOT NULL,
	"areas" text[] NOT NULL,
	"face_analysis_id" uuid,
	"state" text DEFAULT 'open' NOT NULL,
	"idempotency_key" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "design_requests_state" CHECK ("design_requests"."state" in ('open', 'answered', 'closed'))
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"conversation_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"client_message_id" text,
	"text" text NOT NULL,
	"photo_key" uuid,
	"treatment_id" uuid,
	"design_request_id" uuid,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"removed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "clinic_diary_totals" (
	"clinic_id" uuid PRIMARY KEY NOT NULL,
	"diary_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "diaries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"author_id" uuid NOT NULL,
	"idempotency_key" text,
	"order_id" uuid,
	"treatment_id" uuid NOT NULL,
	"clinic_id" uuid,
	"doctor_id" uuid,
	"city_code" text,
	"verified" boolean NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"submitted_at" timestamp (3) with time zone,
	"published_at" timestamp (3) with time zone,
	"like_count" integer DEFAULT 0 NOT NULL,
	"comment_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"title" text DEFAULT '' NOT NULL,
	"entry_count" integer DEFAULT 0 NOT NULL,
	"last_day_number" integer DEFAULT 0 NOT NULL,
	"cover_photo_key" uuid,
	"cover_day_number" integer,
	"cover_aspect_ratio" real,
	"before_photo_key" uuid,
	"search_vector" "tsvector" DEFAULT '' NOT NULL,
	CONSTRAINT "diaries_one_per_order" UNIQUE("order_id"),
	CONSTRAINT "diaries_idempotency" UNIQUE("author_id","idempotency_key"),
	CONSTRAINT "diaries_status" CHECK ("diaries"."status" in ('pending', 'published', 'hidden')),
	CONSTRAINT "diaries_verified_by_order" CHECK ("diaries"."verified" = ("diaries"."order_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "diary_comments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"diary_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "diary_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"diary_id" uuid NOT NULL,
	"day_number" integer NOT NULL,
	"title" text DEFAULT '' NOT NULL,
	"text" text NOT NULL,
	"photo_keys" uuid[] DEFAULT '{}' NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"rejection_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "diary_entries_status" CHECK ("diary_entries"."status" in ('pending', 'approved', 'rejected'))
);
--> statement-breakpoint
CREATE TABLE "diary_likes" (
	"diary_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "diary_likes_diary_id_user_id_pk" PRIMARY KEY("diary_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "published_diary_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"diary_id" uuid NOT NULL,
	"treatment_id" uuid NOT NULL,
	"verified" boolean NOT NULL,
	"day_number" integer NOT NULL,
	"title" text DEFAULT '' NOT NULL,
	"text" text NOT NULL,
	"photo_keys" uuid[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "face_analyses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"consent_version" integer NOT NULL,
	"photo_key" uuid NOT NULL,
	"photo_width" integer NOT NULL,
	"photo_height" integer NOT NULL,
	"beauty_type" text NOT NULL,
	"scores" jsonb NOT NULL,
	"suggestions" text[] DEFAULT '{}' NOT NULL,
	"contours" jsonb NOT NULL,
	"is_sample" boolean NOT NULL,
	"saved" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "face_analyses_photoKey_unique" UNIQUE("photo_key")
);
--> statement-breakpoint
CREATE TABLE "face_analysis_shares" (
	"analysis_id" uuid NOT NULL,
	"doctor_id" uuid NOT NULL,
	CONSTRAINT "face_analysis_shares_analysis_id_doctor_id_pk" PRIMARY KEY("analysis_id","doctor_id")
);
--> statement-breakpoint
CREATE TABLE "face_consents" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"granted_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"key" uuid PRIMARY KEY NOT NULL,
	"uploader_id" uuid,
	"file_name" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"owner_type" text,
	"owner_id" uuid,
	"is_public" boolean DEFAULT false NOT NULL,
	"is_reviewer_readable" boolean DEFAULT false NOT NULL,
	"reader_ids" uuid[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"reporter_id" uuid NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"target_author_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"state" text DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reports_state" CHECK ("reports"."state" in ('open', 'removed', 'dismissed'))
);
--> statement-breakpoint
CREATE TABLE "review_decisions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"reviewer_id" uuid NOT NULL,
	"subject_type" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"action" text NOT NULL,
	"amount" integer,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"parameters" jsonb NOT NULL,
	"link_type" text,
	"link_id" uuid,
	"deduplication_key" text,
	"read_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "notifications_deduplicationKey_unique" UNIQUE("deduplication_key")
);
--> statement-breakpoint
CREATE TABLE "clinic_feedback_totals" (
	"clinic_id" uuid PRIMARY KEY NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"rating_sum" integer DEFAULT 0 NOT NULL,
	"price_sample_count" integer DEFAULT 0 NOT NULL,
	"price_match_count" integer DEFAULT 0 NOT NULL,
	"doctor_sample_count" integer DEFAULT 0 NOT NULL,
	"doctor_match_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "order_feedback" (
	"order_id" uuid PRIMARY KEY NOT NULL,
	"clinic_id" uuid NOT NULL,
	"treatment_id" uuid NOT NULL,
	"city_code" text NOT NULL,
	"rating" integer NOT NULL,
	"final_price" integer,
	"doctor_matched" boolean,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "order_feedback_rating" CHECK ("order_feedback"."rating" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "treatment_popularity" (
	"city_code" text NOT NULL,
	"treatment_id" uuid NOT NULL,
	"order_count" integer NOT NULL,
	CONSTRAINT "treatment_popularity_city_code_treatment_id_pk" PRIMARY KEY("city_code","treatment_id")
);
--> statement-breakpoint
CREATE TABLE "claims" (
	"id" uuid PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"type" text NOT NULL,
	"state" text NOT NULL,
	"reason" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"photos" uuid[] DEFAULT '{}' NOT NULL,
	"requested_amount" integer NOT NULL,
	"amount" integer,
	"decision_reason" text,
	"reviewing_at" timestamp (3) with time zone,
	"decided_at" timestamp (3) with time zone,
	"paid_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "claims_state" CHECK ("claims"."state" in ('submitted', 'reviewing', 'approved', 'rejected', 'paid'))
);
--> statement-breakpoint
CREATE TABLE "insurance_policies" (
	"id" uuid PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"policy_no" text NOT NULL,
	"state" text DEFAULT 'active' NOT NULL,
	CONSTRAINT "insurance_policies_orderId_unique" UNIQUE("order_id"),
	CONSTRAINT "insurance_policies_policyNo_unique" UNIQUE("policy_no")
);
--> statement-breakpoint
CREATE TABLE "order_events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"type" text NOT NULL,
	"from_state" text,
	"to_state" text NOT NULL,
	"booking_at" timestamp (3) with time zone,
	"reason" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"idempotency_key" text,
	"listing_id" uuid NOT NULL,
	"clinic_id" uuid NOT NULL,
	"treatment_id" uuid NOT NULL,
	"doctor_id" uuid,
	"city_code" text NOT NULL,
	"title" text NOT NULL,
	"title_en" text,
	"inclusions" text NOT NULL,
	"inclusions_en" text,
	"duration_minutes" integer NOT NULL,
	"insured" boolean NOT NULL,
	"payment_option" text NOT NULL,
	"amount" integer NOT NULL,
	"deposit" integer NOT NULL,
	"paid" integer DEFAULT 0 NOT NULL,
	"refunded" integer DEFAULT 0 NOT NULL,
	"compensated" integer DEFAULT 0 NOT NULL,
	"state" text DEFAULT 'pending_payment' NOT NULL,
	"booking_at" timestamp (3) with time zone,
	"booking_status" text,
	"is_reminder_due" boolean DEFAULT false NOT NULL,
	"redeem_code" text,
	"payment_ref" text,
	"paid_at" timestamp (3) with time zone,
	"redeemed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "orders_redeemCode_unique" UNIQUE("redeem_code"),
	CONSTRAINT "orders_idempotency" UNIQUE("user_id","idempotency_key"),
	CONSTRAINT "orders_state" CHECK ("orders"."state" in ('pending_payment', 'paid', 'booked', 'redeemed', 'refund_requested', 'refunded', 'cancelled')),
	CONSTRAINT "orders_paid_within_amount" CHECK ("orders"."paid" between 0 and "orders"."amount"),
	CONSTRAINT "orders_returned_within_paid" CHECK ("orders"."refunded" >= 0 and "orders"."compensated" >= 0 and "orders"."refunded" + "orders"."compensated" <= "orders"."paid")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"amount" integer NOT NULL,
	"state" text DEFAULT 'pending' NOT NULL,
	"reference" text,
	"payment_url" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "transfers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"claim_id" uuid,
	"type" text NOT NULL,
	"amount" integer NOT NULL,
	"payment_reference" text NOT NULL,
	"state" text DEFAULT 'pending' NOT NULL,
	"reference" text,
	"retry_count" integer DEFAULT 0 NOT NULL,
	"completed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "transfers_claimId_unique" UNIQUE("claim_id"),
	CONSTRAINT "transfers_amount_positive" CHECK ("transfers"."amount" > 0)
);
--> statement-breakpoint
CREATE TABLE "search_history" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"query" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "search_history_query" UNIQUE("user_id","query")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_blocks" ADD CONSTRAINT "user_blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_blocks" ADD CONSTRAINT "user_blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clinic_invitations" ADD CONSTRAINT "clinic_invitations_clinic_id_clinics_id_fk" FOREIGN KEY ("clinic_id") REFERENCES "public"."clinics"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clinic_invitations" ADD CONSTRAINT "clinic_invitations_doctor_id_doctors_id_fk" FOREIGN KEY ("doctor_id") REFERENCES "public"."doctors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "doctor_identity_changes" ADD CONSTRAINT "doctor_identity_changes_doctor_id_doctors_id_fk" FOREIGN KEY ("doctor_id") REFERENCES "public"."doctors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clinic_doctors" ADD CONSTRAINT "clinic_doctors_clinic_id_clinics_id_fk" FOREIGN KEY ("clinic_id") REFERENCES "public"."clinics"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clinic_doctors" ADD CONSTRAINT "clinic_doctors_doctor_id_doctors_id_fk" FOREIGN KEY ("doctor_id") REFERENCES "public"."doctors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clinic_operators" ADD CONSTRAINT "clinic_operators_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clinic_operators" ADD CONSTRAINT "clinic_operators_clinic_id_clinics_id_fk" FOREIGN KEY ("clinic_id") REFERENCES "public"."clinics"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clinics" ADD CONSTRAINT "clinics_city_code_cities_code_fk" FOREIGN KEY ("city_code") REFERENCES "public"."cities"("code") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "doctors" ADD CONSTRAINT "doctors_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listing_price_history" ADD CONSTRAINT "listing_price_history_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_clinic_id_clinics_id_fk" FOREIGN KEY ("clinic_id") REFERENCES "public"."clinics"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_treatment_id_treatments_id_fk" FOREIGN KEY ("treatment_id") REFERENCES "public"."treatments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_doctor_id_doctors_id_fk" FOREIGN KEY ("doctor_id") REFERENCES "public"."doctors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "design_requests" ADD CONSTRAINT "design_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "design_requests" ADD CONSTRAINT "design_requests_doctor_id_doctors_id_fk" FOREIGN KEY ("doctor_id") REFERENCES "public"."doctors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "design_requests" ADD CONSTRAINT "design_requests_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "design_requests" ADD CONSTRAINT "design_requests_face_analysis_id_face_analyses_id_fk" FOREIGN KEY ("face_analysis_id") REFERENCES "public"."face_analyses"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_treatment_id_treatments_id_fk" FOREIGN KEY ("treatment_id") REFERENCES "public"."treatments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_design_request_id_design_requests_id_fk" FOREIGN KEY ("design_request_id") REFERENCES "public"."design_requests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clinic_diary_totals" ADD CONSTRAINT "clinic_diary_totals_clinic_id_clinics_id_fk" FOREIGN KEY ("clinic_id") REFERENCES "public"."clinics"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diaries" ADD CONSTRAINT "diaries_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diaries" ADD CONSTRAINT "diaries_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diaries" ADD CONSTRAINT "diaries_treatment_id_treatments_id_fk" FOREIGN KEY ("treatment_id") REFERENCES "public"."treatments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diaries" ADD CONSTRAINT "diaries_clinic_id_clinics_id_fk" FOREIGN KEY ("clinic_id") REFERENCES "public"."clinics"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diaries" ADD CONSTRAINT "diaries_doctor_id_doctors_id_fk" FOREIGN KEY ("doctor_id") REFERENCES "public"."doctors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diary_comments" ADD CONSTRAINT "diary_comments_diary_id_diaries_id_fk" FOREIGN KEY ("diary_id") REFERENCES "public"."diaries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diary_comments" ADD CONSTRAINT "diary_comments_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diary_entries" ADD CONSTRAINT "diary_entries_diary_id_diaries_id_fk" FOREIGN KEY ("diary_id") REFERENCES "public"."diaries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diary_likes" ADD CONSTRAINT "diary_likes_diary_id_diaries_id_fk" FOREIGN KEY ("diary_id") REFERENCES "public"."diaries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diary_likes" ADD CONSTRAINT "diary_likes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "published_diary_entries" ADD CONSTRAINT "published_diary_entries_id_diary_entries_id_fk" FOREIGN KEY ("id") REFERENCES "public"."diary_entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "published_diary_entries" ADD CONSTRAINT "published_diary_entries_diary_id_diaries_id_fk" FOREIGN KEY ("diary_id") REFERENCES "public"."diaries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "face_analyses" ADD CONSTRAINT "face_analyses_user_id_face_consents_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."face_consents"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "face_analysis_shares" ADD CONSTRAINT "face_analysis_shares_analysis_id_face_analyses_id_fk" FOREIGN KEY ("analysis_id") REFERENCES "public"."face_analyses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "face_analysis_shares" ADD CONSTRAINT "face_analysis_shares_doctor_id_doctors_id_fk" FOREIGN KEY ("doctor_id") REFERENCES "public"."doctors"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "face_consents" ADD CONSTRAINT "face_consents_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_target_author_id_users_id_fk" FOREIGN KEY ("target_author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clinic_feedback_totals" ADD CONSTRAINT "clinic_feedback_totals_clinic_id_clinics_id_fk" FOREIGN KEY ("clinic_id") REFERENCES "public"."clinics"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_feedback" ADD CONSTRAINT "order_feedback_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_feedback" ADD CONSTRAINT "order_feedback_clinic_id_clinics_id_fk" FOREIGN KEY ("clinic_id") REFERENCES "public"."clinics"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_feedback" ADD CONSTRAINT "order_feedback_treatment_id_treatments_id_fk" FOREIGN KEY ("treatment_id") REFERENCES "public"."treatments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "treatment_popularity" ADD CONSTRAINT "treatment_popularity_treatment_id_treatments_id_fk" FOREIGN KEY ("treatment_id") REFERENCES "public"."treatments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "insurance_policies" ADD CONSTRAINT "insurance_policies_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_events" ADD CONSTRAINT "order_events_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_clinic_id_clinics_id_fk" FOREIGN KEY ("clinic_id") REFERENCES "public"."clinics"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_treatment_id_treatments_id_fk" FOREIGN KEY ("treatment_id") REFERENCES "public"."treatments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_doctor_id_doctors_id_fk" FOREIGN KEY ("doctor_id") REFERENCES "public"."doctors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_claim_id_claims_id_fk" FOREIGN KEY ("claim_id") REFERENCES "public"."claims"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_history" ADD CONSTRAINT "search_history_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sign_in_codes_phone_created_at_index" ON "sign_in_codes" USING btree ("phone","created_at");--> statement-breakpoint
CREATE INDEX "user_blocks_blocked_id_index" ON "user_blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "articles_published_at_id_index" ON "articles" USING btree ("published_at","id");--> statement-breakpoint
CREATE INDEX "favourites_user_id_type_created_at_target_id_index" ON "favourites" USING btree ("user_id","type","created_at","target_id");--> statement-breakpoint
CREATE INDEX "clinic_invitations_doctor_id_index" ON "clinic_invitations" USING btree ("doctor_id");--> statement-breakpoint
CREATE INDEX "clinic_doctors_doctor_id_index" ON "clinic_doctors" USING btree ("doctor_id");--> statement-breakpoint
CREATE INDEX "clinic_doctors_city_code_doctor_id_index" ON "clinic_doctors" USING btree ("city_code","doctor_id");--> statement-breakpoint
CREATE INDEX "clinic_operators_clinic_id_index" ON "clinic_operators" USING btree ("clinic_id");--> statement-breakpoint
CREATE INDEX "clinics_licence_no_index" ON "clinics" USING btree ("licence_no");--> statement-breakpoint
CREATE INDEX "clinics_pending" ON "clinics" USING btree ("submitted_at","id") WHERE "clinics"."verification" = 'pending';--> statement-breakpoint
CREATE INDEX "clinics_locations" ON "clinics" USING btree ("city_code","id","curated","lat","lng") WHERE "clinics"."verification" = 'verified';--> statement-breakpoint
CREATE UNIQUE INDEX "clinics_verified_licence" ON "clinics" USING btree ("licence_no") WHERE "clinics"."verification" = 'verified';--> statement-breakpoint
CREATE INDEX "clinics_city_code_rating_id_index" ON "clinics" USING btree ("city_code","rating","id");--> statement-breakpoint
CREATE INDEX "clinics_rating_id_index" ON "clinics" USING btree ("rating","id");--> statement-breakpoint
CREATE INDEX "clinics_search_vector_index" ON "clinics" USING gin ("search_vector");--> statement-breakpoint
CREATE INDEX "doctors_licence_no_index" ON "doctors" USING btree ("licence_no");--> statement-breakpoint
CREATE INDEX "doctors_pending" ON "doctors" USING btree ("submitted_at","id") WHERE "doctors"."verification" = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "doctors_verified_licence" ON "doctors" USING btree ("licence_no") WHERE "doctors"."verification" = 'verified';--> statement-breakpoint
CREATE INDEX "doctors_search_vector_index" ON "doctors" USING gin ("search_vector");--> statement-breakpoint
CREATE INDEX "listing_price_history_listing_id_replaced_at_index" ON "listing_price_history" USING btree ("listing_id","replaced_at");--> statement-breakpoint
CREATE INDEX "listings_clinic_id_price_cny_id_index" ON "listings" USING btree ("clinic_id","price_cny","id");--> statement-breakpoint
CREATE INDEX "listings_by_price" ON "listings" USING btree ("price_cny","id") WHERE "listings"."active";--> statement-breakpoint
CREATE INDEX "listings_by_city" ON "listings" USING btree ("city_code","price_cny","id") WHERE "listings"."active";--> statement-breakpoint
CREATE INDEX "listings_by_treatment" ON "listings" USING btree ("treatment_id","price_cny","id") WHERE "listings"."active";--> statement-breakpoint
CREATE INDEX "listings_city_search" ON "listings" USING btree ("city_code","id") WHERE "listings"."active";--> statement-breakpoint
CREATE INDEX "listings_offers" ON "listings" USING btree ("treatment_id","city_code","price_cny","id") WHERE "listings"."active";--> statement-breakpoint
CREATE INDEX "listings_doctor_ids_index" ON "listings" USING gin ("doctor_ids");--> statement-breakpoint
CREATE INDEX "listings_search" ON "listings" USING gin (("search_vector" || array_to_tsvector(array[('#' || coalesce(("treatment_id")::text, 'none')), ('#' || coalesce(("city_code")::text, 'none')), ('#' || coalesce((floor(log("price_cny" + 1) * 4)::integer)::text, 'none'))])));--> statement-breakpoint
CREATE UNIQUE INDEX "conversations_user_id_doctor_id_index" ON "conversations" USING btree ("user_id","doctor_id");--> statement-breakpoint
CREATE INDEX "conversations_doctor_id_last_message_at_id_index" ON "conversations" USING btree ("doctor_id","last_message_at","id");--> statement-breakpoint
CREATE INDEX "conversations_unanswered" ON "conversations" USING btree ("doctor_id","unanswered_since","id") WHERE "conversations"."unanswered_since" is not null;--> statement-breakpoint
CREATE INDEX "conversations_unread_by_doctor" ON "conversations" USING btree ("doctor_id") WHERE "conversations"."last_message_at" > "conversations"."doctor_read_at";--> statement-breakpoint
CREATE UNIQUE INDEX "design_requests_user_id_idempotency_key_index" ON "design_requests" USING btree ("user_id","idempotency_key");--> statement-breakpoint
CREATE INDEX "design_requests_doctor_id_state_created_at_id_index" ON "design_requests" USING btree ("doctor_id","state","created_at","id");--> statement-breakpoint
CREATE INDEX "design_requests_conversation_id_index" ON "design_requests" USING btree ("conversation_id");--> statement-breakpoint
CREATE INDEX "design_requests_face_analysis_id_index" ON "design_requests" USING btree ("face_analysis_id");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_conversation_id_sent_at_index" ON "messages" USING btree ("conversation_id","sent_at");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_client_message_id" ON "messages" USING btree ("sender_id","conversation_id","client_message_id");--> statement-breakpoint
CREATE INDEX "messages_design_request" ON "messages" USING btree ("design_request_id") WHERE "messages"."design_request_id" is not null;--> statement-breakpoint
CREATE INDEX "diaries_feed" ON "diaries" USING btree ("published_at","id") WHERE "diaries"."status" = 'published';--> statement-breakpoint
CREATE INDEX "diaries_treatment_feed" ON "diaries" USING btree ("treatment_id","published_at","id") WHERE "diaries"."status" = 'published';--> statement-breakpoint
CREATE INDEX "diaries_clinic_feed" ON "diaries" USING btree ("clinic_id","published_at","id") WHERE "diaries"."status" = 'published';--> statement-breakpoint
CREATE INDEX "diaries_doctor_feed" ON "diaries" USING btree ("doctor_id","published_at","id") WHERE "diaries"."status" = 'published';--> statement-breakpoint
CREATE INDEX "diaries_city_feed" ON "diaries" USING btree ("city_code","published_at","id") WHERE "diaries"."status" = 'published';--> statement-breakpoint
CREATE INDEX "diaries_verified_last_day" ON "diaries" USING btree ("treatment_id","last_day_number") WHERE "diaries"."status" = 'published' and "diaries"."verified";--> statement-breakpoint
CREATE INDEX "diaries_queue" ON "diaries" USING btree ("submitted_at","id") WHERE "diaries"."submitted_at" is not null;--> statement-breakpoint
CREATE INDEX "diaries_search" ON "diaries" USING gin (("search_vector" || array_to_tsvector(array[('#' || coalesce(("treatment_id")::text, 'none')), ('#' || coalesce(("city_code")::text, 'none'))])));--> statement-breakpoint
CREATE INDEX "diary_comments_diary_id_created_at_id_index" ON "diary_comments" USING btree ("diary_id","created_at","id");--> statement-breakpoint
CREATE INDEX "diary_comments_author_id_index" ON "diary_comments" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "diary_entries_diary_id_index" ON "diary_entries" USING btree ("diary_id");--> statement-breakpoint
CREATE INDEX "diary_likes_user_id_index" ON "diary_likes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "published_diary_entries_diary_id_index" ON "published_diary_entries" USING btree ("diary_id");--> statement-breakpoint
CREATE INDEX "published_diary_entries_recovery" ON "published_diary_entries" USING btree ("treatment_id","day_number","id") WHERE "published_diary_entries"."verified";--> statement-breakpoint
CREATE INDEX "face_analyses_user_id_created_at_id_index" ON "face_analyses" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "face_analyses_unsaved" ON "face_analyses" USING btree ("created_at") WHERE not "face_analyses"."saved";--> statement-breakpoint
CREATE INDEX "photos_owner_id_index" ON "photos" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "photos_uploader_id_index" ON "photos" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "photos_unattached" ON "photos" USING btree ("created_at") WHERE "photos"."owner_id" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "reports_one_open_per_reporter" ON "reports" USING btree ("target_id","target_type","reporter_id") WHERE "reports"."state" = 'open';--> statement-breakpoint
CREATE INDEX "reports_queue" ON "reports" USING btree ("created_at","id") WHERE "reports"."state" = 'open';--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_target_author_id_index" ON "reports" USING btree ("target_author_id");--> statement-breakpoint
CREATE INDEX "review_decisions_created_at_id_index" ON "review_decisions" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "review_decisions_subject_type_created_at_id_index" ON "review_decisions" USING btree ("subject_type","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_user_id_created_at_id_index" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("user_id") WHERE "notifications"."read_at" is null;--> statement-breakpoint
CREATE INDEX "order_feedback_clinic_id_index" ON "order_feedback" USING btree ("clinic_id");--> statement-breakpoint
CREATE INDEX "order_feedback_city_prices" ON "order_feedback" USING btree ("treatment_id","city_code","order_id") WHERE "order_feedback"."final_price" is not null;--> statement-breakpoint
CREATE INDEX "order_feedback_national_prices" ON "order_feedback" USING btree ("treatment_id","order_id") WHERE "order_feedback"."final_price" is not null;--> statement-breakpoint
CREATE INDEX "claims_order_id_index" ON "claims" USING btree ("order_id");--> statement-breakpoint
CREATE UNIQUE INDEX "claims_one_open_per_order" ON "claims" USING btree ("order_id") WHERE "claims"."state" in ('submitted', 'reviewing');--> statement-breakpoint
CREATE INDEX "claims_queue" ON "claims" USING btree ("created_at","id") WHERE "claims"."state" in ('submitted', 'reviewing');--> statement-breakpoint
CREATE INDEX "order_events_order_id_index" ON "order_events" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "orders_user_id_created_at_id_index" ON "orders" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_clinic_bookings" ON "orders" USING btree ("clinic_id","booking_at") WHERE "orders"."booking_at" is not null;--> statement-breakpoint
CREATE INDEX "orders_doctor_bookings" ON "orders" USING btree ("doctor_id","booking_at") WHERE "orders"."booking_at" is not null;--> statement-breakpoint
CREATE INDEX "orders_clinic_payments" ON "orders" USING btree ("clinic_id","paid_at","id") WHERE "orders"."paid_at" is not null;--> statement-breakpoint
CREATE INDEX "orders_clinic_redemptions" ON "orders" USING btree ("clinic_id","redeemed_at") WHERE "orders"."redeemed_at" is not null;--> statement-breakpoint
CREATE INDEX "orders_clinic_requested_bookings" ON "orders" USING btree ("clinic_id","booking_at","id") WHERE "orders"."state" = 'booked' and "orders"."booking_status" = 'requested';--> statement-breakpoint
CREATE INDEX "orders_clinic_open" ON "orders" USING btree ("clinic_id") WHERE "orders"."state" in ('pending_payment', 'paid', 'booked', 'refund_requested');--> statement-breakpoint
CREATE INDEX "orders_doctor_open" ON "orders" USING btree ("doctor_id") WHERE "orders"."state" in ('pending_payment', 'paid', 'booked', 'refund_requested');--> statement-breakpoint
CREATE INDEX "orders_redemptions" ON "orders" USING btree ("redeemed_at") WHERE "orders"."redeemed_at" is not null;--> statement-breakpoint
CREATE INDEX "orders_unanswered_bookings" ON "orders" USING btree ("booking_at") WHERE "orders"."booking_status" = 'requested' and "orders"."redeemed_at" is null;--> statement-breakpoint
CREATE INDEX "orders_due_reminders" ON "orders" USING btree ("booking_at") WHERE "orders"."is_reminder_due" and "orders"."state" = 'booked';--> statement-breakpoint
CREATE INDEX "orders_unpaid" ON "orders" USING btree ("created_at") WHERE "orders"."state" = 'pending_payment';--> statement-breakpoint
CREATE INDEX "payments_order_id_index" ON "payments" USING btree ("order_id");--> statement-breakpoint
CREATE UNIQUE INDEX "payments_one_pending_per_order" ON "payments" USING btree ("order_id") WHERE "payments"."state" = 'pending';--> statement-breakpoint
CREATE INDEX "transfers_order_id_index" ON "transfers" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "transfers_unsettled" ON "transfers" USING btree ("state","created_at") WHERE "transfers"."state" <> 'succeeded';