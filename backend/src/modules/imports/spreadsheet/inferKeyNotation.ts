import { KEY_NOTATIONS, resolveKey, type KeyNotation } from './answerKeys.js';

export type KeyedRow = { key: string; options: string[] };

/** `keys` holds each row's option indexes as text, or null where the notation does not fit the row. */
export type KeyReading = { notation: KeyNotation; keys: (string | null)[]; fitCount: number };

// One typing mistake must not decide between two notations that both fit other rows.
const MIN_EVIDENCE_RATIO = 10;

function readKeys(rows: KeyedRow[], notation: KeyNotation): KeyReading {
  const keys = rows.map(({ key, options }) => resolveKey(key, options, notation, true)?.join() ?? null);
  return { notation, keys, fitCount: keys.filter((key) => key !== null).length };
}

export function haveConflictingKeys(left: KeyReading, right: KeyReading): boolean {
  return left.keys.some((key, index) => key !== null && (right.keys[index] ?? key) !== key);
}

function countExclusiveFits(reading: KeyReading, other: KeyReading): number {
  return reading.keys.filter((key, index) => key !== null && other.keys[index] === null).length;
}

function isPlausibleRival(rival: KeyReading, best: KeyReading): boolean {
  const evidenceForBest = countExclusiveFits(best, rival);
  const isRefuted =
    evidenceForBest > 0 && evidenceForBest >= MIN_EVIDENCE_RATIO * countExclusiveFits(rival, best);
  return !isRefuted && haveConflictingKeys(rival, best);
}

/** Returns the readings that the rows support, best first. More than one means that the author must choose. */
export function inferKeyNotations(rows: KeyedRow[]): KeyReading[] {
  const [best, ...rivals] = KEY_NOTATIONS.map((notation) => readKeys(rows, notation))
    .filter(({ fitCount }) => fitCount > 0)
    .sort((left, right) => right.fitCount - left.fitCount);
  return best ? [best, ...rivals.filter((rival) => isPlausibleRival(rival, best))] : [];
}
