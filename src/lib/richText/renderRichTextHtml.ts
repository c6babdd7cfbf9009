import { lightColors } from '../../theme';
import { type ContentAssets, findFormula } from './contentAssets';
import type { BlockNode, FormulaNode, ImageNode, InlineNode, TextNode } from './document';
import { parseRichText } from './parseRichText';

export type RichTextHtmlOptions = {
  /** By image ID. On iOS, expo-print displays no local file and does not wait for a remote one. */
  imageDataUris: Record<string, string>;
  /** Returns HTML. Without it, a blank is printed as typed. */
  renderBlank?: (blankNumber: number) => string;
};

type RenderContext = RichTextHtmlOptions & { assets: ContentAssets };

export const RICH_TEXT_CSS = `
.rich-text { overflow-wrap: anywhere; min-width: 0; }
.rich-text > *, .rich-text blockquote > * { margin: 0; }
.rich-text > * + *, .rich-text blockquote > * + * { margin-top: 0.5em; }
.rich-text li p, .rich-text td p, .rich-text th p { margin: 0; }
.rich-text p, .rich-text pre { white-space: pre-wrap; }
.rich-text img { display: block; max-width: 100%; max-height: 65mm; break-inside: avoid; }
.rich-text svg { max-width: 100%; }
.rich-text .formula-block { text-align: center; break-inside: avoid; }
.rich-text table { border-collapse: collapse; }
.rich-text th, .rich-text td { border: 1px solid ${lightColors.border}; padding: 0.25em 0.6em; text-align: left; }
.rich-text pre, .rich-text code { font-family: monospace; background: ${lightColors.muted}; }
.rich-text pre { padding: 0.5em; }
.rich-text blockquote { border-left: 3px solid ${lightColors.primary}; padding-left: 0.75em; }
`;

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function wrapInTag(tagName: string, html: string): string {
  return `<${tagName}>${html}</${tagName}>`;
}

function renderText({ text, marks }: TextNode): string {
  const tagNames = [marks.isCode && 'code', marks.script, marks.isItalic && 'em', marks.isBold && 'strong'];
  return tagNames.reduce<string>(
    (html, tagName) => (tagName ? wrapInTag(tagName, html) : html),
    escapeHtml(text),
  );
}

function renderFormula(node: FormulaNode, assets: ContentAssets): string {
  const formula = findFormula(assets, node);
  if (!formula) return wrapInTag('code', escapeHtml(node.tex));
  const style = `width:${formula.widthEm}em;height:${formula.heightEm}em;vertical-align:${-formula.depthEm}em`;
  return formula.svg.replace('<svg ', `<svg style="${style}" `);
}

function renderImage({ imageId, altText }: ImageNode, { imageDataUris }: RenderContext): string {
  const dataUri = imageDataUris[imageId];
  if (!dataUri) return wrapInTag('p', escapeHtml(`[${altText}]`));
  return `<img src="${escapeHtml(dataUri)}" alt="${escapeHtml(altText)}">`;
}

function renderInline(node: InlineNode, context: RenderContext): string {
  if (node.type === 'text') return renderText(node);
  if (node.type === 'formula') return renderFormula(node, context.assets);
  return context.renderBlank?.(node.blankNumber) ?? node.source;
}

const TEXT_BLOCK_TAG_NAMES = { paragraph: 'p', heading: 'h4', code: 'pre' };

function renderBlock(block: BlockNode, context: RenderContext): string {
  const renderContainer = (tagName: string, blocks: BlockNode[]) =>
    wrapInTag(tagName, blocks.map((child) => renderBlock(child, context)).join(''));
  switch (block.type) {
    case 'formula':
      return `<div class="formula-block">${renderFormula(block, context.assets)}</div>`;
    case 'image':
      return renderImage(block, context);
    case 'list': {
      const items = block.items.map((item) => renderContainer('li', item)).join('');
      return block.firstNumber === null
        ? wrapInTag('ul', items)
        : `<ol start="${block.firstNumber}">${items}</ol>`;
    }
    case 'table': {
      const rows = block.rows.map((cells, rowIndex) =>
        wrapInTag('tr', cells.map((cell) => renderContainer(rowIndex === 0 ? 'th' : 'td', cell)).join('')),
      );
      return wrapInTag('table', rows.join(''));
    }
    case 'quote':
      return renderContainer('blockquote', block.blocks);
    case 'rule':
      return '<hr>';
    default: {
      const html = block.inlines.map((node) => renderInline(node, context)).join('');
      return wrapInTag(TEXT_BLOCK_TAG_NAMES[block.type], html);
    }
  }
}

/** The document must include `RICH_TEXT_CSS`. */
export function renderRichTextHtml(
  source: string,
  assets: ContentAssets,
  options: RichTextHtmlOptions,
): string {
  const context = { ...options, assets };
  const blocks = parseRichText(source).map((block) => renderBlock(block, context));
  return `<div class="rich-text">${blocks.join('')}</div>`;
}
