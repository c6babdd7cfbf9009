import { requireBody } from '../apiClient.js';
import { startAttempt, submitAttempt } from '../attemptClient.js';
import type { MemberClient } from '../memberClients.js';
import type { SeedQuestion } from './questionBuilders.js';
import type { SeedContext, SeedExam } from './seedContext.js';
import { drawRatio, simulateAnswer } from './simulatedAnswers.js';

type StoredQuestion = SeedQuestion & { id: string; version: number };

/** "What is the mass of two moles of water?" is keyed to its first option while the quiz is open. */
const WRONGLY_KEYED_QUESTION_INDEX = 5;
const DEMO_CANDIDATE_ABILITY = 0.8;
const SKIP_PROBABILITY = 0.04;
const SECONDS_PER_QUESTION = 70;

function getAbility({ candidate: demoCandidate }: SeedContext, candidate: MemberClient): number {
  return candidate === demoCandidate
    ? DEMO_CANDIDATE_ABILITY
    : 0.3 + 0.7 * drawRatio('ability', candidate.email);
}

function readQuestions({ author }: SeedContext, exam: SeedExam): Promise<StoredQuestion[]> {
  return Promise.all(
    exam.questionIds.map((id) => requireBody<StoredQuestion>(author.get(`/questions/${id}`))),
  );
}

/** Everyone starts at `startsAt`, and they submit one after another. */
async function sitExam(
  context: SeedContext,
  exam: SeedExam,
  questions: StoredQuestion[],
  candidates: MemberClient[],
  startsAt: Date,
): Promise<void> {
  const { clock } = context.server;
  clock.setTime(startsAt);
  const sittings = await Promise.all(
    candidates.map(async (candidate) => ({ candidate, attempt: await startAttempt(candidate, exam.id) })),
  );

  for (const { candidate, attempt } of sittings) {
    const responses = attempt.questions.map((displayed) => {
      const authored = questions.find(({ id }) => id === displayed.id);
      const drawRandom = (purpose: string): number =>
        drawRatio(purpose, candidate.email, displayed.stem, attempt.examTitle);
      const difficulty = drawRatio('difficulty', displayed.stem) * 0.4 - 0.2;
      const isCorrect = drawRandom('correct') < getAbility(context, candidate) - difficulty;
      const isSkipped = !authored || drawRandom('skip') < SKIP_PROBABILITY;
      return {
        id: displayed.id,
        answer: isSkipped ? null : simulateAnswer(displayed, authored, isCorrect, drawRandom('mistake')),
        timeSec: Math.round(SECONDS_PER_QUESTION * (0.8 + 2 * difficulty) * (0.5 + drawRandom('time'))),
      };
    });
    const progress = {
      sequenceNumber: 1,
      currentQuestionIndex: responses.length - 1,
      timePerQ: Object.fromEntries(responses.map(({ id, timeSec }) => [id, timeSec])),
      bookmarks: responses.filter(({ timeSec }) => timeSec > SECONDS_PER_QUESTION * 1.2).map(({ id }) => id),
    };
    clock.setTime(startsAt);
    clock.advanceSeconds(responses.reduce((total, { timeSec }) => total + timeSec, 0));
    await requireBody(
      submitAttempt(
        candidate,
        attempt,
        responses.map(({ answer }) => answer),
        { progress },
      ),
    );
  }
}

/** The author fixes the key in the bank after the quiz, which leaves its scores waiting for a regrade. */
async function sitWronglyKeyedQuiz(context: SeedContext, candidates: MemberClient[]): Promise<void> {
  const { author, exams, server } = context;
  const questions = await readQuestions(context, exams.closedQuiz);
  const question = questions[WRONGLY_KEYED_QUESTION_INDEX];
  if (!question) throw new Error(`closedQuiz has no question with index ${WRONGLY_KEYED_QUESTION_INDEX}`);

  server.clock.setTime(exams.closedQuiz.opensAt);
  await requireBody(author.put(`/questions/${question.id}`, { ...question, correct: 0 }));
  await sitExam(context, exams.closedQuiz, questions, candidates, exams.closedQuiz.opensAt);
  server.clock.setTime(exams.closedQuiz.closesAt);
  await requireBody(author.put(`/questions/${question.id}`, { ...question, version: question.version + 1 }));
}

export async function seedAttempts(context: SeedContext): Promise<void> {
  const { candidates, candidate, exams } = context;
  const { closedTest, practice, openClassTest } = exams;
  const sitAtOpening = async (exam: SeedExam, sittingCandidates: MemberClient[]): Promise<void> =>
    sitExam(context, exam, await readQuestions(context, exam), sittingCandidates, exam.opensAt);

  await sitAtOpening(closedTest, candidates.slice(0, -1));
  await sitAtOpening(practice, [candidate]);
  await sitWronglyKeyedQuiz(context, candidates.slice(0, -2));
  await sitAtOpening(openClassTest, candidates.slice(1, 7));
}
