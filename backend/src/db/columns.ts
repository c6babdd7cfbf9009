import { numeric, timestamp } from 'drizzle-orm/pg-core';

export const instantColumn = () => timestamp({ withTimezone: true, precision: 3 });

export const marksColumn = () => numeric({ precision: 9, scale: 2, mode: 'number' });
