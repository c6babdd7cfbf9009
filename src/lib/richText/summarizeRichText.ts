import type { BlockNode, InlineNode } from './document';
import { parseRichText } from './parseRichText';

const TEX_SYMBOLS = new Map(
  Object.entries({
    alpha: 'α',
    beta: 'β',
    gamma: 'γ',
    delta: 'δ',
    Delta: 'Δ',
    theta: 'θ',
    lambda: 'λ',
    mu: 'μ',
    pi: 'π',
    rho: 'ρ',
    sigma: 'σ',
    omega: 'ω',
    Omega: 'Ω',
    times: '×',
    cdot: '·',
    div: '÷',
    pm: '±',
    le: '≤',
    leq: '≤',
    ge: '≥',
    geq: '≥',
    ne: '≠',
    neq: '≠',
    approx: '≈',
    infty: '∞',
    sqrt: '√',
    sum: '∑',
    int: '∫',
    circ: '°',
    to: '→',
    rightarrow: '→',
    quad: ' ',
    qquad: ' ',
    left: '',
    right: '',
    text: '',
    mathrm: '',
    mathbf: '',
    ce: '',
  }),
);

const SCRIPT_DIGITS = { sub: '₀₁₂₃₄₅₆₇₈₉', sup: '⁰¹²³⁴⁵⁶⁷⁸⁹' };

function convertScriptDigits(text: string, script: 'sub' | 'sup'): string {
  return text.replace(/\d/g, (digit) => SCRIPT_DIGITS[script].charAt(Number(digit)));
}

function parenthesizeTerm(term: string): string {
  return /[\s+-]/.test(term) ? `(${term})` : term;
}

/** Approximates a formula in plain text, for list rows and screen readers. */
export function summarizeTex(tex: string): string {
  return tex
    .replace(/([_^])(?:(\d)|\{(\d+)\})/g, (_match, operator: string, digit?: string, digits?: string) =>
      convertScriptDigits(digit ?? digits ?? '', operator === '_' ? 'sub' : 'sup'),
    )
    .replace(/\\sqrt\{([^{}]*)\}/g, (_match, radicand: string) => `√${parenthesizeTerm(radicand)}`)
    .replace(
      /\\[dt]?frac\{([^{}]*)\}\{([^{}]*)\}/g,
      (_match, numerator: string, denominator: string) =>
        `${parenthesizeTerm(numerator)}/${parenthesizeTerm(denominator)}`,
    )
    .replace(/\\([A-Za-z]+)/g, (_match, command: string) => TEX_SYMBOLS.get(command) ?? `${command} `)
    .replace(/\\[,;:! \\]/g, ' ')
    .replace(/[\\{}]/g, '')
    .trim();
}

export function summarizeInline(node: InlineNode): string {
  if (node.type === 'blank') return '____';
  if (node.type === 'formula') return summarizeTex(node.tex);
  return node.marks.script ? convertScriptDigits(node.text, node.marks.script) : node.text;
}

function summarizeBlock(block: BlockNode): string {
  switch (block.type) {
    case 'formula':
      return summarizeTex(block.tex);
    case 'image':
      return `[${block.altText || '…'}]`;
    case 'list':
      return summarizeBlocks(block.items.flat());
    case 'table':
      return summarizeBlocks(block.rows.flat(2));
    case 'quote':
      return summarizeBlocks(block.blocks);
    case 'rule':
      return '';
    default:
      return block.inlines.map(summarizeInline).join('');
  }
}

export function summarizeBlocks(blocks: BlockNode[]): string {
  return blocks.map(summarizeBlock).join(' ').replace(/\s+/g, ' ').trim();
}

/** Returns one line of plain text. */
export function summarizeRichText(source: string): string {
  return summarizeBlocks(parseRichText(source));
}
