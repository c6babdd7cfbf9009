import sharp from 'sharp';
import { formatImageReference } from '../../src/modules/content/contentTokens.js';
import { requireBody } from '../apiClient.js';
import type { MemberClient } from '../memberClients.js';

const INK = '#14172b';

function drawLabel(text: string, x: number, y: number, anchor = 'start'): string {
  return `<text x="${x}" y="${y}" text-anchor="${anchor}" font-family="sans-serif" font-size="19" fill="${INK}">${text}</text>`;
}

function drawMitochondrion(x: number, y: number, angle: number): string {
  return `<g transform="translate(${x} ${y}) rotate(${angle})" stroke="#b4491f" stroke-width="2.5">
    <rect x="-34" y="-16" width="68" height="32" rx="16" fill="#fbd5bf"/>
    <path d="M-24 0q4-18 8 0t8 0 8 0 8 0 8 0 8 0" fill="none"/></g>`;
}

function drawCell(labels: [string, string, string, string]): string {
  const ribosomes = [
    [90, 95],
    [104, 84],
    [190, 62],
    [250, 152],
    [264, 140],
    [270, 158],
    [150, 245],
    [70, 150],
  ];
  const leaderStarts = [
    [238, 52],
    [250, 100],
    [270, 158],
    [175, 185],
  ];
  return `<path d="M160 22c85-8 148 50 146 130s-66 130-152 126S16 220 20 144 80 30 160 22z" fill="#eef0fe" stroke="#3b4bd8" stroke-width="5"/>
    <circle cx="150" cy="155" r="50" fill="#c9cffb" stroke="#3b4bd8" stroke-width="3"/><circle cx="140" cy="146" r="15" fill="#6673e6"/>
    ${drawMitochondrion(232, 100, 35)}${drawMitochondrion(82, 210, 45)}
    ${ribosomes.map(([x, y]) => `<circle cx="${x}" cy="${y}" r="4.5" fill="#0e7a4e"/>`).join('')}
    ${leaderStarts
      .map(([x, y], index) => {
        const labelY = 45 + index * 62;
        return `<path d="M${index === 0 ? 254 : x} ${y}L326 ${labelY}" stroke="${INK}" stroke-width="1.5"/>${drawLabel(labels[index] ?? '', 332, labelY + 6)}`;
      })
      .join('')}`;
}

function drawParabola(): string {
  const toX = (x: number) => 170 + x * 60;
  const toY = (y: number) => 150 - y * 28;
  const points = Array.from({ length: 55 }, (_item, index) => -1.7 + index / 10).map(
    (x) => `${toX(x)},${toY(x * x - 2 * x - 3)}`,
  );
  const ticks = [-2, -1, 1, 2, 3, 4].map(
    (x) =>
      `<path d="M${toX(x)} 20V280" stroke="#e0e3ee"/>${drawLabel(String(x), toX(x) + (x < 0 ? -12 : 10), 174, 'middle')}`,
  );
  return `${ticks.join('')}<path d="M20 150H455M170 20V280" stroke="${INK}" stroke-width="2"/>
    <polyline points="${points.join(' ')}" fill="none" stroke="#3b4bd8" stroke-width="4" stroke-linecap="round"/>
    ${[-1, 3].map((x) => `<circle cx="${toX(x)}" cy="150" r="7" fill="#c22c3a"/>`).join('')}${drawLabel('x', 460, 156)}${drawLabel('y', 180, 32)}`;
}

function drawRateGraph(): string {
  return `<path d="M60 25V250H450" fill="none" stroke="${INK}" stroke-width="2"/>
    <path d="M60 250C130 140 160 80 260 72H440" fill="none" stroke="#0e7a4e" stroke-width="4"/>
    <path d="M60 250C100 188 120 162 190 158H440" fill="none" stroke="#9a5b00" stroke-width="4" stroke-dasharray="10 7"/>
    ${drawLabel('High CO₂', 440, 58, 'end')}${drawLabel('Low CO₂', 440, 144, 'end')}${drawLabel('Light intensity', 255, 280, 'middle')}
    <g transform="rotate(-90 42 138)">${drawLabel('Rate', 42, 138, 'middle')}</g>`;
}

async function uploadDiagram(author: MemberClient, shapes: string, altText: string): Promise<string> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="600" viewBox="0 0 480 300">${shapes}</svg>`;
  const png = await sharp(Buffer.from(svg)).flatten({ background: '#ffffff' }).png().toBuffer();
  const image = await requireBody(author.post('/content-images').attach('file', png, 'diagram.png'));
  return formatImageReference(image.id, altText);
}

/** Each value is the Markdown that displays the diagram. */
export type SeedDiagrams = Record<'cell' | 'letteredCell' | 'parabola' | 'rateGraph', string>;

export async function uploadDiagrams(author: MemberClient): Promise<SeedDiagrams> {
  const [cell, letteredCell, parabola, rateGraph] = await Promise.all([
    uploadDiagram(
      author,
      drawCell(['Membrane', 'Mitochondrion', 'Ribosome', 'Nucleus']),
      'An animal cell with its membrane, mitochondria, ribosomes and nucleus labelled',
    ),
    uploadDiagram(
      author,
      drawCell(['W', 'X', 'Y', 'Z']),
      'An animal cell. W is its outline, X an oval with inner folds, Y a small dot and Z the large round centre',
    ),
    uploadDiagram(author, drawParabola(), 'A U-shaped curve that crosses the x-axis at −1 and 3'),
    uploadDiagram(
      author,
      drawRateGraph(),
      'Rate against light intensity. Two curves rise and level off, the one for high CO₂ further up',
    ),
  ]);
  return { cell, letteredCell, parabola, rateGraph };
}
