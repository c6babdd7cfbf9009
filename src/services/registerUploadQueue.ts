import { createUploadQueue, type UploadQueue, type UploadQueueOptions } from '../sync/uploadQueue';
import { subscribeToForeground, subscribeToReconnect } from './appLifecycle';
import type { CoreServices } from './createCoreServices';

/** Creates a queue that follows the session, and retries at once on reconnecting and on returning to the app. */
export function registerUploadQueue<Payload>(
  core: CoreServices,
  options: UploadQueueOptions<Payload>,
): UploadQueue<Payload> {
  const queue = createUploadQueue(core, options);

  core.registerMemberData({
    ...queue.memberData,
    start(memberId) {
      const stopFunctions = [
        queue.memberData.start(memberId),
        subscribeToReconnect(queue.retryNow),
        subscribeToForeground(queue.retryNow),
      ];
      return () => stopFunctions.forEach((stop) => stop());
    },
  });
  return queue;
}
