import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  foreignKey,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
  type ForeignKeyBuilder,
} from 'drizzle-orm/pg-core';
import { instantColumn, marksColumn } from '../../db/columns.js';
import { referenceAssignment, referenceExam } from '../exams/tables.js';
import { referenceMember } from '../members/tables.js';
import type { Answer } from './answers.js';
import type { TopicScore } from './scoring.js';
import { ATTEMPT_STATES } from './timer.js';

export const ATTEMPT_MODES = ['learn', 'exam'] as const;

export const ATTEMPT_EVENT_KINDS = [
  'deviceSwitch',
  'paused',
  'resumed',
  'offlineGap',
  'lateArrival',
  'lateChanges',
  'timeAdded',
  'ended',
  'attemptGranted',
  'lateChangesAccepted',
] as const;

const sequenceNumberColumn = () => bigint({ mode: 'number' });

/** The question versions that attempts pin, in exam order. Immutable; `id` is a hash of the content. */
export const questionSets = pgTable(
  'question_sets',
  {
    id: uuid().primaryKey(),
    instituteId: uuid().notNull(),
    examId: uuid().notNull(),
    versionIds: uuid().array().notNull(),
  },
  (table) => [referenceExam('question_sets_exam_fk', table.instituteId, table.examId).onDelete('cascade')],
);

export const attempts = pgTable(
  'attempts',
  {
    id: uuid().primaryKey(),
    instituteId: uuid().notNull(),
    examId: uuid().notNull(),
    memberId: uuid().notNull(),
    mode: text({ enum: ATTEMPT_MODES }).notNull(),
    attemptNumber: integer().notNull(),
    startedAt: instantColumn().notNull(),

    // Pinned at the start, so that editing the exam or a question never changes a running attempt.
    questionSetId: uuid()
      .notNull()
      .references(() => questionSets.id),
    questionCount: integer().notNull(),
    totalMarks: marksColumn().notNull(),
    negativeMarkPercent: marksColumn().notNull(),
    allowPause: boolean().notNull(),
    allowBookmark: boolean().notNull(),
    isProctored: boolean().notNull(),
    shuffleSeed: uuid().notNull().defaultRandom(),
    shuffleQuestions: boolean().notNull(),
    shuffleOptions: boolean().notNull(),

    // The Timer of timer.ts.
    state: text({ enum: ATTEMPT_STATES }).notNull(),
    deadlineAt: instantColumn(),
    resumesAt: instantColumn(),
    finalizedAt: instantColumn(),
    allottedMs: bigint({ mode: 'number' }).notNull(),
    timerVersion: integer().notNull(),

    sessionId: uuid().notNull(),
    deviceEpoch: integer().notNull().default(1),

    // Every save writes these. No index covers them, which keeps those updates heap-only.
    lastSeenAt: instantColumn().notNull(),
    previousSeenAt: instantColumn().notNull(),
    lastSequenceNumber: sequenceNumberColumn().notNull().default(0),
    progressSequenceNumber: sequenceNumberColumn().notNull().default(-1),
    currentQuestionIndex: integer().notNull().default(0),
    /** In the order of the question set; null for a question not yet seen. A map by ID would be 10 times larger. */
    questionTimesSec: json().$type<(number | null)[]>().notNull().default([]),
    bookmarks: jsonb().$type<string[]>().notNull().default([]),

    /** Provisional until `finalizedAt` is set. Always null in learn mode. */
    score: marksColumn(),
    topicScores: jsonb().$type<TopicScore[]>().notNull().default([]),
    /** Late changes that no administrator has accepted. */
    lateChangeCount: integer().notNull().default(0),
    /** True once the candidate has been told of the answer release, or needs no notice. */
    isReleaseNotified: boolean().notNull().default(false),
  },
  (table) => [
    unique('attempts_institute_id_id_unique').on(table.instituteId, table.id),
    unique('attempts_member_id_id_unique').on(table.memberId, table.instituteId, table.id),
    unique('attempts_number_unique').on(table.examId, table.memberId, table.mode, table.attemptNumber),
    uniqueIndex('attempts_open_unique')
      .on(table.examId, table.memberId, table.mode)
      .where(sql`${table.finalizedAt} IS NULL`),
    // Only the timer job's query implies this predicate. With `mode = 'exam'`, statistics from before a
    // sitting would let the planner scan every open attempt to find one candidate's.
    index('attempts_open_deadline_index')
      .on(table.deadlineAt)
      .where(sql`${table.finalizedAt} IS NULL AND ${table.deadlineAt} IS NOT NULL`),
    index('attempts_unnotified_index')
      .on(table.examId)
      .where(sql`NOT ${table.isReleaseNotified} AND ${table.mode} = 'exam'`),
    referenceAssignment('attempts_assignment_fk', table.instituteId, table.examId, table.memberId),
  ],
);

