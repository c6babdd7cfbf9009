import { i18n } from '../../i18n';
import type { Lesson, LessonSection } from '../../lib/lessonsApi';
import { summarizeRichText } from '../../lib/richText/summarizeRichText';
import type { ConflictField } from '../ui';

export type LessonFormValues = { title: string; topicId: string | null; sections: LessonSection[] };

export const EMPTY_SECTION: LessonSection = { title: '', body: '' };

const SUMMARY_SOURCE_LENGTH = 400;
const CONFLICT_EXCERPT_LENGTH = 400;
const CONFLICT_CONTEXT_LENGTH = 60;

export function createFormValues(lesson?: Lesson): LessonFormValues {
  return {
    title: lesson?.title ?? '',
    topicId: lesson?.topicId ?? null,
    sections: lesson?.sections ?? [EMPTY_SECTION],
  };
}

export function summarizeSection({ body }: LessonSection): string {
  return summarizeRichText(body.slice(0, SUMMARY_SOURCE_LENGTH));
}

/** Returns the part of `section` where it starts to differ from `otherSection`. */
function describeDifference(section?: LessonSection, otherSection?: LessonSection): string {
  const [text = '', otherText = ''] = [section, otherSection].map(
    (each) => each && `${each.title}\n${each.body}`.trim(),
  );
  let commonLength = 0;
  while (commonLength < text.length && text[commonLength] === otherText[commonLength]) commonLength += 1;
  const start = Math.max(0, commonLength - CONFLICT_CONTEXT_LENGTH);
  const end = start + CONFLICT_EXCERPT_LENGTH;
  return `${start > 0 ? '…' : ''}${text.slice(start, end)}${end < text.length ? '…' : ''}`;
}

function listSectionIndexes(mine: LessonFormValues, theirs: Lesson): number[] {
  return Array.from(
    { length: Math.max(mine.sections.length, theirs.sections.length) },
    (_item, index) => index,
  );
}

export function listConflictFields(
  mine: LessonFormValues,
  myTopicName: string,
  theirs: Lesson,
): ConflictField<string>[] {
  return [
    { name: 'title', label: i18n.t('lessons.editor.title'), mine: mine.title, theirs: theirs.title },
    { name: 'topicId', label: i18n.t('lessons.editor.topic'), mine: myTopicName, theirs: theirs.topicName },
    ...listSectionIndexes(mine, theirs).map((index) => ({
      name: `sections.${index}`,
      label: i18n.t('lessons.sectionNumber', { number: index + 1 }),
      mine: describeDifference(mine.sections[index], theirs.sections[index]),
      theirs: describeDifference(theirs.sections[index], mine.sections[index]),
    })),
  ];
}

/** `theirFieldNames` are names from `listConflictFields`. */
export function mergeConflict(
  mine: LessonFormValues,
  theirs: Lesson,
  theirFieldNames: string[],
): LessonFormValues {
  const selectSource = (name: string) => (theirFieldNames.includes(name) ? theirs : mine);
  return {
    title: selectSource('title').title,
    topicId: selectSource('topicId').topicId,
    sections: listSectionIndexes(mine, theirs).flatMap(
      (index) => selectSource(`sections.${index}`).sections[index] ?? [],
    ),
  };
}
