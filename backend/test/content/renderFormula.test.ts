import { createRequire } from 'node:module';

import { describe, expect, it } from 'vitest';

import { MAX_FORMULA_LENGTH, renderFormula } from '../../src/modules/content/renderFormula.js';

async function renderSvg(tex: string): Promise<string> {
  const result = await renderFormula(tex, true);
  if ('reason' in result) throw new Error(`formula ${tex} is invalid: ${result.reason}`);
  return result.svg;
}

describe('renderFormula', () => {
  it('measures the part below the baseline', async () => {
    expect(await renderFormula('y', false)).toMatchObject({ depthEm: expect.closeTo(0.2, 1) });
  });

  it('renders a chemical equation', async () => {
    expect(await renderSvg('\\ce{2H2 + O2 -> 2H2O}')).toContain('<path');
  });

  it('reports the reason for invalid LaTeX', async () => {
    expect(await renderFormula('\\frac{1', false)).toEqual({
      tex: '\\frac{1',
      reason: 'Missing close brace',
    });
  });

  it('does not keep a macro for the next formula', async () => {
    await renderSvg('\\DeclareMathOperator{\\secret}{key}\\secret');

    expect(await renderFormula('\\secret', false)).toHaveProperty('reason');
  });

  it('draws a tall bracket without a nested svg element', async () => {
    const svg = await renderSvg('\\begin{pmatrix}1\\\\2\\\\3\\\\4\\\\5\\end{pmatrix}');

    expect(svg.match(/<svg/g)).toHaveLength(1);
  });

  it('gives a table rule a stroke width', async () => {
    expect(await renderSvg('\\begin{array}{c|c}1&2\\end{array}')).toMatch(/<line[^>]* stroke-width="70"/);
  });

  it('removes a link', async () => {
    expect(await renderSvg('\\mmlToken{mi}[href="https://example.test"]{x}')).not.toContain('example.test');
  });

  it('escapes markup inside text', async () => {
    expect(await renderSvg('\\text{<script>}')).not.toContain('<script');
  });

  it('refuses a formula over the length limit', async () => {
    expect(await renderFormula('x'.repeat(MAX_FORMULA_LENGTH + 1), false)).toHaveProperty('reason');
  });

  it('interrupts a formula that does not finish', async () => {
    expect(await renderFormula('\\begin{alignat}{999999999}x\\end{alignat}', true)).toHaveProperty('reason');
  });

  it("does not load MathJax into the server's process", async () => {
    await renderSvg('x + 1');

    const loadedPaths = Object.keys(createRequire(import.meta.url).cache);

    expect(loadedPaths.filter((path) => path.includes('mathjax-full'))).toEqual([]);
  });
});
