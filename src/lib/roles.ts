import type { Role } from './apiTypes';

export const ALL_ROLES = ['candidate', 'author', 'examiner', 'admin'] as const satisfies Role[];
export const ADMIN_ROLES = ['admin'] as const satisfies Role[];
export const AUTHOR_ROLES = ['admin', 'author'] as const satisfies Role[];
export const EXAMINER_ROLES = ['admin', 'examiner'] as const satisfies Role[];
export const CANDIDATE_ROLES = ['candidate'] as const satisfies Role[];
export const AUTHOR_AND_CANDIDATE_ROLES = [...AUTHOR_ROLES, ...CANDIDATE_ROLES] as const;
