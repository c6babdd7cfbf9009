import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/apiClient.js';
import { createInstitute } from '../support/factories.js';
import { signInByCode } from '../support/signIn.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const createImage = () => sharp({ create: { width: 40, height: 20, channels: 3, background: 'teal' } });

async function uploadLogo(data) {
  const { admin } = await createInstitute(server);
  return admin.put('/institute/logo').attach('file', data, 'logo.png');
}

describe('institute setup', () => {
  it('makes the session its administrator', async () => {
    const user = await signInByCode(server);

    await user.post('/institutes', { id: randomUUID(), name: 'Hillside' });

    expect((await user.get('/me')).body).toMatchObject({
      member: { role: 'admin' },
      institute: { name: 'Hillside' },
    });
  });

  it('succeeds when repeated', async () => {
    const user = await signInByCode(server);
    const body = { id: randomUUID(), name: 'Hillside' };
    await user.post('/institutes', body);

    expect((await user.post('/institutes', body)).status).toBe(200);
  });

  it("refuses another institute's ID", async () => {
    const { id } = await createInstitute(server);
    const user = await signInByCode(server);

    expect((await user.post('/institutes', { id, name: 'Hillside' })).status).toBe(409);
  });
});

describe('logo', () => {
  it('is served without its metadata', async () => {
    const { body } = await uploadLogo(
      await createImage()
        .withExif({ IFD0: { Artist: 'Someone' } })
        .jpeg()
        .toBuffer(),
    );

    const metadata = await sharp(await requireBody(server.anonymous.get(body.logoUrl))).metadata();

    expect([metadata.width, metadata.exif]).toEqual([40, undefined]);
  });

  it('is refused when its content is not an image', async () => {
    expect((await uploadLogo(Buffer.from('<svg onload="alert(1)"/>'))).body.code).toBe(
      'unsupported_file_type',
    );
  });

  it('is refused above 1 MB', async () => {
    expect((await uploadLogo(Buffer.alloc(1024 * 1024 + 1))).status).toBe(413);
  });

  it('is not served with a changed signature', async () => {
    const { body } = await uploadLogo(await createImage().png().toBuffer());

    expect((await server.anonymous.get(`${body.logoUrl}x`)).status).toBe(403);
  });

  it('is not served after its URL expires', async () => {
    const { body } = await uploadLogo(await createImage().png().toBuffer());
    server.clock.advanceSeconds(14 * 3600);

    expect((await server.anonymous.get(body.logoUrl)).status).toBe(403);
  });
});
