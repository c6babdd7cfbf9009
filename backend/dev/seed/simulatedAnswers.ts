import { createHash } from 'node:crypto';
import type { Answer } from '../../src/modules/attempts/answers.js';
import type { AttemptQuestion } from '../../src/modules/attempts/schemas.js';
import type { SeedQuestion } from './questionBuilders.js';

/** Returns a number from 0 to 1 that depends only on `parts`, so that every seeded database looks the same. */
export function drawRatio(...parts: (string | number)[]): number {
  return createHash('sha256').update(parts.join()).digest().readUInt32BE() / 2 ** 32;
}

function misspellText(text: string, ratio: number): string {
  if (/^\d+$/.test(text)) return String(Number(text) + (ratio < 0.6 ? 1 : -1));
  return ratio < 0.6 && text.length > 3 ? text.slice(0, -2) + text.slice(-1) : `${text}o`;
}

/** Answers `displayed` by the text of `authored`'s key. A wrong answer has one mistake, chosen by `ratio`. */
export function simulateAnswer(
  displayed: AttemptQuestion,
  authored: SeedQuestion,
  isCorrect: boolean,
  ratio: number,
): Answer {
  const keyEntries = Array.isArray(authored.correct) ? authored.correct : [authored.correct];
  if (authored.type === 'fill') {
    const texts = keyEntries.map((acceptedTexts) => String([acceptedTexts].flat()[0]));
    return texts.map((text, index) =>
      isCorrect || index < texts.length - 1 ? text : misspellText(text, ratio),
    );
  }

  const keyTexts = keyEntries.map((index) => authored.options[Number(index)]);
  const distractors = authored.options.filter((text) => !keyTexts.includes(text));
  const chosenTexts = isCorrect
    ? keyTexts
    : [...keyTexts.slice(0, -1), distractors[Math.floor(ratio * distractors.length)]];
  const indexes = chosenTexts.map((text) => (text === undefined ? null : displayed.options.indexOf(text)));
  if (authored.type === 'dragdrop') return indexes;

  const chosenIndexes = indexes.filter((index) => index !== null);
  return authored.type === 'multi' ? chosenIndexes : (chosenIndexes[0] ?? 0);
}
