import type { Role } from './apiTypes';

export const ALL_ROLES = ['candidate', 'author', 'examiner', 'admin'] as const satisfies Role[];
