import type { SeedContext } from './seedContext.js';

export async function seedAttempts(_context: SeedContext): Promise<void> {}
