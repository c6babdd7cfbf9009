import { expectNoSeriousViolations } from '../support/accessibility';
import {
  chooseOption,
  pressButton,
  publishExamForCandidate,
  SINGLE_QUESTION,
  startExam,
  submitExam,
} from '../support/examPlayer';
import { expect, test } from '../support/fixtures';
import { printSharedPdf } from '../support/pdf';

test('the exported PDF lists the question, its options, the chosen answer and the explanation', async ({
  page,
  institute,
  openApp,
}) => {
  const question = { ...SINGLE_QUESTION, explanation: 'The Krebs cycle runs there.' };
  const { candidate } = await publishExamForCandidate(institute, [question]);
  await openApp(candidate);
  await startExam(page);
  await chooseOption(page, 'Ribosome');
  await submitExam(page);
  await expect(page.getByText('Score by topic')).toBeVisible();
  await expectNoSeriousViolations(page);

  await pressButton(page, 'Export PDF');

  const [pageText] = await printSharedPdf(page);
  expect(pageText).toContain(question.stem);
  expect(pageText).toContain('A Ribosome Chosen answer B Mitochondrion Correct answer C Golgi apparatus');
  expect(pageText).toContain('The Krebs cycle runs there.');
});
