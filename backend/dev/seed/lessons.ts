import { randomUUID } from 'node:crypto';
import { requireBody } from '../apiClient.js';
import { uploadDiagrams, type SeedDiagrams } from './diagrams.js';
import { listSeedLessons } from './lessonTexts.js';
import type { SeedContext } from './seedContext.js';

const DAY_MS = 24 * 60 * 60 * 1000;

const { raw } = String;

function listIllustratedQuestions({ topicIds }: SeedContext, diagrams: SeedDiagrams): object[] {
  return [
    {
      type: 'single',
      topicId: topicIds['Cell biology'],
      stem: `Which structure releases energy by aerobic respiration?\n\n${diagrams.letteredCell}`,
      options: ['W', 'X', 'Y', 'Z'],
      correct: 1,
      explanation: `X is a **mitochondrion**. Its folded inner membrane gives the enzymes of respiration a large surface.\n\n${diagrams.cell}`,
      flashCard: 'Mitochondria are the site of aerobic respiration.',
    },
    {
      type: 'single',
      topicId: topicIds.Algebra,
      stem: `Which equation describes this curve?\n\n${diagrams.parabola}`,
      options: ['$y = x^2 + 2x - 3$', '$y = -x^2 + 2x + 3$', '$y = x^2 - 2x - 3$', '$y = x^2 - 4x + 3$'],
      correct: 2,
      explanation: 'The roots are $-1$ and $3$ and the curve opens upwards, so $$y = (x + 1)(x - 3)$$',
      flashCard: 'A curve with roots $p$ and $q$ is $y = a(x - p)(x - q)$.',
    },
    {
      type: 'fill',
      topicId: topicIds.Algebra,
      stem: raw`If $\frac{x}{3} + 2 = 7$, then $x =$ [[1]] and $\sqrt{x + 1} =$ [[2]].`,
      options: [],
      correct: [['15'], ['4']],
      explanation: raw`Subtract 2 and multiply by 3 to get $x = 15$. Then $\sqrt{16} = 4$.`,
      flashCard: 'Undo the operations in reverse order.',
    },
    {
      type: 'dragdrop',
      topicId: topicIds.Chemistry,
      stem: raw`In $\ce{2Mg + O2 -> 2MgO}$, magnesium is [[1]] and O<sub>2</sub> is [[2]].`,
      options: ['oxidised', 'reduced', 'neutralised', 'dissolved'],
      correct: [0, 1],
      explanation: raw`Magnesium loses electrons, and oxygen gains them: $$\ce{Mg -> Mg^2+ + 2e-}$$`,
      flashCard: 'Oxidation is loss of electrons. Reduction is gain.',
    },
  ];
}

async function seedIllustratedExam(context: SeedContext, diagrams: SeedDiagrams): Promise<void> {
  const { author, groupId, now } = context;
  const questionIds: string[] = [];
  for (const question of listIllustratedQuestions(context, diagrams)) {
    const saved = await requireBody(
      author.put(`/questions/${randomUUID()}`, { version: 0, marks: 2, ...question }),
    );
    questionIds.push(saved.id);
  }
  const exam = await requireBody(
    author.put(`/exams/${randomUUID()}`, {
      version: 0,
      kind: 'online',
      title: 'Diagrams and formulas',
      questionIds,
      durationMin: 10,
      allowPause: true,
      allowBookmark: true,
      proctored: false,
      opensAt: new Date(now.getTime() - DAY_MS),
      closesAt: new Date(now.getTime() + 30 * DAY_MS),
      candidateIds: [],
      groupIds: [groupId],
      answerRelease: 'afterSubmit',
      learnModeAvailability: 'always',
    }),
  );
  await requireBody(author.post(`/exams/${exam.id}/publish`));
}

export async function seedLessons(context: SeedContext): Promise<void> {
  const { server, author, candidate, topicIds, now } = context;
  const diagrams = await uploadDiagrams(author);
  const lessons = listSeedLessons(diagrams);

  for (const [index, { title, topicName, sections }] of lessons.entries()) {
    const ageInDays = lessons.length - index;
    server.clock.setTime(new Date(now.getTime() - ageInDays * DAY_MS));
    const lesson = await requireBody(
      author.put(`/lessons/${randomUUID()}`, {
        version: 0,
        topicId: topicIds[topicName],
        title,
        sections: sections.map((section) => ({ id: randomUUID(), ...section })),
      }),
    );
    if (ageInDays <= 2) await requireBody(candidate.put(`/my/lessons/${lesson.id}`));
  }
  await seedIllustratedExam(context, diagrams);
}
