import { buildLesson } from '../../../dev/fakeApi/rows/lessons';
import { listConflictFields, mergeConflict } from './lessonConflict';

/** The first letter of each body is the section's ID. */
function buildVersion(...bodies: string[]) {
  return buildLesson({ sections: bodies.map((body) => ({ id: body[0], title: '', body })) });
}

/** Merges with the sheet's default choices: theirs wherever mine is unchanged. */
function mergeByDefault(original: string[], mine: string[], theirs: string[]): string[] {
  const [myVersion, theirVersion] = [buildVersion(...mine), buildVersion(...theirs)];
  const fields = listConflictFields(myVersion, theirVersion, buildVersion(...original));
  const theirFieldNames = fields.filter((field) => field.mine === field.original).map(({ name }) => name);
  return mergeConflict(myVersion, theirVersion, theirFieldNames).sections.map(({ body }) => body);
}

describe('lesson conflicts', () => {
  it("keeps both authors' edits to different sections", () => {
    expect(mergeByDefault(['a', 'b'], ['a mine', 'b'], ['a', 'b theirs'])).toEqual(['a mine', 'b theirs']);
  });

  it('keeps the sections that each author added, where they added them', () => {
    expect(mergeByDefault(['a', 'b'], ['a', 'm', 'b'], ['t', 'a', 'b'])).toEqual(['t', 'a', 'm', 'b']);
  });

  it('applies my edit to a section that the other author moved', () => {
    expect(mergeByDefault(['a', 'b'], ['a mine', 'b'], ['b', 'a'])).toEqual(['b', 'a mine']);
  });

  it('keeps a section that I edited and the other author removed', () => {
    expect(mergeByDefault(['a', 'b'], ['a mine', 'b'], ['b'])).toEqual(['a mine', 'b']);
  });

  it('shows the part of a long section that differs', () => {
    const commonText = 'word '.repeat(1000);

    const fields = listConflictFields(buildVersion(`${commonText}mine`), buildVersion(`${commonText}theirs`));

    expect(fields.at(-1)).toMatchObject({
      mine: expect.stringMatching(/^….*mine$/),
      theirs: expect.stringMatching(/^….*theirs$/),
    });
  });
});