export type AttemptRow = typeof attempts.$inferSelect;

type AttemptReference = { instituteId: AnyPgColumn; memberId: AnyPgColumn; attemptId: AnyPgColumn };

/** Includes the member, so that a policy can trust the referencing row's `memberId`. */
export function referenceAttempt(name: string, table: AttemptReference): ForeignKeyBuilder {
  return foreignKey({
    name,
    columns: [table.memberId, table.instituteId, table.attemptId],
    foreignColumns: [attempts.memberId, attempts.instituteId, attempts.id],
  });
}

const createAnswerColumns = () => ({
  instituteId: uuid().notNull(),
  memberId: uuid().notNull(),
  attemptId: uuid().notNull(),
  questionId: uuid().notNull(),
  sequenceNumber: sequenceNumberColumn().notNull(),
  /** In display order; null when the candidate cleared it. */
  answer: jsonb().$type<Answer>(),
});

export const attemptAnswers = pgTable('attempt_answers', createAnswerColumns(), (table) => [
  primaryKey({ columns: [table.attemptId, table.questionId] }),
  referenceAttempt('attempt_answers_attempt_fk', table),
]);

/** The newest change per question that arrived after finalization. */
export const lateChanges = pgTable(
  'late_changes',
  {
    ...createAnswerColumns(),
    receivedAt: instantColumn().notNull(),
    wasKeyReleased: boolean().notNull(),
    acceptedAt: instantColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.attemptId, table.questionId] }),
    referenceAttempt('late_changes_attempt_fk', table),
  ],
);

export const attemptEvents = pgTable(
  'attempt_events',
  {
    id: uuid().primaryKey(),
    instituteId: uuid().notNull(),
    examId: uuid().notNull(),
    memberId: uuid().notNull(),
    /** Null for `attemptGranted`. */
    attemptId: uuid(),
    kind: text({ enum: ATTEMPT_EVENT_KINDS }).notNull(),
    at: instantColumn().notNull(),
    /** The administrator, for a staff action. */
    actorId: uuid(),
    durationSec: integer(),
    changeCount: integer(),
    /** The device's own clock at a late submit. It is recorded and never trusted. */
    localSubmittedAt: instantColumn(),
  },
  (table) => [
    index().on(table.examId, table.memberId, table.at),
    referenceExam('attempt_events_exam_fk', table.instituteId, table.examId).onDelete('cascade'),
    referenceAttempt('attempt_events_attempt_fk', table),
    referenceMember('attempt_events_actor_fk', table.instituteId, table.actorId),
  ],
);

/** One row per client-generated grant ID, so that a retried grant adds nothing. */
export const examGrants = pgTable(
  'exam_grants',
  {
    id: uuid().notNull(),
    instituteId: uuid().notNull(),
    examId: uuid().notNull(),
    attemptCount: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.examId, table.id] }),
    referenceExam('exam_grants_exam_fk', table.instituteId, table.examId).onDelete('cascade'),
  ],
);
