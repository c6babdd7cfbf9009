export const ALL_ROLES = ['admin', 'author', 'examiner', 'candidate'] as const;

export type Role = (typeof ALL_ROLES)[number];

export const ADMIN_ROLES = ['admin'] as const;
export const AUTHOR_ROLES = ['admin', 'author'] as const;
export const EXAMINER_ROLES = ['admin', 'examiner'] as const;
export const STAFF_ROLES = ['admin', 'author', 'examiner'] as const;
export const CANDIDATE_ROLES = ['candidate'] as const;
