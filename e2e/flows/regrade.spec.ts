import { expectNoSeriousViolations } from '../support/accessibility';
import { completeAttempt } from '../support/completedAttempts';
import {
  chooseOption,
  FILL_QUESTION,
  MULTI_QUESTION,
  pressButton,
  publishExamForCandidate,
  SINGLE_QUESTION,
} from '../support/examPlayer';
import { expect, test } from '../support/fixtures';

const WRONGLY_KEYED_QUESTION = { ...SINGLE_QUESTION, correct: 0 };
const STRONG_ANSWERS = [1, [0, 2], ['thymine']];
const WEAK_ANSWERS = [0, [1], ['uracil']];

test("an author finds a wrongly keyed question and regrades it, which changes the candidate's result", async ({
  page,
  institute,
  openApp,
  openSecondPhone,
}) => {
  const classmates = await Promise.all(
    ['Mei', 'Omar', 'Luca', 'Zara', 'Noah'].map((name) => institute.addMember('candidate', name)),
  );
  const { candidate, examId } = await publishExamForCandidate(institute, [
    WRONGLY_KEYED_QUESTION,
    MULTI_QUESTION,
    FILL_QUESTION,
  ]);
  const exam = await institute.admin.api.get('/exams/{id}', { path: { id: examId } });
  const candidateIds = [candidate, ...classmates].map(({ member }) => member.id);
  await institute.admin.api.put('/exams/{id}', { path: { id: examId }, body: { ...exam, candidateIds } });
  const attemptId = await completeAttempt(candidate, examId, STRONG_ANSWERS);
  await Promise.all(
    classmates.map((classmate, index) =>
      completeAttempt(classmate, examId, index < 3 ? STRONG_ANSWERS : WEAK_ANSWERS),
    ),
  );
  await openApp(institute.admin, { screen: 'Gradebook', params: { examId } });

  await pressButton(page, 'Analysis');
  await pressButton(page, /Which organelle.*Key may be wrong/);
  await expectNoSeriousViolations(page);
  await pressButton(page, 'Correct the key');
  await chooseOption(page, 'Mitochondrion');
  await pressButton(page, 'Continue');
  await expect(page.getByText('6 of 6 scores will change')).toBeVisible();
  await pressButton(page, 'Regrade');
  await expect(page.getByText('6 scores changed')).toBeVisible();

  const candidatePage = await openSecondPhone(candidate, { screen: 'AttemptResult', params: { attemptId } });
  await expect(candidatePage.getByText('Score changed from 2 to 3')).toBeVisible();
});
