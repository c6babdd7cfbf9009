import type { FileCache } from '../device/types';
import type { Lesson, LessonSummary } from '../lib/lessonsApi';
import type { ContentImage } from '../lib/richText/contentAssets';
import { parseStoredJson } from './jsonStorage';

/** `rowIndex` is the row that the reader opens at, and `progress` the fraction read, from 0 to 1. */
export type ReadingPosition = { rowIndex: number; progress: number };

export type SavedLesson = LessonSummary & { images: ContentImage[]; position: ReadingPosition };

/** One member's My Lessons on disk: an index file and a file per lesson. */
export type LessonCache = {
  readIndex: () => Promise<SavedLesson[]>;
  writeIndex: (savedLessons: SavedLesson[]) => Promise<void>;
  readLesson: (lessonId: string) => Promise<Lesson | null>;
  writeLesson: (lesson: Lesson) => Promise<void>;
  removeLesson: (lessonId: string) => Promise<void>;
  clear: () => Promise<void>;
};

export function createLessonCache(memberId: string, files: FileCache): LessonCache {
  const directory = `lessons/${memberId}`;
  const getPath = (name: string) => `${directory}/${name}.json`;

  async function readJson<Value>(name: string): Promise<Value | null> {
    // A truncated file counts as missing, so the lesson is downloaded again.
    return parseStoredJson<Value>(await files.readText(getPath(name))) ?? null;
  }

  return {
    readIndex: async () => (await readJson<SavedLesson[]>('index')) ?? [],
    writeIndex: (savedLessons) => files.writeText(getPath('index'), JSON.stringify(savedLessons)),
    readLesson: (lessonId) => readJson<Lesson>(lessonId),
    writeLesson: (lesson) => files.writeText(getPath(lesson.id), JSON.stringify(lesson)),
    removeLesson: (lessonId) => files.remove(getPath(lessonId)),
    clear: () => files.remove(directory),
  };
}
