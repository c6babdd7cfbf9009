import { assertRowCount } from '../files/ImportFileError.js';
import { splitLabelledOptions } from '../text/optionLabels.js';

export type AikenOption = { letter: string; text: string; isStarred: boolean };

export type AikenBlock = {
  line: number;
  stem: string;
  options: AikenOption[];
  /** One entry per answer line. */
  keys: string[];
  explanation: string;
};

type TextLine = { number: number; text: string; followsEmptyLine: boolean };

export const OPTION_LINE_PATTERN = /^(\*\s*)?\(?([A-Za-z])(?:\)|[．、]|\.(?![A-Za-z]\.))\s*(\S.*)$/s;
const KEY_WORDS =
  '(?:the )?(?:(?:correct|right)(?: answers?| option)?|answers?(?: key)?|ans|key)(?: is)?|' +
  '(?:bonne )?r[ée]ponse|respuesta(?: correcta)?|resposta(?: correta)?|gabarito|(?:richtige )?antwort|答案';
// With no punctuation after the words, only a lone letter is a key: "Answer B", but not "Answer briefly".
export const KEY_LINE_PATTERN = new RegExp(
  String.raw`^(?:${KEY_WORDS})(?:\s*(?:[:：=]-?(?!\d)|[:：=]|[.–-]\s)\s*|\s+(?=\(?[a-z][).]?$))(.*)$`,
  'is',
);
const EXPLANATION_LINE_PATTERN = /^(?:explanation|feedback|solution|rationale|解析)\s*[:：]\s*(.*)$/is;
export const QUESTION_NUMBER_PATTERN = /^(?:(?:Q|Question)\s*\.?\s*\d{1,5}\s*[.):]?|\d{1,5}[.)])\s+/i;

export function getQuestionNumber(text: string): number | null {
  const label = QUESTION_NUMBER_PATTERN.exec(text)?.[0];
  return label ? Number(label.replace(/\D/g, '')) : null;
}

function createBlock(lines: TextLine[], line: number): AikenBlock {
  const stem = lines.map(({ text }) => text).join('\n');
  return { line: lines[0]?.number ?? line, stem, options: [], keys: [], explanation: '' };
}

/**
 * Returns the indexes of the lines that start a numbered question. A list of statements inside a stem
 * counts from 1 again, and so ends the search.
 */
function findQuestionStarts(lines: TextLine[]): number[] {
  const starts: number[] = [];
  let previousNumber: number | null = null;
  for (const [index, { text, followsEmptyLine }] of lines.entries()) {
    const number = getQuestionNumber(text);
    if (number === null) continue;
    const startsParagraph = followsEmptyLine || index === 0;
    if (previousNumber !== null && number !== previousNumber + 1) break;
    // Inside a paragraph, "1." starts a list, and so does a "2." that has the question itself after it.
    if (!startsParagraph && (number === 1 || (previousNumber === 1 && index < lines.length - 1))) break;
    starts.push(index);
    previousNumber = number;
  }
  return starts;
}

/** Splits into paragraphs and numbered questions. The last numbered question keeps the paragraphs after it. */
function splitPassages(lines: TextLine[]): TextLine[][] {
  const questionStarts = new Set(findQuestionStarts(lines));
  const lastStart = [...questionStarts].at(-1) ?? Infinity;
  const passages: TextLine[][] = [];
  for (const [index, line] of lines.entries()) {
    if (index === 0 || questionStarts.has(index) || (line.followsEmptyLine && index < lastStart)) {
      passages.push([]);
    }
    passages.at(-1)?.push(line);
  }
  return passages;
}

/** Groups lines into questions. Text is held back until the next option or key line shows what it belongs to. */
class AikenBlockReader {
  private readonly blocks: AikenBlock[] = [];
  private pendingLines: TextLine[] = [];

  readLine(line: TextLine): void {
    const key = KEY_LINE_PATTERN.exec(line.text)?.[1];
    const explanation = EXPLANATION_LINE_PATTERN.exec(line.text)?.[1];
    const [, star, letter, text] = OPTION_LINE_PATTERN.exec(line.text) ?? [];
    const lastBlock = this.blocks.at(-1);

    if (key !== undefined) {
      const isFurtherKey = lastBlock?.keys.length && this.pendingLines.length === 0;
      (isFurtherKey ? lastBlock : this.continueOrStartBlock(line)).keys.push(key);
    } else if (lastBlock?.keys.at(-1) === '' && /^\(?[a-z][).]?$/i.test(line.text)) {
      lastBlock.keys.splice(-1, 1, line.text);
    } else if (explanation !== undefined && lastBlock && this.pendingLines.length === 0) {
      lastBlock.explanation = explanation || ' ';
    } else if (letter && text && this.isOptionPosition(letter)) {
      this.readOption(line, { letter, text, isStarred: star !== undefined });
    } else if (lastBlock?.explanation && this.isExplanationContinuation(line)) {
      lastBlock.explanation += `\n${line.text}`;
    } else {
      this.pendingLines.push(line);
    }
  }

