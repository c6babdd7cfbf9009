import sharp from 'sharp';

const WALL_COLORS = ['#D9D2C5', '#C9D6DF', '#DCD0DB', '#CFDACB', '#E3D5B8'];
const SKIN_COLORS = ['#F1C9A5', '#C68A5E', '#8D5A3B', '#E8B98F'];
const HAIR_COLORS = ['#2B2118', '#7A4A21', '#151515'];
const SHIRT_COLORS = ['#35507A', '#8A3B47', '#3F6B57', '#5B4A86', '#B0702A', '#444B57'];

/** Draws a person at a desk as a JPEG. `frameIndex` moves them slightly, as between two snapshots. */
export function drawPortrait(personIndex: number, frameIndex: number): Promise<Buffer> {
  const pickColor = (colors: string[]): string | undefined => colors[personIndex % colors.length];
  const offsetX = Math.round(Math.sin(personIndex + frameIndex * 2) * 22);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="360" height="480">
    <rect width="360" height="480" fill="${pickColor(WALL_COLORS)}"/>
    <rect x="${personIndex % 2 ? 16 : 254}" y="36" width="90" height="130" rx="4" fill="#fff" opacity="0.5"/>
    <g transform="translate(${offsetX} 0) rotate(${offsetX / 6} 180 400)">
      <ellipse cx="180" cy="500" rx="165" ry="150" fill="${pickColor(SHIRT_COLORS)}"/>
      <ellipse cx="180" cy="${200 + (personIndex % 2) * 22}" rx="92" ry="${96 + (personIndex % 2) * 24}" fill="${pickColor(HAIR_COLORS)}"/>
      <rect x="152" y="280" width="56" height="96" rx="28" fill="${pickColor(SKIN_COLORS)}"/>
      <ellipse cx="180" cy="232" rx="74" ry="88" fill="${pickColor(SKIN_COLORS)}"/>
      <path d="M102 206q8-82 84-74q66 2 72 74q-52-12-84-44q-26 34-72 44" fill="${pickColor(HAIR_COLORS)}"/>
      <path d="M152 236v6m56-6v6M164 282q16 8 32 0" fill="none" stroke="#2B2118" stroke-width="8" stroke-linecap="round"/>
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
