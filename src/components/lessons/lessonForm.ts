import type { Lesson, LessonSection } from '../../lib/lessonsApi';
import { summarizeRichText } from '../../lib/richText/summarizeRichText';

export type LessonFormValues = { title: string; topicId: string | null; sections: LessonSection[] };

const SUMMARY_SOURCE_LENGTH = 400;

export function createEmptySection(id: string): LessonSection {
  return { id, title: '', body: '' };
}

export function selectFormValues({ title, topicId, sections }: Lesson): LessonFormValues {
  return { title, topicId, sections };
}

export function summarizeSection({ body }: LessonSection): string {
  return summarizeRichText(body.slice(0, SUMMARY_SOURCE_LENGTH));
}
