import { scanContent } from '../content/contentTokens.js';
import type { LessonSection } from './tables.js';

// Study material is read more slowly than prose.
const WORDS_PER_MINUTE = 150;

type LessonContent = { title: string; sections: LessonSection[] };

function listWords({ title, sections }: LessonContent): string[] {
  const tokens = sections.flatMap(({ body }) => scanContent(body));
  const bodyText = tokens
    .map((token) => (token.type === 'image' ? ` ${token.altText} ` : token.source))
    .join('');
  const text = [title, ...sections.map((section) => section.title), bodyText].join(' ');
  return text.normalize('NFC').toLowerCase().match(/\S+/g) ?? [];
}

/** Returns the columns that derive from a lesson's content. */
export function describeLessonContent(content: LessonContent): {
  sectionCount: number;
  readingTimeMin: number;
  searchText: string;
} {
  const words = listWords(content);
  return {
    sectionCount: content.sections.length,
    readingTimeMin: Math.ceil(words.length / WORDS_PER_MINUTE),
    searchText: [...new Set(words)].join(' '),
  };
}
