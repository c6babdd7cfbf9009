import type { SeedContext } from './seedContext.js';

export async function seedMonitor(_context: SeedContext): Promise<void> {}
