import type { ApiClient } from '../lib/apiClient';

/** How one feature's per-member queues and caches follow the session. */
export type MemberDataHandler = {
  /** Runs when the member becomes active. The returned function runs when they no longer are. */
  start?: (memberId: string) => () => void;
  countUnsentItems?: (memberId: string) => Promise<number>;
  /** One delivery pass for a signed-out member. `apiClient` carries their retained token. */
  deliverUnsentItems?: (memberId: string, apiClient: ApiClient) => Promise<void>;
  /** Runs at sign-out, but not when the session expires. It must keep unsent items. */
  clearCachedContent?: (memberId: string) => Promise<void>;
};

export type MemberData = Required<MemberDataHandler> & { register: (handler: MemberDataHandler) => void };

/** Combines the registered handlers into one. A handler that fails does not stop the others. */
export function createMemberData(): MemberData {
  const handlers: MemberDataHandler[] = [];

  return {
    register(handler) {
      handlers.push(handler);
    },
    start(memberId) {
      const stopFunctions = handlers.map((handler) => handler.start?.(memberId));
      return () => stopFunctions.forEach((stop) => stop?.());
    },
    async countUnsentItems(memberId) {
      const counts = await Promise.all(handlers.map((handler) => handler.countUnsentItems?.(memberId)));
      return counts.reduce<number>((total, count = 0) => total + count, 0);
    },
    async deliverUnsentItems(memberId, apiClient) {
      await Promise.allSettled(handlers.map((handler) => handler.deliverUnsentItems?.(memberId, apiClient)));
    },
    async clearCachedContent(memberId) {
      await Promise.allSettled(handlers.map((handler) => handler.clearCachedContent?.(memberId)));
    },
  };
}
