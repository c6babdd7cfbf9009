import { assertRowCount } from '../files/ImportFileError.js';

export type AikenOption = { letter: string; text: string; isStarred: boolean };

export type AikenBlock = {
  line: number;
  stem: string;
  options: AikenOption[];
  key: string | null;
  explanation: string;
};

type TextLine = { number: number; text: string; followsEmptyLine: boolean };

export const OPTION_LINE_PATTERN = /^(\*\s*)?\(?([A-Za-z])(?:\)|[．、]|\.(?![A-Za-z]\.))\s*(\S.*)$/s;
export const KEY_LINE_PATTERN =
  /^(?:(?:correct|right)(?: answers?| option)?|answers?(?: key)?|ans|key|r[ée]ponse|respuesta|resposta|antwort|答案)\s*(?:[:：=]|\.\s|-\s)\s*(.*)$/is;
const EXPLANATION_LINE_PATTERN = /^(?:explanation|feedback|solution|rationale|解析)\s*[:：]\s*(.*)$/is;
export const QUESTION_NUMBER_PATTERN = /^(?:(?:Q|Question)\s*\.?\s*\d{1,5}\s*[.):]?|\d{1,5}[.)])\s+/i;

function createBlock(lines: TextLine[], line: number): AikenBlock {
  const stem = lines.map(({ text }) => text).join('\n');
  return { line: lines[0]?.number ?? line, stem, options: [], key: null, explanation: '' };
}

function splitParagraphs(lines: TextLine[]): TextLine[][] {
  const paragraphs: TextLine[][] = [];
  for (const line of lines) {
    if (line.followsEmptyLine || paragraphs.length === 0) paragraphs.push([]);
    paragraphs.at(-1)?.push(line);
  }
  return paragraphs;
}

/** The stem starts at the first numbered paragraph, or else is the last one. Earlier paragraphs are stray text. */
function splitPendingLines(lines: TextLine[]): { strayParagraphs: TextLine[][]; stemLines: TextLine[] } {
  const paragraphs = splitParagraphs(lines);
  const numberedIndex = paragraphs.findIndex(([first]) => QUESTION_NUMBER_PATTERN.test(first?.text ?? ''));
  const stemIndex = numberedIndex === -1 ? paragraphs.length - 1 : numberedIndex;
  return { strayParagraphs: paragraphs.slice(0, stemIndex), stemLines: paragraphs.slice(stemIndex).flat() };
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
      this.continueOrStartBlock(line).key = key;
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
    this.addBlocks(splitParagraphs(this.pendingLines).map((lines) => createBlock(lines, 0)));
    return this.blocks;
  }

  private getOpenBlock(): AikenBlock | undefined {
    const block = this.blocks.at(-1);
    return block?.key === null && block.options.length > 0 ? block : undefined;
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

  private readOption(line: TextLine, option: AikenOption): void {
    const openBlock = this.getOpenBlock();
    if (option.letter.toUpperCase() !== 'A') {
      this.continueOrStartBlock(line).options.push(option);
    } else if (openBlock && this.pendingLines.length === 0 && !line.followsEmptyLine) {
      // The letters restart, so the earlier lines ("A. Lincoln was…", "a) first statement") were the stem.
      const stemLines = openBlock.options.map(({ letter, text }) => `${letter}. ${text}`);
      openBlock.stem += `\n${stemLines.join('\n')}`;
      openBlock.options = [option];
    } else {
      this.startBlock(line).options.push(option);
    }
  }

  private continueOrStartBlock(line: TextLine): AikenBlock {
    const block = this.getOpenBlock();
    const lastOption = block?.options.at(-1);
    const startsOtherQuestion = this.pendingLines.some(
      ({ followsEmptyLine, text }) => followsEmptyLine || QUESTION_NUMBER_PATTERN.test(text),
    );
    if (!block || !lastOption || startsOtherQuestion) return this.startBlock(line);
    for (const { text } of this.pendingLines) lastOption.text += ` ${text}`;
    this.pendingLines = [];
    return block;
  }

  private startBlock(line: TextLine): AikenBlock {
    const { strayParagraphs, stemLines } = splitPendingLines(this.pendingLines);
    const block = createBlock(stemLines, line.number);
    this.addBlocks([...strayParagraphs.map((lines) => createBlock(lines, line.number)), block]);
    this.pendingLines = [];
    return block;
  }

  private addBlocks(blocks: AikenBlock[]): void {
    assertRowCount(this.blocks.length + blocks.length);
    this.blocks.push(...blocks);
  }
}

/** Splits options that share a line, set apart by a tab or two spaces: `A) Quito  B) Lima`. */
function splitInlineOptions(line: string): string[] {
  if (line === '') return [];
  return OPTION_LINE_PATTERN.test(line)
    ? line.split(/(?<=\t| {2})(?=\(?[B-Hb-h][).] )/).map((part) => part.trim())
    : [line];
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
