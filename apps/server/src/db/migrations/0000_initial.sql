CREATE TYPE "public"."goal" AS ENUM('beginner', 'intermediate', 'advanced');--> statement-breakpoint
CREATE TYPE "public"."locale" AS ENUM('en', 'de', 'fr', 'it', 'es', 'pt', 'nl', 'el', 'sr', 'tr', 'sq', 'ar');--> statement-breakpoint
CREATE TYPE "public"."entitlement_status" AS ENUM('active', 'past_due', 'canceled', 'expired');--> statement-breakpoint
CREATE TYPE "public"."plan" AS ENUM('none', 'monthly', 'yearly');--> statement-breakpoint
CREATE TYPE "public"."course_area" AS ENUM('foundations', 'sql', 'python', 'bigdata', 'business', 'capstone');--> statement-breakpoint
CREATE TYPE "public"."course_level" AS ENUM('beginner', 'intermediate', 'advanced', 'expert');--> statement-breakpoint
CREATE TYPE "public"."lab_language" AS ENUM('sql', 'python');--> statement-breakpoint
CREATE TYPE "public"."question_kind" AS ENUM('single', 'multi');--> statement-breakpoint
CREATE TYPE "public"."lesson_status" AS ENUM('not_started', 'in_progress', 'done');--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"email_proven" boolean DEFAULT true NOT NULL,
	"auth_subject" text,
	"display_name" text,
	"locale" "locale" NOT NULL,
	"goal" "goal",
	"revision" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "profiles_email_unique" UNIQUE("email"),
	CONSTRAINT "profiles_auth_subject_unique" UNIQUE("auth_subject"),
	CONSTRAINT "profiles_name_length" CHECK (char_length("profiles"."display_name") between 1 and 60),
	CONSTRAINT "profiles_anonymous_once_deleted" CHECK (case when "profiles"."deleted_at" is null then "profiles"."email" is not null else num_nonnulls("profiles"."email", "profiles"."auth_subject", "profiles"."display_name") = 0 end)
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"locale" "locale" NOT NULL,
	"tries_left" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "used_nonces" (
	"nonce_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "entitlements" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"plan" "plan" NOT NULL,
	"status" "entitlement_status" NOT NULL,
	"current_period_end" timestamp with time zone,
	"cancel_at_period_end" boolean NOT NULL,
	"customer_ref" text,
	"occurred_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "seen_webhooks" (
	"id" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "courses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"slug" text NOT NULL,
	"order" integer NOT NULL,
	"area" "course_area" NOT NULL,
	"level" "course_level" NOT NULL,
	"is_free" boolean NOT NULL,
	"title" jsonb NOT NULL,
	"summary" jsonb NOT NULL,
	"outcomes" jsonb NOT NULL,
	"exam_question_count" integer NOT NULL,
	"pass_mark" integer NOT NULL,
	"content_version" text NOT NULL,
	"retired" boolean DEFAULT false NOT NULL,
	CONSTRAINT "courses_slug_unique" UNIQUE("slug"),
	CONSTRAINT "courses_order_positive" CHECK ("courses"."order" > 0),
	CONSTRAINT "courses_exam_not_empty" CHECK ("courses"."exam_question_count" > 0),
	CONSTRAINT "courses_pass_mark_range" CHECK ("courses"."pass_mark" between 0 and 100)
);
--> statement-breakpoint
CREATE TABLE "datasets" (
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"name" text NOT NULL,
	"order" integer,
	"description" text NOT NULL,
	"is_free" boolean NOT NULL,
	"tables" jsonb NOT NULL,
	"examples" jsonb NOT NULL,
	CONSTRAINT "datasets_id_version_pk" PRIMARY KEY("id","version")
);
--> statement-breakpoint
CREATE TABLE "lab_steps" (
	"id" uuid PRIMARY KEY NOT NULL,
	"lesson_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"order" integer NOT NULL,
	"language" "lab_language" NOT NULL,
	"prompt" jsonb NOT NULL,
	"starter_code" text NOT NULL,
	"solution" text NOT NULL,
	"solution_hash" text NOT NULL,
	"hints" jsonb NOT NULL,
	"mistakes" jsonb NOT NULL,
	"expected" jsonb NOT NULL,
	"expected_twin" jsonb NOT NULL,
	"chart" jsonb,
	"finding" jsonb,
	CONSTRAINT "lab_steps_lesson_id_number_unique" UNIQUE("lesson_id","number")
);
--> statement-breakpoint
CREATE TABLE "lessons" (
	"id" uuid PRIMARY KEY NOT NULL,
	"course_id" uuid NOT NULL,
	"slug" text NOT NULL,
	"order" integer NOT NULL,
	"title" jsonb NOT NULL,
	"body_md" jsonb NOT NULL,
	"examples" jsonb NOT NULL,
	"dataset_id" uuid NOT NULL,
	"dataset_version" integer NOT NULL,
	"retired" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "parquet_files" (
	"sha256" text PRIMARY KEY NOT NULL,
	"bytes" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "quiz_questions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"course_id" uuid NOT NULL,
	"lesson_id" uuid NOT NULL,
	"is_exam" boolean NOT NULL,
	"order" integer NOT NULL,
	"kind" "question_kind" NOT NULL,
	"prompt" jsonb NOT NULL,
	"options" jsonb NOT NULL,
	"correct" integer[] NOT NULL,
	"explanation" jsonb NOT NULL,
	CONSTRAINT "quiz_questions_key_in_range" CHECK (cardinality("quiz_questions"."correct") > 0 and 0 <= all("quiz_questions"."correct") and jsonb_array_length("quiz_questions"."options") > all("quiz_questions"."correct"))
);
--> statement-breakpoint
CREATE TABLE "certificates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"course_id" uuid NOT NULL,
	"code" text NOT NULL,
	"issued_name" text NOT NULL,
	"issued_at" timestamp with time zone NOT NULL,
	"revoked" boolean DEFAULT false NOT NULL,
	CONSTRAINT "certificates_code_unique" UNIQUE("code"),
	CONSTRAINT "certificates_user_id_course_id_unique" UNIQUE("user_id","course_id"),
	CONSTRAINT "certificates_code_format" CHECK ("certificates"."code" ~ '^[0-9A-HJKMNP-TV-Z]{10}$')
);
--> statement-breakpoint
CREATE TABLE "exam_attempts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"course_id" uuid NOT NULL,
	"questions" jsonb NOT NULL,
	"pass_mark" integer NOT NULL,
	"answers" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	"submitted_at" timestamp with time zone,
	"score" integer,
	"passed" boolean,
	"revisit_lesson_ids" uuid[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "exam_attempts_score_range" CHECK ("exam_attempts"."score" between 0 and 100),
	CONSTRAINT "exam_attempts_scored_whole" CHECK (num_nulls("exam_attempts"."submitted_at", "exam_attempts"."score", "exam_attempts"."passed") in (0, 3))
);
--> statement-breakpoint
CREATE TABLE "activity_log" (
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"id" uuid NOT NULL,
	"value" jsonb NOT NULL,
	CONSTRAINT "activity_log_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "lesson_progress" (
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"lesson_id" uuid NOT NULL,
	"status" "lesson_status" NOT NULL,
	"labs_passed" integer[] NOT NULL,
	"last_code" jsonb NOT NULL,
	"code_updated_at" jsonb NOT NULL,
	"quiz_best" integer NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "lesson_progress_user_id_lesson_id_pk" PRIMARY KEY("user_id","lesson_id"),
	CONSTRAINT "lesson_progress_quiz_range" CHECK ("lesson_progress"."quiz_best" between 0 and 100)
);
--> statement-breakpoint
CREATE TABLE "snippets" (
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"id" uuid NOT NULL,
	"value" jsonb NOT NULL,
	CONSTRAINT "snippets_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"hits" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lab_steps" ADD CONSTRAINT "lab_steps_lesson_id_lessons_id_fk" FOREIGN KEY ("lesson_id") REFERENCES "public"."lessons"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lessons" ADD CONSTRAINT "lessons_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lessons" ADD CONSTRAINT "lessons_dataset_id_dataset_version_datasets_id_version_fk" FOREIGN KEY ("dataset_id","dataset_version") REFERENCES "public"."datasets"("id","version") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quiz_questions" ADD CONSTRAINT "quiz_questions_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quiz_questions" ADD CONSTRAINT "quiz_questions_lesson_id_lessons_id_fk" FOREIGN KEY ("lesson_id") REFERENCES "public"."lessons"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certificates" ADD CONSTRAINT "certificates_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certificates" ADD CONSTRAINT "certificates_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exam_attempts" ADD CONSTRAINT "exam_attempts_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exam_attempts" ADD CONSTRAINT "exam_attempts_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_log" ADD CONSTRAINT "activity_log_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lesson_progress" ADD CONSTRAINT "lesson_progress_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lesson_progress" ADD CONSTRAINT "lesson_progress_lesson_id_lessons_id_fk" FOREIGN KEY ("lesson_id") REFERENCES "public"."lessons"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "snippets" ADD CONSTRAINT "snippets_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "lessons_course_id_index" ON "lessons" USING btree ("course_id");--> statement-breakpoint
CREATE INDEX "quiz_questions_course_id_index" ON "quiz_questions" USING btree ("course_id");--> statement-breakpoint
CREATE INDEX "quiz_questions_lesson_id_index" ON "quiz_questions" USING btree ("lesson_id");--> statement-breakpoint
CREATE INDEX "exam_attempts_user_id_course_id_started_at_index" ON "exam_attempts" USING btree ("user_id","course_id","started_at");--> statement-breakpoint
CREATE UNIQUE INDEX "exam_attempts_one_open_or_passed" ON "exam_attempts" USING btree ("user_id","course_id") WHERE "exam_attempts"."passed" is not false;--> statement-breakpoint
CREATE INDEX "activity_log_user_id_revision_index" ON "activity_log" USING btree ("user_id","revision");