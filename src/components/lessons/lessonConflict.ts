import { i18n } from '../../i18n';
import type { LessonSection } from '../../lib/lessonsApi';
import type { ConflictField } from '../ui';
import type { LessonFormValues } from './lessonForm';

type LessonVersion = LessonFormValues & { topicName: string };

const EXCERPT_LENGTH = 400;
const EXCERPT_CONTEXT_LENGTH = 60;

function findSection(version: LessonFormValues | undefined, sectionId: string): LessonSection | undefined {
  return version?.sections.find(({ id }) => id === sectionId);
}

function getSectionText(section: LessonSection | undefined): string {
  return section ? `${section.title}\n${section.body}`.trim() : '';
}

function getSectionLabel(section: LessonSection | undefined): string {
  return section?.title || i18n.t('lessons.editor.untitledSection');
}

/** Returns the part of `text` where it starts to differ from `otherText`. */
function excerptDifference(text: string, otherText: string): string {
  let commonLength = 0;
  while (commonLength < text.length && text[commonLength] === otherText[commonLength]) commonLength += 1;
  const start = Math.max(0, commonLength - EXCERPT_CONTEXT_LENGTH);
  const end = start + EXCERPT_LENGTH;
  return `${start > 0 ? '…' : ''}${text.slice(start, end)}${end < text.length ? '…' : ''}`;
}

/** The IDs in the order of `primary`. One that only `secondary` has follows its predecessor there. */
function mergeSectionIds(primary: LessonFormValues, secondary: LessonFormValues): string[] {
  const sectionIds = primary.sections.map(({ id }) => id);
  let previousIndex = -1;
  for (const { id } of secondary.sections) {
    if (!sectionIds.includes(id)) sectionIds.splice(previousIndex + 1, 0, id);
    previousIndex = sectionIds.indexOf(id);
  }
  return sectionIds;
}

/** `original` is the version that both authors started from. */
export function listConflictFields(
  mine: LessonVersion,
  theirs: LessonVersion,
  original?: LessonVersion,
): ConflictField<string>[] {
  const createField = (name: string, label: string, describe: (version: LessonVersion) => string) => ({
    name,
    label,
    mine: describe(mine),
    theirs: describe(theirs),
    original: original && describe(original),
  });

  // Numbered by the position in `mine`, because headings are optional and need not be distinct.
  const describeOrder = ({ sections }: LessonVersion) =>
    sections
      .filter(({ id }) => findSection(mine, id) && findSection(theirs, id))
      .map(
        ({ id }) =>
          `${mine.sections.findIndex((section) => section.id === id) + 1}. ${getSectionLabel(findSection(mine, id))}`,
      )
      .join('\n');

  function createSectionField(id: string): ConflictField<string> {
    const label = getSectionLabel(findSection(mine, id) ?? findSection(theirs, id));
    const field = createField(id, label, (version) => getSectionText(findSection(version, id)));
    const myExcerpt = excerptDifference(field.mine, field.theirs);
    const theirExcerpt = excerptDifference(field.theirs, field.mine);
    return {
      ...field,
      mine: myExcerpt,
      theirs: theirExcerpt,
      original: field.original === field.mine ? myExcerpt : undefined,
    };
  }

  return [
    createField('title', i18n.t('lessons.editor.title'), ({ title }) => title),
    createField('topicId', i18n.t('lessons.editor.topic'), ({ topicName }) => topicName),
    createField('order', i18n.t('lessons.editor.sectionOrder'), describeOrder),
    ...mergeSectionIds(mine, theirs).map(createSectionField),
  ];
}

/** `theirFieldNames` are names from `listConflictFields`. */
export function mergeConflict(
  mine: LessonFormValues,
  theirs: LessonFormValues,
  theirFieldNames: string[],
): LessonFormValues {
  const selectVersion = (name: string) => (theirFieldNames.includes(name) ? theirs : mine);
  const sectionIds = theirFieldNames.includes('order')
    ? mergeSectionIds(theirs, mine)
    : mergeSectionIds(mine, theirs);
  return {
    title: selectVersion('title').title,
    topicId: selectVersion('topicId').topicId,
    sections: sectionIds.flatMap((id) => findSection(selectVersion(id), id) ?? []),
  };
}
