import {
  DRAG_DROP_QUESTION,
  fillBlankByDragging,
  publishExamForCandidate,
  startExam,
  submitExam,
} from '../support/examPlayer';
import { expect, test } from '../support/fixtures';

test('three of four blanks dragged correctly earn 1.5 of 2 marks', async ({ page, institute, openApp }) => {
  const { candidate } = await publishExamForCandidate(institute, [DRAG_DROP_QUESTION]);
  await openApp(candidate);
  await startExam(page);

  await fillBlankByDragging(page, 'carbon dioxide', 1);
  await fillBlankByDragging(page, 'light', 2);
  await fillBlankByDragging(page, 'glucose', 3);
  await fillBlankByDragging(page, 'nitrogen', 4);
  await submitExam(page);

  await expect(page.getByText('1.5 / 2', { exact: true }).first()).toBeVisible();
});
