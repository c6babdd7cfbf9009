import type { LiteElement } from 'mathjax-full/js/adaptors/lite/Element.js';
import type { LiteText } from 'mathjax-full/js/adaptors/lite/Text.js';

import type { Formula } from './schemas.js';

type Attributes = Record<string, string>;

const UNITS_PER_EM = 1000;
const TABLE_RULE_ATTRIBUTES = { fill: 'none', 'stroke-width': '70' };
// MathJax draws the straight part of a stretched delimiter 1.5 times too long and clips it.
const EXTENDER_SCALE = (1 / 1.5).toFixed(4);

// TeX can attach links and styles to its output, so only geometry is copied.
const ALLOWED_ELEMENTS = new Set(['g', 'path', 'rect', 'line', 'text']);
const ALLOWED_ATTRIBUTES = new Set(
  'd transform x y x1 y1 x2 y2 width height fill stroke-width font-size'.split(' '),
);

function escapeXml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('"', '&quot;');
}

function parseViewBox(viewBox: string): { left: number; top: number; width: number; height: number } {
  const [left = 0, top = 0, width = 0, height = 0] = viewBox.split(' ').map(Number);
  return { left, top, width, height };
}

/** react-native-svg neither positions nor clips a nested <svg>, so its glyph is scaled to fit instead. */
function getExtenderTransform(extender: LiteElement): string {
  const { x, y, viewBox = '' } = extender.attributes as Attributes;
  const { left, top, width, height } = parseViewBox(viewBox);
  const scale = left === 0 ? `1,${EXTENDER_SCALE}` : `${EXTENDER_SCALE},1`;
  const formatCenter = (originX: number, originY: number, sign: number) =>
    `${(sign * (originX + width / 2)).toFixed(1)},${(sign * (originY + height / 2)).toFixed(1)}`;
  return `translate(${formatCenter(Number(x), Number(y), 1)}) scale(${scale}) translate(${formatCenter(left, top, -1)})`;
}

function selectAttributes(element: LiteElement): Attributes {
  if (element.kind === 'svg') return { transform: getExtenderTransform(element) };
  const attributes = element.attributes as Attributes;
  const allowedEntries = Object.entries(attributes).filter(
    ([name, value]) => ALLOWED_ATTRIBUTES.has(name) && (name !== 'fill' || value === 'none'),
  );
  const isTableRule = 'data-frame' in attributes || 'data-line' in attributes;
  return { ...Object.fromEntries(allowedEntries), ...(isTableRule && TABLE_RULE_ATTRIBUTES) };
}

function serializeNode(node: LiteElement | LiteText): string {
  if ('value' in node) return escapeXml(node.value);
  // Without its colour, a background would cover the formula.
  if ('data-bgcolor' in node.attributes) return '';
  const children = node.children.map(serializeNode).join('');
  const tagName = ALLOWED_ELEMENTS.has(node.kind) ? node.kind : 'g';
  const attributes = Object.entries(selectAttributes(node))
    .map(([name, value]) => ` ${name}="${escapeXml(String(value))}"`)
    .join('');
  // Each group is a native view in the app, so one without attributes is omitted.
  return tagName === 'g' && !attributes ? children : `<${tagName}${attributes}>${children}</${tagName}>`;
}

/** Converts MathJax's root <svg> element to markup that needs no style sheet. */
export function convertFormulaSvg(root: LiteElement): Omit<Formula, 'tex' | 'isBlock'> {
  const { viewBox } = root.attributes as Attributes;
  if (!viewBox) throw new Error('Equation numbers and full-width environments are not supported');
  const { top, width, height } = parseViewBox(viewBox);
  const content = root.children.map(serializeNode).join('');
  return {
    svg: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" fill="currentColor" stroke="currentColor">${content}</svg>`,
    widthEm: Math.round(width) / UNITS_PER_EM,
    heightEm: Math.round(height) / UNITS_PER_EM,
    depthEm: Math.round(top + height) / UNITS_PER_EM,
  };
}
