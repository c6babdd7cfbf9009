import { uploadImage } from '../support/contentImages';
import {
  DRAG_DROP_QUESTION,
  FILL_QUESTION,
  pressButton,
  publishExamForCandidate,
  SINGLE_QUESTION,
  startExam,
} from '../support/examPlayer';
import { expect, test } from '../support/fixtures';

const { raw } = String;

test('rich content in questions', async ({ page, gallery, institute, openApp }) => {
  const image = await uploadImage(institute.admin, 'icon.png', 'A tick');
  const twoBlanks = { ...FILL_QUESTION, correct: [['4'], ['9']] };
  const questions = {
    formulas: {
      ...SINGLE_QUESTION,
      stem: raw`Given $\frac{dy}{dx} = \sqrt{x}$, expand $$(a + b)^5 = a^5 + 5a^4b + 10a^3b^2 + \ldots + b^5$$ $$\begin{pmatrix} 1 & 2 \\ 3 & 4 \\ 5 & 6 \end{pmatrix}$$`,
      options: [
        raw`$\int_0^1 x^2\,dx$`,
        '2 * 3 * 4, a_b_c, <div>, $5 and $10',
        'H<sub>2</sub>O and *x*<sup>2</sup>',
      ],
    },
    'option-images': { ...SINGLE_QUESTION, stem: 'Which is a tick?', options: [image, 'Neither'] },
    table: {
      ...twoBlanks,
      stem: 'Complete the table.\n\n| $x$ | $x^2$ |\n| --- | --- |\n| 2 | [[1]] |\n| 3 | [[2]] |',
    },
    code: {
      ...twoBlanks,
      stem: 'Print `n` squares.\n```python\nfor n in range([[1]]):\n    print(n ** [[2]])\n```',
    },
    chips: {
      ...DRAG_DROP_QUESTION,
      stem: raw`$\ce{2H2 + O2 ->}$ [[1]], so **hydrogen** is [[2]].`,
      options: [raw`$\ce{2H2O}$`, 'oxidised', 'H<sub>2</sub>O<sub>2</sub>'],
      correct: [0, 1],
    },
  };
  const { candidate } = await publishExamForCandidate(institute, Object.values(questions));
  await openApp(candidate);
  await startExam(page);

  for (const [index, name] of Object.keys(questions).entries()) {
    if (index > 0) await pressButton(page, 'Next');
    await expect(page.getByText(`Question ${index + 1} of`)).toBeVisible();
    await gallery.capture(name);
  }
});
