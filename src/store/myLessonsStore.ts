import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '../lib/apiClient';
import { isApiError } from '../lib/apiError';
import * as lessonsApi from '../lib/lessonsApi';
import type { ContentImage } from '../lib/richText/contentAssets';
import type { ImageCache } from '../sync/imageCache';
import type { LessonCache, ReadingPosition, SavedLesson } from '../sync/lessonCache';
import { createSerialRunner } from '../utils/serialRunner';

export type MyLessonsState = {
  /** Most recently read or imported first. Null until `restore` resolves. */
  savedLessons: SavedLesson[] | null;
  restore: () => Promise<void>;
  /** Downloads new and changed lessons, and drops those that were removed or deleted elsewhere. */
  synchronize: () => Promise<void>;
  importLesson: (lessonId: string) => Promise<void>;
  removeLesson: (lessonId: string) => Promise<void>;
  /** Reads a saved lesson from disk, and any other from the server. */
  loadLesson: (lessonId: string) => Promise<lessonsApi.Lesson>;
  /** Scrolling back changes the row but not the progress. */
  savePosition: (lessonId: string, position: ReadingPosition) => Promise<void>;
  /** Removes the lessons and every cached image from this phone. */
  clear: () => Promise<void>;
};

export type MyLessonsStore = StoreApi<MyLessonsState>;

type Options = { apiClient: ApiClient; lessonCache: LessonCache; imageCache: ImageCache };

const START_POSITION: ReadingPosition = { rowIndex: 0, progress: 0 };

export function createMyLessonsStore({ apiClient, lessonCache, imageCache }: Options): MyLessonsStore {
  // A synchronization that overlapped an import would drop the new lesson as unknown to the server.
  const enqueueTransfer = createSerialRunner();
  const enqueueIndexUpdate = createSerialRunner();

  return createStore<MyLessonsState>()((set, get) => {
    const findSavedLesson = (lessonId: string) => get().savedLessons?.find(({ id }) => id === lessonId);

    function restore(): Promise<void> {
      return enqueueIndexUpdate(async () => {
        if (!get().savedLessons) set({ savedLessons: await lessonCache.readIndex() });
      });
    }

    /** Moves the lesson that `getEntry` returns to the front, or removes it when there is none. */
    async function updateIndex(
      lessonId: string,
      getEntry: (previous?: SavedLesson) => SavedLesson | undefined,
    ) {
      await restore();
      await enqueueIndexUpdate(async () => {
        const entry = getEntry(findSavedLesson(lessonId));
        const otherLessons = (get().savedLessons ?? []).filter(({ id }) => id !== lessonId);
        const savedLessons = entry ? [entry, ...otherLessons] : otherLessons;
        await lessonCache.writeIndex(savedLessons);
        set({ savedLessons });
      });
    }

    async function removeUnusedImages(images: ContentImage[] = []) {
      const usedImageIds = new Set(
        get().savedLessons?.flatMap((lesson) => lesson.images.map(({ id }) => id)),
      );
      await Promise.all(images.filter(({ id }) => !usedImageIds.has(id)).map(imageCache.remove));
    }

    /** The index is written last, so a listed lesson is always complete. */
    async function storeLesson(lesson: lessonsApi.Lesson) {
      const { sections: _sections, assets, ...summary } = lesson;
      const previousImages = findSavedLesson(lesson.id)?.images;
      for (const image of assets.images) await imageCache.download(image);
      await lessonCache.writeLesson(lesson);
      await updateIndex(lesson.id, (previous) => ({
        ...summary,
        images: assets.images,
        position: previous?.position ?? START_POSITION,
      }));
      await removeUnusedImages(previousImages);
    }

    async function discardLesson(lessonId: string) {
      const images = findSavedLesson(lessonId)?.images;
      await updateIndex(lessonId, () => undefined);
      await lessonCache.removeLesson(lessonId);
      await removeUnusedImages(images);
    }

    async function synchronize() {
      await restore();
      const importedLessons = await lessonsApi.listMyLessons(apiClient);
      for (const { id } of get().savedLessons ?? []) {
        if (!importedLessons.some((lesson) => lesson.id === id)) await discardLesson(id);
      }
      // A lesson whose image cannot be downloaded must not hold back the lessons after it.
      const errors: unknown[] = [];
      for (const { id, version, topicName } of importedLessons) {
        const saved = findSavedLesson(id);
        if (saved?.version === version && saved.topicName === topicName) continue;
        try {
          await storeLesson(await lessonsApi.getLesson(apiClient, id));
        } catch (error) {
          if (isApiError(error) && error.isNetworkError) throw error;
          errors.push(error);
        }
      }
      if (errors.length > 0) throw errors[0];
    }

    return {
      savedLessons: null,
      restore,
      synchronize: () => enqueueTransfer(synchronize),
      importLesson: (lessonId) =>
        enqueueTransfer(async () => storeLesson(await lessonsApi.importLesson(apiClient, lessonId))),
      removeLesson: (lessonId) =>
        enqueueTransfer(async () => {
          await lessonsApi.removeMyLesson(apiClient, lessonId);
          await discardLesson(lessonId);
        }),
      async loadLesson(lessonId) {
        await restore();
        if (!findSavedLesson(lessonId)) return lessonsApi.getLesson(apiClient, lessonId);
        const cachedLesson = await lessonCache.readLesson(lessonId);
        if (cachedLesson) return cachedLesson;
        const lesson = await lessonsApi.getLesson(apiClient, lessonId);
        await enqueueTransfer(() => storeLesson(lesson));
        return lesson;
      },
      async savePosition(lessonId, { rowIndex, progress }) {
        if (!findSavedLesson(lessonId)) return;
        await updateIndex(
          lessonId,
          (previous) =>
            previous && {
              ...previous,
              position: { rowIndex, progress: Math.max(progress, previous.position.progress) },
            },
        );
      },
      async clear() {
        const removeFiles = async () => {
          set({ savedLessons: null });
          await Promise.all([lessonCache.clear(), imageCache.clear()]);
        };
        await removeFiles();
        // Sign-out does not wait for a running download, whose files are removed when it ends.
        enqueueTransfer(removeFiles).catch(() => undefined);
      },
    };
  });
}
