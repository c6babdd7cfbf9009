import { expectNoSeriousViolations } from '../support/accessibility';
import { openAppInPage } from '../support/app';
import { createDraftExam, createQuestion, createTopic } from '../support/authoring';
import { expect, test } from '../support/fixtures';

test('an author builds an exam and publishes it', async ({ page, institute, openApp }) => {
  const { admin } = institute;
  const candidate = await institute.addMember('candidate', 'Asha Rao');
  await createQuestion(admin, { topicId: await createTopic(admin, 'Cell biology') });

  await openApp(admin, { screen: 'ExamBuilder' });
  await page.getByLabel('Title').fill('Cells quiz');
  await page.getByRole('button', { name: /^Candidates:/ }).click();
  await page.getByRole('checkbox', { name: /Asha Rao/ }).click();
  await expectNoSeriousViolations(page);
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Pick questions' }).click();
  await page.getByRole('checkbox', { name: /Where are proteins assembled/ }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('radio', { name: /Class test/ }).click();
  await expectNoSeriousViolations(page);
  await page.getByRole('button', { name: 'Publish' }).click();
  await page.getByRole('button', { name: 'Publish now' }).click();

  await expect(page.getByRole('heading', { name: 'Cells quiz' })).toBeVisible();
  const { items } = await candidate.api.get('/my/exams');
  expect(items).toMatchObject([{ title: 'Cells quiz', canStart: true }]);
});

test('two authors who edit at once both keep their text', async ({ page, institute, openApp }) => {
  const { admin } = institute;
  const author = await institute.addMember('author', 'Ben Carter');
  const question = await createQuestion(admin, { topicId: await createTopic(admin, 'Cell biology') });
  const path = { id: question.id };

  await openApp(admin, { screen: 'QuestionEditor', params: { questionId: question.id } });
  await page.getByRole('textbox', { name: 'Question', exact: true }).fill('Which organelle builds proteins?');
  await author.api.put('/questions/{id}', {
    path,
    body: { ...question, explanation: 'Ribosomes read mRNA.' },
  });
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Keep these choices' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Question saved')).toBeVisible();
  expect(await admin.api.get('/questions/{id}', { path })).toMatchObject({
    stem: 'Which organelle builds proteins?',
    explanation: 'Ribosomes read mRNA.',
  });
});

test.describe('with the author in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('a candidate in India sees the opening time chosen across a daylight-saving change', async ({
    page,
    browser,
    institute,
    openApp,
  }) => {
    const { admin } = institute;
    const candidate = await institute.addMember('candidate', 'Asha Rao');
    const question = await createQuestion(admin, { topicId: await createTopic(admin, 'Cell biology') });
    // New York changes to daylight time between 8 and 14 March.
    const year = new Date().getFullYear() + 1;
    const { id: examId } = await createDraftExam(admin, {
      questionIds: [question.id],
      candidateIds: [candidate.member.id],
      opensAt: `${year}-03-05T14:00:00Z`,
      closesAt: `${year}-03-25T14:00:00Z`,
    });

    await openApp(admin, { screen: 'ExamBuilder', params: { examId } });
    await page.getByRole('button', { name: /^Opens: .*Mar 5, \d{4}, 9:00\sAM EST/ }).click();
    await page.getByTestId(`react-native-paper-dates-day-${year}-2-20`).click();
    await page.getByRole('button', { name: 'Done' }).click();
    await expect(page.getByRole('button', { name: /^Opens: .*Mar 20, \d{4}, 9:00\sAM EDT/ })).toBeVisible();
    await page.getByRole('button', { name: 'Publish' }).click();
    await page.getByRole('button', { name: 'Publish now' }).click();
    await expect(page.getByText('Exam published')).toBeVisible();

    const candidateContext = await browser.newContext({ timezoneId: 'Asia/Kolkata' });
    const candidatePage = await candidateContext.newPage();
    await openAppInPage(candidatePage, candidate, { screen: 'ExamIntroduction', params: { examId } });
    await expect(candidatePage.getByText(/Mar 20, \d{4}, 6:30\sPM GMT\+5:30/)).toBeVisible();
    await candidateContext.close();
  });
});
