import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../src/dependencies.js';
import { users } from '../../src/modules/accounts/tables.js';
import { startLocalServer } from '../localServer.js';
import { createManualClock } from '../manualClock.js';
import { seedAttempts } from './attempts.js';
import { seedBank } from './bank.js';
import { seedExams } from './exams.js';
import { seedLessons } from './lessons.js';
import { seedMonitor } from './monitor.js';
import { seedPaper } from './paper.js';
import { seedPeople, TEST_LOGINS } from './people.js';
import type { SeedContext } from './seedContext.js';

const HISTORY_MS = 21 * 24 * 60 * 60_000;

/** Fills the demo institute through the API, so that its data obeys every rule. Does nothing when it exists. */
export async function seedDemoInstitute(dependencies: Dependencies): Promise<void> {
  const isSeeded = (await dependencies.database.owner.$count(users, eq(users.email, TEST_LOGINS.admin))) > 0;
  if (isSeeded) return;

  const now = dependencies.clock.getTime();
  const clock = createManualClock(new Date(now.getTime() - HISTORY_MS));
  const server = await startLocalServer({ ...dependencies, clock, mailer: { send: async () => undefined } });

  const people = await seedPeople(server);
  const bank = await seedBank(people);
  const exams = await seedExams(people, bank, now);
  const context: SeedContext = { server, now, ...people, ...bank, exams };

  for (const seedArea of [seedLessons, seedAttempts, seedPaper, seedMonitor]) {
    clock.setTime(now);
    await seedArea(context);
  }
  clock.setTime(now);
  await server.runJobs();
  await server.close();
}
