import { buildLesson } from '../../../dev/fakeApi/rows/lessons';
import { createFormValues, listConflictFields, mergeConflict } from './lessonForm';

const buildSections = (...bodies: string[]) => bodies.map((body) => ({ title: '', body }));

describe('lesson conflicts', () => {
  it('takes only the chosen sections from the other author', () => {
    const mine = createFormValues(buildLesson({ sections: buildSections('my 1', 'my 2') }));
    const theirs = buildLesson({ sections: buildSections('their 1', 'their 2', 'their 3') });

    const { sections } = mergeConflict(mine, theirs, ['sections.1', 'sections.2']);

    expect(sections).toEqual(buildSections('my 1', 'their 2', 'their 3'));
  });

  it('shows the part of a long section that differs', () => {
    const commonText = 'word '.repeat(1000);
    const mine = createFormValues(buildLesson({ sections: buildSections(`${commonText}mine`) }));
    const theirs = buildLesson({ sections: buildSections(`${commonText}theirs`) });

    const field = listConflictFields(mine, 'Cell biology', theirs).at(-1);

    expect(field).toMatchObject({
      mine: expect.stringMatching(/^….*mine$/),
      theirs: expect.stringMatching(/^….*theirs$/),
    });
  });
});
