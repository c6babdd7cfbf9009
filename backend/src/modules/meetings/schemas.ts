import { z } from 'zod';
import { createPageSchema, idSchema, instantSchema, nameSchema } from '../../http/schemas.js';
import { ALL_ROLES } from '../members/roles.js';

export const meetingInputSchema = z.object({
  id: idSchema,
  title: nameSchema.nullish(),
  meetingUrl: z
    .url({ protocol: /^https$/, normalize: true })
    .max(2000)
    .nullish(),
});

export const meetingSchema = z
  .object({
    id: z.uuid(),
    roomName: z.string(),
    title: z.string().nullable(),
    meetingUrl: z.string().nullable(),
    state: z.enum(['live', 'ended']),
    startedBy: z.uuid(),
    startedByName: z.string(),
    startedAt: instantSchema,
    participantCount: z.int(),
  })
  .meta({ id: 'Meeting' });

export const liveMeetingSchema = z.object({ meeting: meetingSchema.nullable() });

export const roomAccessSchema = z
  .object({ roomName: z.string(), token: z.string() })
  .meta({ id: 'RoomAccess' });

const participantSchema = z
  .object({ id: z.uuid(), displayName: z.string(), role: z.enum(ALL_ROLES), joinedAt: instantSchema })
  .meta({ id: 'MeetingParticipant' });

export const participantPageSchema = createPageSchema(participantSchema);

export type MeetingInput = z.output<typeof meetingInputSchema>;
export type Meeting = z.input<typeof meetingSchema>;
export type RoomAccess = z.input<typeof roomAccessSchema>;
export type ParticipantPage = z.input<typeof participantPageSchema>;
