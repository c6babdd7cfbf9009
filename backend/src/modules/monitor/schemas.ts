import { z } from 'zod';
import {
  createPageSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  searchSchema,
} from '../../http/schemas.js';
import { attemptEvents } from '../attempts/tables.js';
import { ATTEMPT_STATES } from '../attempts/timer.js';
import { PROCTOR_EVENT_KINDS } from '../proctoring/tables.js';

/** Reasons for an administrator to look at a candidate, most urgent first. */
export const MONITOR_FLAGS = [
  'noSignal',
  'lateChanges',
  'permissionRevoked',
  'noSnapshots',
  'noLocation',
  'appExit',
  'deviceSwitch',
] as const;
const CANDIDATE_FILTERS = ['flagged', 'inProgress', 'notStarted', 'submitted', 'accommodated'] as const;
const TIMELINE_FILTERS = ['snapshots', 'locations', 'activity'] as const;

export const candidateParamsSchema = z.object({ id: idSchema, memberId: idSchema });

export const candidateQuerySchema = pageQuerySchema.extend({
  search: searchSchema,
  filter: z.enum(CANDIDATE_FILTERS).optional(),
});

export const timelineQuerySchema = pageQuerySchema.extend({ filter: z.enum(TIMELINE_FILTERS).optional() });

const monitoredExamSchema = z
  .object({
    id: z.uuid(),
    title: z.string(),
    opensAt: instantSchema,
    closesAt: instantSchema,
    durationMin: z.int(),
    proctored: z.boolean(),
  })
  .meta({ id: 'MonitoredExam' });

export const liveExamSchema = monitoredExamSchema
  .extend({ assignedCount: z.int(), inProgressCount: z.int(), submittedCount: z.int() })
  .meta({ id: 'LiveExam' });

export const monitorSummarySchema = z
  .object({
    exam: monitoredExamSchema,
    counts: z.object({
      assigned: z.int(),
      flagged: z.int(),
      inProgress: z.int(),
      notStarted: z.int(),
      submitted: z.int(),
      accommodated: z.int(),
      withOpenAttempt: z.int(),
      withLateChanges: z.int(),
    }),
    serverTime: instantSchema,
  })
  .meta({ id: 'MonitorSummary' });

const locationSchema = z.object({ lat: z.number(), lng: z.number(), at: instantSchema });

const monitoredCandidateSchema = z
  .object({
    /** The member ID. */
    id: z.uuid(),
    displayName: z.string(),
    rollNumber: z.string().nullable(),
    extraTimeMin: z.int(),
    isProctoringWaived: z.boolean(),
    flags: z.array(z.enum(MONITOR_FLAGS)),
    appExitCount: z.int(),
    lateChangeCount: z.int(),
    /** The latest exam-mode attempt; null until the candidate starts. */
    attempt: z
      .object({
        id: z.uuid(),
        state: z.enum(ATTEMPT_STATES),
        isProctored: z.boolean(),
        questionNumber: z.int(),
        questionCount: z.int(),
        remainingSec: z.int(),
        lastSeenAt: instantSchema,
        finalizedAt: instantSchema.nullable(),
      })
      .nullable(),
    lastLocation: locationSchema.nullable(),
    lastSnapshot: z.object({ imageUrl: z.string(), at: instantSchema }).nullable(),
  })
  .meta({ id: 'MonitoredCandidate' });

export const candidatePageSchema = createPageSchema(monitoredCandidateSchema);

export const candidateDetailSchema = z
  .object({
    exam: monitoredExamSchema,
    candidate: monitoredCandidateSchema,
    /** The latest attempt whose late changes await a decision. */
    lateChangeAttemptId: z.uuid().nullable(),
    isKeyReleased: z.boolean(),
    serverTime: instantSchema,
  })
  .meta({ id: 'MonitoredCandidateDetail' });

const timelineEntrySchema = z
  .object({
    id: z.string(),
    kind: z.enum([
      ...PROCTOR_EVENT_KINDS,
      ...attemptEvents.kind.enumValues,
      'started',
      'submitted',
      'expired',
      'accommodation',
      'announcement',
    ]),
    at: instantSchema,
    receivedAt: instantSchema.optional(),
    actorName: z.string().optional(),
    durationSec: z.number().optional(),
    changeCount: z.int().optional(),
    attemptNumber: z.int().optional(),
    lat: z.number().optional(),
    lng: z.number().optional(),
    accuracyM: z.number().optional(),
    imageUrl: z.string().optional(),
    extraTimeMin: z.int().optional(),
    isProctoringWaived: z.boolean().optional(),
    message: z.string().optional(),
  })
  .meta({ id: 'TimelineEntry' });

export const timelinePageSchema = createPageSchema(timelineEntrySchema);

export type CandidateFilter = (typeof CANDIDATE_FILTERS)[number];
export type CandidateQuery = z.output<typeof candidateQuerySchema>;
export type TimelineQuery = z.output<typeof timelineQuerySchema>;
export type LiveExam = z.input<typeof liveExamSchema>;
export type MonitorSummary = z.input<typeof monitorSummarySchema>;
export type MonitoredCandidate = z.input<typeof monitoredCandidateSchema>;
export type CandidateDetail = z.input<typeof candidateDetailSchema>;
export type TimelineEntry = z.input<typeof timelineEntrySchema>;
