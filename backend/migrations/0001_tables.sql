CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"member_id" uuid,
	"code_verified_at" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"failure_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "attempt_answers" (
	"institute_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"attempt_id" uuid NOT NULL,
	"question_id" uuid NOT NULL,
	"sequence_number" bigint NOT NULL,
	"answer" jsonb,
	CONSTRAINT "attempt_answers_attempt_id_question_id_pk" PRIMARY KEY("attempt_id","question_id")
);
--> statement-breakpoint
CREATE TABLE "attempt_events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"institute_id" uuid NOT NULL,
	"exam_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"attempt_id" uuid,
	"kind" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"actor_id" uuid,
	"duration_sec" integer,
	"change_count" integer,
	"local_submitted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"institute_id" uuid NOT NULL,
	"exam_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"mode" text NOT NULL,
	"attempt_number" integer NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"question_set_id" uuid NOT NULL,
	"question_count" integer NOT NULL,
	"total_marks" numeric(9, 2) NOT NULL,
	"negative_mark_percent" numeric(9, 2) NOT NULL,
	"allow_pause" boolean NOT NULL,
	"allow_bookmark" boolean NOT NULL,
	"is_proctored" boolean NOT NULL,
	"shuffle_seed" uuid DEFAULT gen_random_uuid() NOT NULL,
	"shuffle_questions" boolean NOT NULL,
	"shuffle_options" boolean NOT NULL,
	"state" text NOT NULL,
	"deadline_at" timestamp (3) with time zone,
	"resumes_at" timestamp (3) with time zone,
	"finalized_at" timestamp (3) with time zone,
	"allotted_ms" bigint NOT NULL,
	"timer_version" integer NOT NULL,
	"session_id" uuid NOT NULL,
	"device_epoch" integer DEFAULT 1 NOT NULL,
	"last_seen_at" timestamp (3) with time zone NOT NULL,
	"previous_seen_at" timestamp (3) with time zone NOT NULL,
	"last_sequence_number" bigint DEFAULT 0 NOT NULL,
	"progress_sequence_number" bigint DEFAULT -1 NOT NULL,
	"current_question_index" integer DEFAULT 0 NOT NULL,
	"question_times_sec" json DEFAULT '[]'::json NOT NULL,
	"bookmarks" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"score" numeric(9, 2),
	"topic_scores" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"late_change_count" integer DEFAULT 0 NOT NULL,
	"is_release_notified" boolean DEFAULT false NOT NULL,
	CONSTRAINT "attempts_institute_id_id_unique" UNIQUE("institute_id","id"),
	CONSTRAINT "attempts_member_id_id_unique" UNIQUE("member_id","institute_id","id"),
	CONSTRAINT "attempts_number_unique" UNIQUE("exam_id","member_id","mode","attempt_number")
);
--> statement-breakpoint
CREATE TABLE "exam_grants" (
	"id" uuid NOT NULL,
	"institute_id" uuid NOT NULL,
	"exam_id" uuid NOT NULL,
	"attempt_count" integer NOT NULL,
	CONSTRAINT "exam_grants_exam_id_id_pk" PRIMARY KEY("exam_id","id")
);
--> statement-breakpoint
CREATE TABLE "late_changes" (
	"institute_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"attempt_id" uuid NOT NULL,
	"question_id" uuid NOT NULL,
	"sequence_number" bigint NOT NULL,
	"answer" jsonb,
	"received_at" timestamp (3) with time zone NOT NULL,
	"was_key_released" boolean NOT NULL,
	"accepted_at" timestamp (3) with time zone,
	CONSTRAINT "late_changes_attempt_id_question_id_pk" PRIMARY KEY("attempt_id","question_id")
);
--> statement-breakpoint
CREATE TABLE "question_sets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"institute_id" uuid NOT NULL,
	"exam_id" uuid NOT NULL,
	"version_ids" uuid[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "content_images" (
	"institute_id" uuid NOT NULL,
	"id" text NOT NULL,
	"stored_hash" text NOT NULL,
	"storage_key" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	CONSTRAINT "content_images_institute_id_id_pk" PRIMARY KEY("institute_id","id")
);
--> statement-breakpoint
CREATE TABLE "exam_assignments" (
	"institute_id" uuid NOT NULL,
	"exam_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"extra_time_min" integer DEFAULT 0 NOT NULL,
	"extra_attempt_count" integer DEFAULT 0 NOT NULL,
	"is_proctoring_waived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "exam_assignments_exam_id_member_id_pk" PRIMARY KEY("exam_id","member_id"),
	CONSTRAINT "exam_assignments_institute_unique" UNIQUE("exam_id","member_id","institute_id")
);
--> statement-breakpoint
CREATE TABLE "exam_candidates" (
	"institute_id" uuid NOT NULL,
	"exam_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	CONSTRAINT "exam_candidates_exam_id_member_id_pk" PRIMARY KEY("exam_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "exam_groups" (
	"institute_id" uuid NOT NULL,
	"exam_id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	CONSTRAINT "exam_groups_exam_id_group_id_pk" PRIMARY KEY("exam_id","group_id")
);
--> statement-breakpoint
CREATE TABLE "exam_questions" (
	"institute_id" uuid NOT NULL,
	"exam_id" uuid NOT NULL,
	"question_id" uuid NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "exam_questions_exam_id_question_id_pk" PRIMARY KEY("exam_id","question_id")
);
--> statement-breakpoint
CREATE TABLE "exams" (
	"id" uuid PRIMARY KEY NOT NULL,
	"institute_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"published_at" timestamp (3) with time zone,
	"opens_at" timestamp (3) with time zone NOT NULL,
	"closes_at" timestamp (3) with time zone NOT NULL,
	"duration_min" integer NOT NULL,
	"allow_pause" boolean NOT NULL,
	"allow_bookmark" boolean NOT NULL,
	"proctored" boolean NOT NULL,
	"answer_release" text,
	"learn_mode_availability" text,
	"max_attempts" integer NOT NULL,
	"shuffle_questions" boolean NOT NULL,
	"shuffle_options" boolean NOT NULL,
	"pass_percent" numeric(9, 2),
	"negative_mark_percent" numeric(9, 2) NOT NULL,
	"paper_total_marks" numeric(9, 2),
	"paper_page_count" integer DEFAULT 0 NOT NULL,
	"updated_by" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "exams_institute_id_id_unique" UNIQUE("institute_id","id")
);
--> statement-breakpoint
CREATE TABLE "group_members" (
	"institute_id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	CONSTRAINT "group_members_group_id_member_id_pk" PRIMARY KEY("group_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "groups" (
	"id" uuid PRIMARY KEY NOT NULL,
	"institute_id" uuid NOT NULL,
	"name" text NOT NULL,
	CONSTRAINT "groups_institute_id_id_unique" UNIQUE("institute_id","id")
);
--> statement-breakpoint
CREATE TABLE "question_import_items" (
	"institute_id" uuid NOT NULL,
	"import_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"line" integer NOT NULL,
	"excerpt" text NOT NULL,
	"status" text NOT NULL,
	"question" jsonb,
	"reason" jsonb,
	"warnings" jsonb NOT NULL,
	CONSTRAINT "question_import_items_import_id_position_pk" PRIMARY KEY("import_id","position")
);
--> statement-breakpoint
CREATE TABLE "question_imports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"institute_id" uuid NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"mapping_problem" text,
	"result" jsonb,
	CONSTRAINT "question_imports_institute_id_id_unique" UNIQUE("institute_id","id")
);
--> statement-breakpoint
CREATE TABLE "institutes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"logo_key" text,
	"proctoring_retention_days" integer DEFAULT 90 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lesson_imports" (
	"institute_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"lesson_id" uuid NOT NULL,
	"imported_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "lesson_imports_member_id_lesson_id_pk" PRIMARY KEY("member_id","lesson_id")
);
--> statement-breakpoint
CREATE TABLE "lessons" (
	"id" uuid PRIMARY KEY NOT NULL,
	"institute_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"title" text NOT NULL,
	"topic_id" uuid NOT NULL,
	"sections" jsonb NOT NULL,
	"assets" jsonb NOT NULL,
	"section_count" integer NOT NULL,
	"reading_time_min" integer NOT NULL,
	"search_text" text NOT NULL,
	"updated_by" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "lessons_institute_id_id_unique" UNIQUE("institute_id","id")
);
--> statement-breakpoint
CREATE TABLE "meeting_participants" (
	"institute_id" uuid NOT NULL,
	"meeting_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "meeting_participants_meeting_id_member_id_pk" PRIMARY KEY("meeting_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "meetings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"institute_id" uuid NOT NULL,
	"room_name" text NOT NULL,
	"title" text,
	"meeting_url" text,
	"started_by" uuid NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone,
	CONSTRAINT "meetings_institute_id_id_unique" UNIQUE("institute_id","id")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institute_id" uuid NOT NULL,
	"user_id" uuid,
	"email" text NOT NULL,
	"role" text NOT NULL,
	"display_name" text NOT NULL,
	"roll_number" text,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "members_institute_id_id_unique" UNIQUE("institute_id","id"),
	CONSTRAINT "members_email_institute_id_unique" UNIQUE("email","institute_id")
);
--> statement-breakpoint
CREATE TABLE "accommodation_changes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institute_id" uuid NOT NULL,
	"exam_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"extra_time_min" integer NOT NULL,
	"is_proctoring_waived" boolean NOT NULL,
	"changed_by" uuid NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "announcements" (
	"id" uuid PRIMARY KEY NOT NULL,
	"institute_id" uuid NOT NULL,
	"exam_id" uuid NOT NULL,
	"message" text NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mail_outbox" (
	"id" uuid PRIMARY KEY NOT NULL,
	"priority" text NOT NULL,
	"recipient" text NOT NULL,
	"subject" text NOT NULL,
	"body" text NOT NULL,
	"failure_count" integer NOT NULL,
	"send_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "papers" (
	"exam_id" uuid PRIMARY KEY NOT NULL,
	"institute_id" uuid NOT NULL,
	"topic_ids" uuid[] DEFAULT '{}' NOT NULL,
	"scheme" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"scheme_updated_by" uuid,
	"are_results_held" boolean DEFAULT false NOT NULL,
	"pages" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"original_key" text
);
--> statement-breakpoint
CREATE TABLE "proctor_events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"institute_id" uuid NOT NULL,
	"attempt_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"accuracy_m" double precision,
	"image_key" text,
	"duration_sec" integer,
	"at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "proctor_summaries" (
	"attempt_id" uuid PRIMARY KEY NOT NULL,
	"institute_id" uuid NOT NULL,
	"last_snapshot_at" timestamp (3) with time zone,
	"last_location_at" timestamp (3) with time zone,
	"app_exit_count" integer NOT NULL,
	"revocation_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "question_versions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"institute_id" uuid NOT NULL,
	"question_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"type" text NOT NULL,
	"stem" text NOT NULL,
	"options" jsonb NOT NULL,
	"correct" jsonb NOT NULL,
	"allow_chip_reuse" boolean NOT NULL,
	"explanation" text NOT NULL,
	"flash_card" text,
	"topic_id" uuid NOT NULL,
	"marks" numeric(9, 2) NOT NULL,
	"prompt_assets" jsonb NOT NULL,
	"solution_assets" jsonb NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "question_versions_question_id_version_unique" UNIQUE("question_id","version")
);
--> statement-breakpoint
CREATE TABLE "questions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"institute_id" uuid NOT NULL,
	"current_version_id" uuid NOT NULL,
	"type" text NOT NULL,
	"topic_id" uuid NOT NULL,
	"search_text" text NOT NULL,
	"content_hash" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "questions_institute_id_id_unique" UNIQUE("institute_id","id")
);
--> statement-breakpoint
CREATE TABLE "corrections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence_number" bigserial NOT NULL,
	"institute_id" uuid NOT NULL,
	"exam_id" uuid NOT NULL,
	"question_id" uuid NOT NULL,
	"attempt_id" uuid,
	"member_id" uuid,
	"correction" jsonb NOT NULL,
	"reason" text,
	"changed_count" integer NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "score_changes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"institute_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"attempt_id" uuid NOT NULL,
	"cause" text NOT NULL,
	"correction_id" uuid,
	"previous_score" numeric(9, 2) NOT NULL,
	"score" numeric(9, 2) NOT NULL,
	"changed_by" uuid NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "roster_import_rows" (
	"institute_id" uuid NOT NULL,
	"import_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"line" integer NOT NULL,
	"status" text NOT NULL,
	"email" text NOT NULL,
	"display_name" text,
	"roll_number" text,
	"role" text NOT NULL,
	"group_names" jsonb NOT NULL,
	"error_code" text,
	CONSTRAINT "roster_import_rows_import_id_position_pk" PRIMARY KEY("import_id","position")
);
--> statement-breakpoint
CREATE TABLE "roster_imports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"institute_id" uuid NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"result" jsonb,
	CONSTRAINT "roster_imports_institute_id_id_unique" UNIQUE("institute_id","id")
);
--> statement-breakpoint
CREATE TABLE "answer_sheets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"institute_id" uuid NOT NULL,
	"exam_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"state" text NOT NULL,
	"upload_id" uuid NOT NULL,
	"pages" jsonb NOT NULL,
	"uploaded_at" timestamp (3) with time zone NOT NULL,
	"uploaded_by" uuid NOT NULL,
	"claimed_by" uuid,
	"claimed_at" timestamp (3) with time zone,
	CONSTRAINT "answer_sheets_institute_id_id_unique" UNIQUE("institute_id","id"),
	CONSTRAINT "answer_sheets_exam_id_member_id_unique" UNIQUE("exam_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "sheet_amendments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"institute_id" uuid NOT NULL,
	"sheet_id" uuid NOT NULL,
	"previous_version" integer NOT NULL,
	"previous_score" numeric(9, 2) NOT NULL,
	"previous_marks" jsonb NOT NULL,
	"score" numeric(9, 2) NOT NULL,
	"reason" text NOT NULL,
	"amended_by" uuid NOT NULL,
	"amended_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sheet_amendments_version_unique" UNIQUE("sheet_id","previous_version")
);
--> statement-breakpoint
CREATE TABLE "sheet_arrivals" (
	"institute_id" uuid NOT NULL,
	"exam_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"upload_hash" text NOT NULL,
	"arrived_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sheet_arrivals_exam_id_member_id_pk" PRIMARY KEY("exam_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "sheet_drafts" (
	"sheet_id" uuid PRIMARY KEY NOT NULL,
	"institute_id" uuid NOT NULL,
	"upload_id" uuid NOT NULL,
	"correction" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sheet_results" (
	"sheet_id" uuid PRIMARY KEY NOT NULL,
	"institute_id" uuid NOT NULL,
	"exam_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"request_id" uuid NOT NULL,
	"total_score" numeric(9, 2) NOT NULL,
	"marks" jsonb NOT NULL,
	"topic_scores" jsonb NOT NULL,
	"comment" text NOT NULL,
	"page_markups" jsonb NOT NULL,
	"corrected_by" uuid NOT NULL,
	"corrected_at" timestamp (3) with time zone NOT NULL,
	"released_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "topics" (
	"id" uuid PRIMARY KEY NOT NULL,
	"institute_id" uuid NOT NULL,
	"name" text NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "topics_institute_id_id_unique" UNIQUE("institute_id","id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempt_answers" ADD CONSTRAINT "attempt_answers_attempt_fk" FOREIGN KEY ("member_id","institute_id","attempt_id") REFERENCES "public"."attempts"("member_id","institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempt_events" ADD CONSTRAINT "attempt_events_exam_fk" FOREIGN KEY ("institute_id","exam_id") REFERENCES "public"."exams"("institute_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempt_events" ADD CONSTRAINT "attempt_events_attempt_fk" FOREIGN KEY ("member_id","institute_id","attempt_id") REFERENCES "public"."attempts"("member_id","institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempt_events" ADD CONSTRAINT "attempt_events_actor_fk" FOREIGN KEY ("institute_id","actor_id") REFERENCES "public"."members"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_question_set_id_question_sets_id_fk" FOREIGN KEY ("question_set_id") REFERENCES "public"."question_sets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_assignment_fk" FOREIGN KEY ("institute_id","exam_id","member_id") REFERENCES "public"."exam_assignments"("institute_id","exam_id","member_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exam_grants" ADD CONSTRAINT "exam_grants_exam_fk" FOREIGN KEY ("institute_id","exam_id") REFERENCES "public"."exams"("institute_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "late_changes" ADD CONSTRAINT "late_changes_attempt_fk" FOREIGN KEY ("member_id","institute_id","attempt_id") REFERENCES "public"."attempts"("member_id","institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_sets" ADD CONSTRAINT "question_sets_exam_fk" FOREIGN KEY ("institute_id","exam_id") REFERENCES "public"."exams"("institute_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "content_images" ADD CONSTRAINT "content_images_institute_id_institutes_id_fk" FOREIGN KEY ("institute_id") REFERENCES "public"."institutes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exam_assignments" ADD CONSTRAINT "exam_assignments_exam_fk" FOREIGN KEY ("institute_id","exam_id") REFERENCES "public"."exams"("institute_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exam_assignments" ADD CONSTRAINT "exam_assignments_member_fk" FOREIGN KEY ("institute_id","member_id") REFERENCES "public"."members"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exam_candidates" ADD CONSTRAINT "exam_candidates_exam_fk" FOREIGN KEY ("institute_id","exam_id") REFERENCES "public"."exams"("institute_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exam_candidates" ADD CONSTRAINT "exam_candidates_member_fk" FOREIGN KEY ("institute_id","member_id") REFERENCES "public"."members"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exam_groups" ADD CONSTRAINT "exam_groups_exam_fk" FOREIGN KEY ("institute_id","exam_id") REFERENCES "public"."exams"("institute_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exam_groups" ADD CONSTRAINT "exam_groups_group_fk" FOREIGN KEY ("institute_id","group_id") REFERENCES "public"."groups"("institute_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exam_questions" ADD CONSTRAINT "exam_questions_exam_fk" FOREIGN KEY ("institute_id","exam_id") REFERENCES "public"."exams"("institute_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exam_questions" ADD CONSTRAINT "exam_questions_question_fk" FOREIGN KEY ("institute_id","question_id") REFERENCES "public"."questions"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exams" ADD CONSTRAINT "exams_updated_by_fk" FOREIGN KEY ("institute_id","updated_by") REFERENCES "public"."members"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_group_fk" FOREIGN KEY ("institute_id","group_id") REFERENCES "public"."groups"("institute_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_member_fk" FOREIGN KEY ("institute_id","member_id") REFERENCES "public"."members"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_institute_id_institutes_id_fk" FOREIGN KEY ("institute_id") REFERENCES "public"."institutes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_import_items" ADD CONSTRAINT "question_import_items_import_fk" FOREIGN KEY ("institute_id","import_id") REFERENCES "public"."question_imports"("institute_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_imports" ADD CONSTRAINT "question_imports_created_by_fk" FOREIGN KEY ("institute_id","created_by") REFERENCES "public"."members"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lesson_imports" ADD CONSTRAINT "lesson_imports_member_fk" FOREIGN KEY ("institute_id","member_id") REFERENCES "public"."members"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lesson_imports" ADD CONSTRAINT "lesson_imports_lesson_fk" FOREIGN KEY ("institute_id","lesson_id") REFERENCES "public"."lessons"("institute_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lessons" ADD CONSTRAINT "lessons_topic_fk" FOREIGN KEY ("institute_id","topic_id") REFERENCES "public"."topics"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lessons" ADD CONSTRAINT "lessons_updated_by_fk" FOREIGN KEY ("institute_id","updated_by") REFERENCES "public"."members"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meeting_participants" ADD CONSTRAINT "meeting_participants_meeting_fk" FOREIGN KEY ("institute_id","meeting_id") REFERENCES "public"."meetings"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meeting_participants" ADD CONSTRAINT "meeting_participants_member_fk" FOREIGN KEY ("institute_id","member_id") REFERENCES "public"."members"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meetings" ADD CONSTRAINT "meetings_started_by_fk" FOREIGN KEY ("institute_id","started_by") REFERENCES "public"."members"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_institute_id_institutes_id_fk" FOREIGN KEY ("institute_id") REFERENCES "public"."institutes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "accommodation_changes" ADD CONSTRAINT "accommodation_changes_exam_fk" FOREIGN KEY ("institute_id","exam_id") REFERENCES "public"."exams"("institute_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "accommodation_changes" ADD CONSTRAINT "accommodation_changes_member_fk" FOREIGN KEY ("institute_id","member_id") REFERENCES "public"."members"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "accommodation_changes" ADD CONSTRAINT "accommodation_changes_changed_by_fk" FOREIGN KEY ("institute_id","changed_by") REFERENCES "public"."members"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announcements" ADD CONSTRAINT "announcements_exam_fk" FOREIGN KEY ("institute_id","exam_id") REFERENCES "public"."exams"("institute_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announcements" ADD CONSTRAINT "announcements_created_by_fk" FOREIGN KEY ("institute_id","created_by") REFERENCES "public"."members"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "papers" ADD CONSTRAINT "papers_exam_fk" FOREIGN KEY ("institute_id","exam_id") REFERENCES "public"."exams"("institute_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "papers" ADD CONSTRAINT "papers_scheme_updated_by_fk" FOREIGN KEY ("institute_id","scheme_updated_by") REFERENCES "public"."members"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proctor_events" ADD CONSTRAINT "proctor_events_attempt_fk" FOREIGN KEY ("institute_id","attempt_id") REFERENCES "public"."attempts"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proctor_summaries" ADD CONSTRAINT "proctor_summaries_attempt_fk" FOREIGN KEY ("institute_id","attempt_id") REFERENCES "public"."attempts"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_versions" ADD CONSTRAINT "question_versions_question_fk" FOREIGN KEY ("institute_id","question_id") REFERENCES "public"."questions"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_versions" ADD CONSTRAINT "question_versions_topic_fk" FOREIGN KEY ("institute_id","topic_id") REFERENCES "public"."topics"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_versions" ADD CONSTRAINT "question_versions_created_by_fk" FOREIGN KEY ("institute_id","created_by") REFERENCES "public"."members"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_topic_fk" FOREIGN KEY ("institute_id","topic_id") REFERENCES "public"."topics"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "corrections" ADD CONSTRAINT "corrections_exam_fk" FOREIGN KEY ("institute_id","exam_id") REFERENCES "public"."exams"("institute_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "corrections" ADD CONSTRAINT "corrections_question_fk" FOREIGN KEY ("institute_id","question_id") REFERENCES "public"."questions"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "corrections" ADD CONSTRAINT "corrections_attempt_fk" FOREIGN KEY ("member_id","institute_id","attempt_id") REFERENCES "public"."attempts"("member_id","institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "corrections" ADD CONSTRAINT "corrections_created_by_fk" FOREIGN KEY ("institute_id","created_by") REFERENCES "public"."members"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "score_changes" ADD CONSTRAINT "score_changes_correction_id_corrections_id_fk" FOREIGN KEY ("correction_id") REFERENCES "public"."corrections"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "score_changes" ADD CONSTRAINT "score_changes_attempt_fk" FOREIGN KEY ("member_id","institute_id","attempt_id") REFERENCES "public"."attempts"("member_id","institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "score_changes" ADD CONSTRAINT "score_changes_changed_by_fk" FOREIGN KEY ("institute_id","changed_by") REFERENCES "public"."members"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roster_import_rows" ADD CONSTRAINT "roster_import_rows_import_fk" FOREIGN KEY ("institute_id","import_id") REFERENCES "public"."roster_imports"("institute_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roster_imports" ADD CONSTRAINT "roster_imports_created_by_fk" FOREIGN KEY ("institute_id","created_by") REFERENCES "public"."members"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answer_sheets" ADD CONSTRAINT "answer_sheets_assignment_fk" FOREIGN KEY ("institute_id","exam_id","member_id") REFERENCES "public"."exam_assignments"("institute_id","exam_id","member_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answer_sheets" ADD CONSTRAINT "answer_sheets_uploaded_by_fk" FOREIGN KEY ("institute_id","uploaded_by") REFERENCES "public"."members"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answer_sheets" ADD CONSTRAINT "answer_sheets_claimed_by_fk" FOREIGN KEY ("institute_id","claimed_by") REFERENCES "public"."members"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sheet_amendments" ADD CONSTRAINT "sheet_amendments_sheet_fk" FOREIGN KEY ("institute_id","sheet_id") REFERENCES "public"."answer_sheets"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sheet_amendments" ADD CONSTRAINT "sheet_amendments_amended_by_fk" FOREIGN KEY ("institute_id","amended_by") REFERENCES "public"."members"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sheet_arrivals" ADD CONSTRAINT "sheet_arrivals_assignment_fk" FOREIGN KEY ("institute_id","exam_id","member_id") REFERENCES "public"."exam_assignments"("institute_id","exam_id","member_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sheet_drafts" ADD CONSTRAINT "sheet_drafts_sheet_fk" FOREIGN KEY ("institute_id","sheet_id") REFERENCES "public"."answer_sheets"("institute_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sheet_results" ADD CONSTRAINT "sheet_results_sheet_fk" FOREIGN KEY ("institute_id","sheet_id") REFERENCES "public"."answer_sheets"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sheet_results" ADD CONSTRAINT "sheet_results_corrected_by_fk" FOREIGN KEY ("institute_id","corrected_by") REFERENCES "public"."members"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "topics" ADD CONSTRAINT "topics_institute_id_institutes_id_fk" FOREIGN KEY ("institute_id") REFERENCES "public"."institutes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "attempt_events_exam_id_member_id_at_index" ON "attempt_events" USING btree ("exam_id","member_id","at");--> statement-breakpoint
CREATE UNIQUE INDEX "attempts_open_unique" ON "attempts" USING btree ("exam_id","member_id","mode") WHERE "attempts"."finalized_at" IS NULL;--> statement-breakpoint
CREATE INDEX "attempts_open_deadline_index" ON "attempts" USING btree ("deadline_at") WHERE "attempts"."finalized_at" IS NULL AND "attempts"."deadline_at" IS NOT NULL;--> statement-breakpoint
CREATE INDEX "attempts_unnotified_index" ON "attempts" USING btree ("exam_id") WHERE NOT "attempts"."is_release_notified" AND "attempts"."mode" = 'exam';--> statement-breakpoint
CREATE INDEX "content_images_institute_id_stored_hash_index" ON "content_images" USING btree ("institute_id","stored_hash");--> statement-breakpoint
CREATE INDEX "exam_assignments_member_id_index" ON "exam_assignments" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "exam_groups_group_id_index" ON "exam_groups" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "exam_questions_question_id_index" ON "exam_questions" USING btree ("question_id");--> statement-breakpoint
CREATE INDEX "exams_institute_id_closes_at_id_index" ON "exams" USING btree ("institute_id","closes_at","id");--> statement-breakpoint
CREATE INDEX "group_members_member_id_index" ON "group_members" USING btree ("member_id");--> statement-breakpoint
CREATE UNIQUE INDEX "groups_name_unique" ON "groups" USING btree ("institute_id",lower("name"));--> statement-breakpoint
CREATE INDEX "question_imports_created_at_index" ON "question_imports" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "lesson_imports_lesson_id_index" ON "lesson_imports" USING btree ("lesson_id");--> statement-breakpoint
CREATE INDEX "lessons_institute_id_updated_at_id_index" ON "lessons" USING btree ("institute_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "lessons_topic_id_updated_at_id_index" ON "lessons" USING btree ("topic_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "meeting_participants_order_index" ON "meeting_participants" USING btree ("meeting_id","joined_at","member_id");--> statement-breakpoint
CREATE UNIQUE INDEX "meetings_live_unique" ON "meetings" USING btree ("institute_id") WHERE ended_at IS NULL;--> statement-breakpoint
CREATE INDEX "members_institute_id_display_name_id_index" ON "members" USING btree ("institute_id","display_name","id");--> statement-breakpoint
CREATE INDEX "members_user_id_index" ON "members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "accommodation_changes_exam_id_member_id_index" ON "accommodation_changes" USING btree ("exam_id","member_id");--> statement-breakpoint
CREATE INDEX "announcements_exam_id_created_at_index" ON "announcements" USING btree ("exam_id","created_at");--> statement-breakpoint
CREATE INDEX "mail_outbox_priority_send_at_index" ON "mail_outbox" USING btree ("priority","send_at");--> statement-breakpoint
CREATE INDEX "proctor_events_attempt_index" ON "proctor_events" USING btree ("attempt_id","institute_id","kind","at");--> statement-breakpoint
CREATE INDEX "proctor_events_retention_index" ON "proctor_events" USING btree ("institute_id","at") WHERE (lat IS NOT NULL OR image_key IS NOT NULL);--> statement-breakpoint
CREATE INDEX "questions_institute_id_updated_at_id_index" ON "questions" USING btree ("institute_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "questions_topic_id_updated_at_id_index" ON "questions" USING btree ("topic_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "questions_institute_id_content_hash_index" ON "questions" USING btree ("institute_id","content_hash");--> statement-breakpoint
CREATE INDEX "corrections_exam_id_sequence_number_index" ON "corrections" USING btree ("exam_id","sequence_number");--> statement-breakpoint
CREATE INDEX "score_changes_attempt_id_index" ON "score_changes" USING btree ("attempt_id");--> statement-breakpoint
CREATE INDEX "roster_imports_created_at_index" ON "roster_imports" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "answer_sheets_institute_id_state_uploaded_at_id_index" ON "answer_sheets" USING btree ("institute_id","state","uploaded_at","id");--> statement-breakpoint
CREATE INDEX "answer_sheets_member_id_index" ON "answer_sheets" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "sheet_results_exam_id_index" ON "sheet_results" USING btree ("exam_id");--> statement-breakpoint
CREATE INDEX "sheet_results_member_id_index" ON "sheet_results" USING btree ("member_id");--> statement-breakpoint
CREATE UNIQUE INDEX "topics_name_unique" ON "topics" USING btree ("institute_id",lower("name")) WHERE "topics"."deleted_at" IS NULL;