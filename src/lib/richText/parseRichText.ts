import { type ASTNode, MarkdownIt, tokensToAST } from 'react-native-markdown-display';

import { scanCode } from '../contentTokens';
import type { BlockNode, InlineNode, TextMarks } from './document';
import { maskContent, type MaskedToken, unmaskText } from './maskContent';

const SYNTAX_PATTERN = /[\\`$*<[#\n]/;
// One line is an option or a short stem, where "> 5" and "1990." are text and not a quote or a list.
const BLOCK_SYNTAX_PATTERN = /\n|^#{2,6} /;

const markdownParser = MarkdownIt('zero').enable([
  'blockquote',
  'emphasis',
  'heading',
  'hr',
  'link',
  'list',
  'newline',
  'table',
]);
// %EF%B7%90 is an encoded placeholder: a URL must not consume a blank or a formula.
markdownParser.validateLink = (url) => /^https?:\/\//.test(url) && !url.includes('%EF%B7%90');

function isInlineNode(node: InlineNode | BlockNode): node is InlineNode {
  return node.type === 'text' || node.type === 'blank' || (node.type === 'formula' && !node.isBlock);
}

function convertToken(token: MaskedToken, marks: TextMarks): (InlineNode | BlockNode)[] {
  switch (token.type) {
    case 'text':
      return [{ type: 'text', text: token.source, marks }];
    case 'escape':
      return [{ type: 'text', text: token.character, marks }];
    case 'code': {
      const codeMarks = token.isBlock ? {} : { ...marks, isCode: true };
      const nodes = scanCode(token.code).flatMap((codeToken) => convertToken(codeToken, codeMarks));
      return token.isBlock ? [{ type: 'code', inlines: nodes.filter(isInlineNode) }] : nodes;
    }
    case 'script':
      return [];
    default:
      return [token];
  }
}

function convertInlineTree(root: ASTNode, tokens: MaskedToken[]): (InlineNode | BlockNode)[] {
  let script: TextMarks['script'];

  function convertNode(node: ASTNode, marks: TextMarks): (InlineNode | BlockNode)[] {
    if (node.type === 'softbreak' || node.type === 'hardbreak') return [{ type: 'text', text: '\n', marks }];
    if (node.type === 'text') {
      return unmaskText(node.content, tokens).flatMap((token) => {
        if (token.type === 'script') script = token.script;
        return convertToken(token, script ? { ...marks, script } : marks);
      });
    }
    const childMarks: TextMarks = {
      ...marks,
      ...(node.type === 'strong' && { isBold: true }),
      ...(node.type === 'em' && { isItalic: true }),
      ...(node.type === 'link' && { linkUrl: String(node.attributes.href) }),
    };
    return node.children.flatMap((child) => convertNode(child, childMarks));
  }

  return convertNode(root, {});
}

/** Joins neighbouring texts with the same marks, and removes the whitespace at both ends. */
function normalizeInlines(inlines: InlineNode[]): InlineNode[] {
  const merged: InlineNode[] = [];
  for (const node of inlines) {
    const previous = merged.at(-1);
    if (node.type === 'text' && previous?.type === 'text' && previous.marks === node.marks) {
      previous.text += node.text;
    } else {
      merged.push({ ...node });
    }
  }
  const [first] = merged;
  const last = merged.at(-1);
  if (first?.type === 'text') first.text = first.text.trimStart();
  if (last?.type === 'text') last.text = last.text.trimEnd();
  return merged.filter((node) => node.type !== 'text' || node.text !== '');
}

/** An image, a block formula or a code block divides the text around it into separate blocks. */
function convertTextBlock(type: 'paragraph' | 'heading', node: ASTNode, tokens: MaskedToken[]): BlockNode[] {
  const blocks: BlockNode[] = [];
  let pendingInlines: InlineNode[] = [];
  const flushInlines = () => {
    const inlines = normalizeInlines(pendingInlines);
    if (inlines.length > 0) blocks.push({ type, inlines });
    pendingInlines = [];
  };
  for (const child of convertInlineTree(node, tokens)) {
    if (isInlineNode(child)) {
      pendingInlines.push(child);
    } else {
      flushInlines();
      blocks.push(child);
    }
  }
  flushInlines();
  return blocks;
}

function convertBlock(node: ASTNode, tokens: MaskedToken[]): BlockNode[] {
  const convertChildren = (parent: ASTNode) =>
    parent.children.flatMap((child) => convertBlock(child, tokens));
  switch (node.type) {
    case 'bullet_list':
      return [{ type: 'list', firstNumber: null, items: node.children.map(convertChildren) }];
    case 'ordered_list': {
      const firstNumber = Number(node.attributes.start ?? 1);
      return [{ type: 'list', firstNumber, items: node.children.map(convertChildren) }];
    }
    case 'table': {
      const rowNodes = node.children.flatMap((rowGroup) => rowGroup.children);
      return [{ type: 'table', rows: rowNodes.map((row) => row.children.map(convertChildren)) }];
    }
    case 'blockquote':
      return [{ type: 'quote', blocks: convertChildren(node) }];
    case 'hr':
      return [{ type: 'rule' }];
    default:
      return convertTextBlock(node.type.startsWith('heading') ? 'heading' : 'paragraph', node, tokens);
  }
}

export function parseRichText(source: string): BlockNode[] {
  const text = source.trim();
  if (!text) return [];
  if (!SYNTAX_PATTERN.test(text))
    return [{ type: 'paragraph', inlines: [{ type: 'text', text, marks: {} }] }];

  const { markdown, tokens } = maskContent(text);
  const markdownTokens = BLOCK_SYNTAX_PATTERN.test(markdown)
    ? markdownParser.parse(markdown, {})
    : markdownParser.parseInline(markdown, {});
  return tokensToAST(markdownTokens).flatMap((node) => convertBlock(node, tokens));
}
