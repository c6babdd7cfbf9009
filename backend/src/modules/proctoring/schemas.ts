import { z } from 'zod';
import { idSchema, instantInputSchema } from '../../http/schemas.js';

const MAX_EXIT_DURATION_SEC = 366 * 24 * 3600;

export const snapshotInputSchema = z.object({ id: idSchema, attemptId: idSchema, at: instantInputSchema });

export const proctorEventInputSchema = z.discriminatedUnion('kind', [
  snapshotInputSchema.extend({
    kind: z.literal('location'),
    lat: z.number().min(-90).max(90),
    lng: z.number().min(-180).max(180),
    accuracyM: z.number().min(0).max(40_000_000).nullish(),
  }),
  snapshotInputSchema.extend({
    kind: z.literal('appExit'),
    durationSec: z.int().min(0).max(MAX_EXIT_DURATION_SEC),
  }),
  snapshotInputSchema.extend({ kind: z.enum(['cameraRevoked', 'locationRevoked']) }),
]);

export type SnapshotInput = z.output<typeof snapshotInputSchema>;
export type ProctorEventInput = z.output<typeof proctorEventInputSchema>;
