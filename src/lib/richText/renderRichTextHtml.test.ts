import { buildContentImage, buildFormula } from '../../../dev/fakeApi/rows/lessons';
import { renderRichTextHtml } from './renderRichTextHtml';

const image = buildContentImage();
const assets = { formulas: [buildFormula({ tex: 'x^2', widthEm: 1.2 })], images: [image] };
const imageDataUris = { [image.id]: 'data:image/png;base64,AAAA' };

function renderHtml(source: string): string {
  return renderRichTextHtml(source, assets, { imageDataUris, renderBlank: (number) => `<u>${number}</u>` });
}

describe('renderRichTextHtml', () => {
  it('escapes raw HTML', () => {
    expect(renderHtml('<script>alert(1)</script>')).not.toContain('<script');
  });

  it('embeds an image as a data URI', () => {
    expect(renderHtml(`![Cell](image:${image.id})`)).toContain(
      '<img src="data:image/png;base64,AAAA" alt="Cell">',
    );
  });

  it('escapes alternative text', () => {
    expect(renderHtml(`![" onerror="x](image:${image.id})`)).not.toContain('onerror="');
  });

  it('creates no element for a remote image', () => {
    expect(renderHtml('![Cell](https://example.test/cell.png)')).not.toContain('<img');
  });

  it('sizes a formula relative to the font', () => {
    expect(renderHtml('$x^2$')).toContain('<svg style="width:1.2em;');
  });

  it('renders a blank with renderBlank', () => {
    expect(renderHtml('Take in [[2]].')).toContain('Take in <u>2</u>.');
  });
});
