import type { Transaction } from '../../db/database.js';
import { ApiError } from '../../errors.js';
import { formatFormula, scanContent } from './contentTokens.js';
import { findContentImages } from './imageService.js';
import { renderFormula } from './renderFormula.js';
import type { Formula, InvalidFormula, StoredContentAssets, StoredContentImage } from './schemas.js';

export const MAX_FORMULA_COUNT = 2_000;
const MAX_TOTAL_SVG_LENGTH = 10_000_000;
const MAX_PREVIEW_INVALID_COUNT = 5;

type Texts = (string | null | undefined)[];
type References = { formulas: Pick<Formula, 'tex' | 'isBlock'>[]; imageIds: string[] };
type RenderedFormulas = { formulas: Formula[]; invalidFormulas: InvalidFormula[] };

export type ContentProblem = {
  code: 'invalid_formula' | 'unknown_image' | 'too_many_formulas';
  message: string;
  fields?: Record<string, string>;
};

export type ContentAssetsResult = { assets: StoredContentAssets } | { problem: ContentProblem };

const TOO_MANY_FORMULAS: ContentProblem = {
  code: 'too_many_formulas',
  message: `content exceeds the limit of ${MAX_FORMULA_COUNT} distinct formulas or ${MAX_TOTAL_SVG_LENGTH} characters of SVG`,
};

function listReferences(texts: Texts): References {
  const tokens = texts.flatMap((text) => scanContent(text ?? ''));
  const formulas = tokens.filter((token) => token.type === 'formula');
  return {
    formulas: [
      ...new Map(formulas.map((token) => [formatFormula(token.tex, token.isBlock), token])).values(),
    ],
    imageIds: [...new Set(tokens.flatMap((token) => (token.type === 'image' ? token.imageId : [])))],
  };
}

/** Stops after `maxInvalidCount` failures, since each can take the whole timeout. Null when over a limit. */
async function renderFormulas(
  references: References,
  maxInvalidCount: number,
): Promise<RenderedFormulas | null> {
  if (references.formulas.length > MAX_FORMULA_COUNT) return null;
  const rendered: RenderedFormulas = { formulas: [], invalidFormulas: [] };
  let totalSvgLength = 0;
  for (const { tex, isBlock } of references.formulas) {
    const result = await renderFormula(tex, isBlock);
    if ('reason' in result) {
      rendered.invalidFormulas.push(result);
      if (rendered.invalidFormulas.length === maxInvalidCount) break;
    } else {
      rendered.formulas.push(result);
      totalSvgLength += result.svg.length;
      if (totalSvgLength > MAX_TOTAL_SVG_LENGTH) return null;
    }
  }
  return rendered;
}

async function resolveReferences(
  references: References,
  imagesById: Map<string, StoredContentImage>,
): Promise<ContentAssetsResult> {
  const unknownImageId = references.imageIds.find((imageId) => !imagesById.has(imageId));
  if (unknownImageId)
    return { problem: { code: 'unknown_image', message: `image ${unknownImageId} does not exist` } };

  const rendered = await renderFormulas(references, 1);
  if (!rendered) return { problem: TOO_MANY_FORMULAS };
  const [invalidFormula] = rendered.invalidFormulas;
  if (invalidFormula) {
    const fields = { formula: invalidFormula.tex.slice(0, 200), reason: invalidFormula.reason };
    return {
      problem: {
        code: 'invalid_formula',
        message: `formula ${fields.formula} is invalid: ${fields.reason}`,
        fields,
      },
    };
  }
  const images = references.imageIds.flatMap((imageId) => imagesById.get(imageId) ?? []);
  return { assets: { formulas: rendered.formulas, images } };
}

async function loadImagesById(
  transaction: Transaction,
  imageIds: string[],
): Promise<Map<string, StoredContentImage>> {
  const images = await findContentImages(transaction, imageIds);
  return new Map(images.map((image) => [image.id, image]));
}

function createContentError({ code, message, fields }: ContentProblem): ApiError {
  return new ApiError(400, code, message, fields && { fields });
}

/** Returns one result per group of texts, with at most one query in total. */
export async function buildContentAssetsBatch(
  transaction: Transaction,
  textGroups: Texts[],
): Promise<ContentAssetsResult[]> {
  const referenceGroups = textGroups.map(listReferences);
  const imagesById = await loadImagesById(
    transaction,
    referenceGroups.flatMap(({ imageIds }) => imageIds),
  );
  const results: ContentAssetsResult[] = [];
  for (const references of referenceGroups) results.push(await resolveReferences(references, imagesById));
  return results;
}

/** Renders the formulas and looks up the images of `texts`. Throws a 400 error when either fails. */
export async function buildContentAssets(
  transaction: Transaction,
  texts: Texts,
): Promise<StoredContentAssets> {
  const references = listReferences(texts);
  const result = await resolveReferences(references, await loadImagesById(transaction, references.imageIds));
  if ('problem' in result) throw createContentError(result.problem);
  return result.assets;
}

/** Like `buildContentAssets`, but reports invalid formulas beside the valid ones and omits unknown images. */
export async function previewContent(
  transaction: Transaction,
  texts: Texts,
): Promise<{ assets: StoredContentAssets; invalidFormulas: InvalidFormula[] }> {
  const references = listReferences(texts);
  const rendered = await renderFormulas(references, MAX_PREVIEW_INVALID_COUNT);
  if (!rendered) throw createContentError(TOO_MANY_FORMULAS);
  const images = await findContentImages(transaction, references.imageIds);
  return { assets: { formulas: rendered.formulas, images }, invalidFormulas: rendered.invalidFormulas };
}