  finish(): AikenBlock[] {
    this.addBlocks(splitPassages(this.pendingLines).map((lines) => createBlock(lines, 0)));
    return this.blocks;
  }

  private getOpenBlock(): AikenBlock | undefined {
    const block = this.blocks.at(-1);
    return block?.keys.length === 0 && block.options.length > 0 ? block : undefined;
  }

  /** Before the first option, a line such as "I. Mitosis" or "E. coli is…" is part of the stem. */
  private isOptionPosition(letter: string): boolean {
    if (letter.toUpperCase() === 'A') return true;
    return this.getOpenBlock() !== undefined && !this.pendingLines.some((line) => line.followsEmptyLine);
  }

  private isExplanationContinuation(line: TextLine): boolean {
    return (
      this.pendingLines.length === 0 && !line.followsEmptyLine && !QUESTION_NUMBER_PATTERN.test(line.text)
    );
  }

  /** When the letters restart, the earlier lines ("A. Lincoln was…", "a) first statement") may be the stem. */
  private areOptionsPartOfStem(block: AikenBlock, line: TextLine, { letter }: AikenOption): boolean {
    if (this.pendingLines.length === 0 && !line.followsEmptyLine) return true;
    const isOtherCase = block.options[0]?.letter !== letter;
    const hasKey = block.options.some(({ isStarred }) => isStarred);
    return isOtherCase && !hasKey && !this.hasPendingQuestion();
  }

  private hasPendingQuestion(): boolean {
    return this.pendingLines.some(
      ({ followsEmptyLine, text }) => followsEmptyLine || QUESTION_NUMBER_PATTERN.test(text),
    );
  }

  private readOption(line: TextLine, option: AikenOption): void {
    const openBlock = this.getOpenBlock();
    if (option.letter.toUpperCase() !== 'A') {
      this.continueOrStartBlock(line).options.push(option);
    } else if (openBlock && this.areOptionsPartOfStem(openBlock, line, option)) {
      const stemLines = [
        ...openBlock.options.map(({ letter, text }) => `${letter}. ${text}`),
        ...this.pendingLines.map(({ text }) => text),
      ];
      openBlock.stem += `\n${stemLines.join('\n')}`;
      openBlock.options = [option];
      this.pendingLines = [];
    } else {
      this.startBlock(line).options.push(option);
    }
  }

  private continueOrStartBlock(line: TextLine): AikenBlock {
    const block = this.getOpenBlock();
    const lastOption = block?.options.at(-1);
    if (!block || !lastOption || this.hasPendingQuestion()) return this.startBlock(line);
    for (const { text } of this.pendingLines) lastOption.text += ` ${text}`;
    this.pendingLines = [];
    return block;
  }

  private startBlock(line: TextLine): AikenBlock {
    const passages = splitPassages(this.pendingLines);
    const block = createBlock(passages.pop() ?? [], line.number);
    this.addBlocks([...passages.map((lines) => createBlock(lines, line.number)), block]);
    this.pendingLines = [];
    return block;
  }

  private addBlocks(blocks: AikenBlock[]): void {
    assertRowCount(this.blocks.length + blocks.length);
    this.blocks.push(...blocks);
  }
}

/** Splits options that share a line: `A) Quito B) Lima`. */
function splitInlineOptions(line: string): string[] {
  if (line === '') return [];
  if (!OPTION_LINE_PATTERN.test(line)) return [line];
  return line.split(/(?<=\t| {2})(?=\(?[B-Hb-h][).] )/).flatMap((part) => {
    const options = splitLabelledOptions(part.trim());
    // After one space, a single "B." may end a sentence or be an initial: "A. Susan B. Anthony".
    return options.length === 2 && /^[a-z]\./i.test(part) ? [part.trim()] : options;
  });
}

export function splitAikenBlocks(text: string): AikenBlock[] {
  const reader = new AikenBlockReader();
  let followsEmptyLine = false;
  for (const [index, rawLine] of text.split('\n').entries()) {
    const lineText = rawLine.trim();
    for (const [partIndex, part] of splitInlineOptions(lineText).entries()) {
      reader.readLine({
        number: index + 1,
        text: part,
        followsEmptyLine: followsEmptyLine && partIndex === 0,
      });
    }
    followsEmptyLine = lineText === '';
  }
  return reader.finish();
}
