import sharp from 'sharp';

const PAGE_WIDTH = 1240;
const PAGE_HEIGHT = 1754;
const LINE_HEIGHT = 110;

/** An A4 PDF with one page per entry. Lines are ASCII; the first line of a page is its heading. */
export function buildPdf(pages: string[][], extraTrailerEntries = ''): Buffer {
  const pageObjects = pages.flatMap(([heading = '', ...lines], pageIndex) => {
    const showLine = (line: string): string => `(${line.replace(/[()\\]/g, '\\$&')}) Tj T*`;
    const stream = `BT 60 770 Td 36 TL /Bold 22 Tf ${showLine(heading)} /Body 15 Tf ${lines.map(showLine).join(' ')} ET`;
    return [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents ${6 + pageIndex * 2} 0 R /Resources << /Font << /Bold 3 0 R /Body 4 0 R >> >> >>`,
      `<< /Length ${stream.length} >>\nstream\n${stream}\nendstream`,
    ];
  });
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${pages.map((_, index) => `${5 + index * 2} 0 R`).join(' ')}] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica-Bold >>',
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    ...pageObjects,
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${extraTrailerEntries} >>`;
  return Buffer.from(`${body}${crossReferences}${trailer}\nstartxref\n${body.length}\n%%EOF\n`);
}

/** The fraction of the page's height at which `drawAnswerPage` centres the line with this index. */
export function getLineCenter(lineIndex: number): number {
  return ((lineIndex + 2) * LINE_HEIGHT - 36) / PAGE_HEIGHT;
}

/** A JPEG of ruled paper with the lines written in blue ink. */
export function drawAnswerPage(lines: string[]): Promise<Buffer> {
  const rules = Array.from({ length: 15 }, (_, index) => `M0 ${(index + 1) * LINE_HEIGHT}H${PAGE_WIDTH}`);
  const texts = lines.map(
    (line, index) =>
      `<text x="150" y="${(index + 2) * LINE_HEIGHT - 16}" xml:space="preserve">${line}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PAGE_WIDTH}" height="${PAGE_HEIGHT}">
    <rect width="100%" height="100%" fill="#fffdf7"/>
    <path d="${rules.join('')}" stroke="#d5def0" stroke-width="3"/>
    <path d="M120 0V${PAGE_HEIGHT}" stroke="#f0c5c5" stroke-width="3"/>
    <g font-family="serif" font-style="italic" font-size="58" fill="#27357a">${texts.join('')}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
