import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { buildContentAssetsBatch, MAX_FORMULA_COUNT } from '../../src/modules/content/service.js';
import {
  buildQuestionBody,
  createInstitute,
  queryAsMember,
  type TestInstitute,
} from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import { createPng, postImage, uploadImage } from './imageUploads.js';

const server = setUpTestServer();
let institute: TestInstitute;
let otherInstitute: TestInstitute;

beforeAll(async () => {
  institute = await createInstitute(server);
  otherInstitute = await createInstitute(server);
});

describe('POST /content-images', () => {
  it('returns a URL that serves the image', async () => {
    const image = await uploadImage(institute.author);

    const response = await server.anonymous.get(image.url);

    expect(response.type).toBe('image/png');
  });

  it('scales a large image down', async () => {
    const response = await postImage(institute.author, await createPng('#000000', 3200));

    expect(response.body).toMatchObject({ width: 1600, height: 10 });
  });

  it('returns the same image for the same content', async () => {
    const first = await uploadImage(institute.author);

    expect(await uploadImage(institute.admin)).toEqual(first);
  });

  it('recognizes its own re-encoded file', async () => {
    const { body: image } = await postImage(
      institute.author,
      await sharp(await createPng('#123456'))
        .gif()
        .toBuffer(),
    );
    const { body: storedFile } = await server.anonymous.get(image.url);

    const response = await postImage(institute.author, storedFile);

    expect(response.body.id).toBe(image.id);
  });

  it('refuses an SVG file', async () => {
    const response = await postImage(
      institute.author,
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
    );

    expect(response.body.code).toBe('unsupported_file_type');
  });

  it('returns 413 for a file over 5 MB', async () => {
    const response = await postImage(institute.author, Buffer.alloc(5 * 1024 * 1024 + 1));

    expect(response.status).toBe(413);
  });

  it('returns 403 to a candidate', async () => {
    expect((await postImage(institute.candidate, await createPng())).status).toBe(403);
  });
});

describe('POST /content-previews', () => {
  it('reports an invalid formula beside the valid ones', async () => {
    const response = await institute.author.post('/content-previews', { texts: ['$\\frac{1$ and $x$'] });

    expect(response.body).toMatchObject({
      assets: { formulas: [{ tex: 'x' }] },
      invalidFormulas: [{ tex: '\\frac{1', reason: 'Missing close brace' }],
    });
  });

  it("signs no URL for another institute's image", async () => {
    const image = await uploadImage(institute.author, '#ff0000');

    const response = await otherInstitute.author.post('/content-previews', { texts: [image.reference] });

    expect(response.body.assets.images).toEqual([]);
  });

  it('returns 403 to a candidate', async () => {
    expect((await institute.candidate.post('/content-previews', { texts: [] })).status).toBe(403);
  });

  it('refuses more formulas than the limit', async () => {
    const text = Array.from({ length: MAX_FORMULA_COUNT + 1 }, (_item, index) => `$x_{${index}}$`).join(' ');

    const response = await institute.author.post('/content-previews', { texts: [text] });

    expect(response.body.code).toBe('too_many_formulas');
  });
});

describe('saving a question', () => {
  it('names an invalid formula', async () => {
    const body = buildQuestionBody(institute, { explanation: 'Because $\\nope$' });

    const response = await institute.author.put(`/questions/${randomUUID()}`, body);

    expect(response.body).toMatchObject({ code: 'invalid_formula', fields: { formula: '\\nope' } });
  });
});

describe('buildContentAssetsBatch', () => {
  it('reports a problem only for the group that has it', async () => {
    const results = await buildContentAssetsBatch(server.dependencies.database.owner, [
      ['$x$', null],
      [`![Cell](image:${'0'.repeat(32)})`],
    ]);

    expect(results).toMatchObject([
      { assets: { formulas: [{ tex: 'x' }] } },
      { problem: { code: 'unknown_image' } },
    ]);
  });
});

describe('row-level security of content images', () => {
  beforeAll(async () => void (await uploadImage(institute.author)));

  it('hides them from a candidate', async () => {
    expect(await queryAsMember(server, institute.candidate, 'SELECT id FROM content_images')).toEqual([]);
  });

  it('hides them from another institute', async () => {
    expect(await queryAsMember(server, otherInstitute.admin, 'SELECT id FROM content_images')).toEqual([]);
  });
});
