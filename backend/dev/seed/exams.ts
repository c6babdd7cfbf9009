import { randomUUID } from 'node:crypto';
import { requireBody } from '../apiClient.js';
import type { SeedBank, SeedExam, SeedExams, SeedPeople } from './seedContext.js';

const HOUR_MS = 60 * 60_000;
const DAY_HOURS = 24;

const FORMAL_EXAM = { answerRelease: 'afterClose', learnModeAvailability: 'afterRelease' };
const CLASS_TEST = { answerRelease: 'afterSubmit', learnModeAvailability: 'afterRelease' };
const PRACTICE = { answerRelease: 'afterSubmit', learnModeAvailability: 'always' };

export async function seedExams(
  { author, groupId }: SeedPeople,
  bank: SeedBank,
  now: Date,
): Promise<SeedExams> {
  const {
    'Cell biology': cells,
    Photosynthesis: plants,
    Genetics: genetics,
    Chemistry: chemistry,
    Algebra: algebra,
  } = bank.questionIds;
  const currentHourMs = Math.floor(now.getTime() / HOUR_MS) * HOUR_MS;

  /** The window is in hours from the start of the current hour. */
  async function saveDraft(
    title: string,
    questionIds: string[],
    [opensHour, closesHour]: [number, number],
    settings: object,
  ): Promise<SeedExam> {
    const exam = {
      id: randomUUID(),
      questionIds,
      opensAt: new Date(currentHourMs + opensHour * HOUR_MS),
      closesAt: new Date(currentHourMs + closesHour * HOUR_MS),
    };
    const defaults = {
      version: 0,
      kind: 'online',
      durationMin: 20,
      allowBookmark: true,
      candidateIds: [],
      groupIds: [groupId],
    };
    await requireBody(author.put(`/exams/${exam.id}`, { ...defaults, ...exam, title, ...settings }));
    return exam;
  }

  async function publishExam(...draftArguments: Parameters<typeof saveDraft>): Promise<SeedExam> {
    const exam = await saveDraft(...draftArguments);
    await requireBody(author.post(`/exams/${exam.id}/publish`));
    return exam;
  }

  const biologyBasics = [...cells.slice(4), ...plants.slice(4), ...genetics.slice(4)];
  const biologyMidterm = [...cells.slice(0, 4), ...plants.slice(0, 4), ...genetics.slice(0, 4)];

  return {
    closedTest: await publishExam('Biology basics', biologyBasics, [-14 * DAY_HOURS, -13 * DAY_HOURS], {
      ...FORMAL_EXAM,
      passPercent: 50,
      durationMin: 30,
    }),
    closedQuiz: await publishExam('Chemistry quiz 3', chemistry, [-2 * DAY_HOURS, -DAY_HOURS], CLASS_TEST),
    openMidterm: await publishExam('Biology midterm', biologyMidterm, [-1, 6], {
      ...FORMAL_EXAM,
      proctored: true,
      durationMin: 45,
      passPercent: 50,
      shuffleOptions: true,
    }),
    openClassTest: await publishExam('Algebra class test', algebra, [-2, 7 * DAY_HOURS], {
      ...CLASS_TEST,
      allowPause: true,
    }),
    practice: await publishExam('Biology practice', biologyBasics, [-7 * DAY_HOURS, 90 * DAY_HOURS], {
      ...PRACTICE,
      allowPause: true,
      maxAttempts: 10,
      shuffleQuestions: true,
    }),
    upcoming: await publishExam(
      'End-of-term science exam',
      [...biologyMidterm, ...chemistry],
      [10 * DAY_HOURS, 10 * DAY_HOURS + 3],
      { ...FORMAL_EXAM, proctored: true, durationMin: 60 },
    ),
    draft: await saveDraft('Genetics unit test', genetics, [14 * DAY_HOURS, 15 * DAY_HOURS], {
      groupIds: [],
    }),
  };
}
