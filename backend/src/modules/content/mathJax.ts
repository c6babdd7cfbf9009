import type { LiteElement } from 'mathjax-full/js/adaptors/lite/Element.js';
import { liteAdaptor } from 'mathjax-full/js/adaptors/liteAdaptor.js';
import { RegisterHTMLHandler } from 'mathjax-full/js/handlers/html.js';
import { TeX } from 'mathjax-full/js/input/tex.js';
import 'mathjax-full/js/input/tex/ams/AmsConfiguration.js';
import 'mathjax-full/js/input/tex/mhchem/MhchemConfiguration.js';
import { mathjax } from 'mathjax-full/js/mathjax.js';
import { SVG } from 'mathjax-full/js/output/svg.js';

const adaptor = liteAdaptor();
RegisterHTMLHandler(adaptor);
const svgOutput = new SVG({ fontCache: 'none' });

/** Returns the root <svg> element. Throws when `tex` is invalid. */
export function typesetTex(tex: string, isBlock: boolean): LiteElement {
  // A TeX instance remembers macros, so sharing one would carry them into other institutes' formulas.
  const texInput = new TeX({
    packages: ['base', 'ams', 'mhchem'],
    formatError: (_input: unknown, error: { message: string }) => {
      throw new Error(error.message);
    },
  });
  const document = mathjax.document('', { InputJax: texInput, OutputJax: svgOutput });
  const container = document.convert(tex, { display: isBlock }) as LiteElement;
  return adaptor.firstChild(container) as LiteElement;
}
