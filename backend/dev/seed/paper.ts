import type { SeedContext } from './seedContext.js';

export async function seedPaper(_context: SeedContext): Promise<void> {}
