import { and, eq, ne, or } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { readAssignment } from '../attempts/assignments.js';
import { examAssignments } from '../exams/tables.js';
import type { Accommodation } from './controlSchemas.js';
import { accommodationChanges } from './tables.js';

/** Applies to the attempts that the candidate starts from now on. */
export async function saveAccommodation(
  context: MemberContext,
  { examId, memberId }: { examId: string; memberId: string },
  accommodation: Accommodation,
): Promise<void> {
  const { transaction, actor, now } = context;
  await readAssignment(context, { examId, memberId });

  const isDifferent = or(
    ne(examAssignments.extraTimeMin, accommodation.extraTimeMin),
    ne(examAssignments.isProctoringWaived, accommodation.isProctoringWaived),
  );
  const { rowCount } = await transaction
    .update(examAssignments)
    .set(accommodation)
    .where(and(eq(examAssignments.examId, examId), eq(examAssignments.memberId, memberId), isDifferent));
  if (!rowCount) return;

  await transaction.insert(accommodationChanges).values({
    ...accommodation,
    instituteId: actor.instituteId,
    examId,
    memberId,
    changedBy: actor.memberId,
    changedAt: now,
  });
}
