import { createMyLessonsStore, type MyLessonsStore } from '../store/myLessonsStore';
import { createImageCache, type ImageCache } from '../sync/imageCache';
import { createLessonCache } from '../sync/lessonCache';
import type { CoreServices } from './createCoreServices';

type MemberContent = { imageCache: ImageCache; myLessonsStore: MyLessonsStore };

export type ContentServices = { getMemberContent: (memberId: string) => MemberContent };

export function createContentServices(core: CoreServices): ContentServices {
  const contentByMemberId = new Map<string, MemberContent>();

  function createMemberContent(memberId: string): MemberContent {
    const { files } = core.device;
    const apiClient = core.getMemberApiClient(memberId);
    const imageCache = createImageCache({ memberId, files, resolveFileUrl: apiClient.resolveFileUrl });
    const lessonCache = createLessonCache(memberId, files);
    return { imageCache, myLessonsStore: createMyLessonsStore({ apiClient, lessonCache, imageCache }) };
  }

  function getMemberContent(memberId: string): MemberContent {
    const content = contentByMemberId.get(memberId) ?? createMemberContent(memberId);
    contentByMemberId.set(memberId, content);
    return content;
  }

  core.registerMemberData({
    async clearCachedContent(memberId) {
      await getMemberContent(memberId).myLessonsStore.getState().clear();
    },
  });

  return { getMemberContent };
}
