import type { SeedContext } from './seedContext.js';

export async function seedLessons(_context: SeedContext): Promise<void> {}
