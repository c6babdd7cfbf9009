import type { DeviceServices } from './device/types';
import { createContentServices } from './services/createContentServices';
import { createCoreServices, type CoreServices } from './services/createCoreServices';
import { createPaperServices } from './services/createPaperServices';
import { createPlayerServices } from './services/createPlayerServices';
import { createProctorServices } from './services/createProctorServices';

export type AppServices = CoreServices & {
  player: ReturnType<typeof createPlayerServices>;
  paper: ReturnType<typeof createPaperServices>;
  proctor: ReturnType<typeof createProctorServices>;
  content: ReturnType<typeof createContentServices>;
};

/** Wires the API client, queues and stores. Each entry point and each test calls it once. */
export function createAppServices(device: DeviceServices): AppServices {
  const core = createCoreServices(device);
  return {
    ...core,
    player: createPlayerServices(core),
    paper: createPaperServices(core),
    proctor: createProctorServices(core),
    content: createContentServices(core),
  };
}
