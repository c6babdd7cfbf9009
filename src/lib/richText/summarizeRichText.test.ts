import { summarizeRichText } from './summarizeRichText';

describe('summarizeRichText', () => {
  it.each([
    ['## Cells\n\n- **one**\n- two', 'Cells one two'],
    ['Plants take in [[1]].', 'Plants take in ____.'],
    ['H<sub>2</sub>O', 'H₂O'],
    ['$\\frac{x^2 + 1}{2} \\le \\pi$', '(x² + 1)/2 ≤ π'],
    [`![A cell](image:${'a'.repeat(32)})`, '[A cell]'],
  ])('summarizes %j as %j', (source, expected) => {
    expect(summarizeRichText(source)).toBe(expected);
  });
});
