import { describe, expect, it } from 'vitest';
import { sessions } from '../../src/modules/accounts/tables.js';
import { generateEmail, requestCode, signInByCode } from '../support/signIn.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const DAY_SEC = 24 * 3600;
const PASSWORD = 'correct horse';

const verifyCode = (email, code) => server.anonymous.post('/auth/code/verify', { email, code });
const signIn = (email, password) => server.anonymous.post('/auth/login', { email, password });
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

async function createUserWithPassword() {
  const user = await signInByCode(server);
  await user.put('/me/password', { password: PASSWORD });
  return user;
}

describe('one-time code', () => {
  it('creates an account without a membership for a new email', async () => {
    const user = await signInByCode(server);

    expect((await user.get('/me')).body).toMatchObject({
      user: { email: user.email },
      member: null,
      institute: null,
    });
  });

  it('works only once', async () => {
    const email = generateEmail();
    const code = await requestCode(server, email);
    await verifyCode(email, code);

    expect((await verifyCode(email, code)).status).toBe(401);
  });

  it('expires after 10 minutes', async () => {
    const email = generateEmail();
    const code = await requestCode(server, email);
    server.clock.advanceSeconds(600);

    expect((await verifyCode(email, code)).status).toBe(401);
  });

  it.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong tries answers the right code with %i', async (wrongTryCount, expectedStatus) => {
    const email = generateEmail();
    const code = await requestCode(server, email);
    await Promise.all(Array.from({ length: wrongTryCount }, () => verifyCode(email, getWrongCode(code))));

    expect((await verifyCode(email, code)).status).toBe(expectedStatus);
  });

  it('refuses the sixth request for one email', async () => {
    const email = generateEmail();
    await Promise.all(
      Array.from({ length: 5 }, () => server.anonymous.post('/auth/code/request', { email })),
    );

    expect((await server.anonymous.post('/auth/code/request', { email })).status).toBe(429);
  });
});

describe('password', () => {
  it('signs in with the email in another letter case', async () => {
    const { email } = await createUserWithPassword();

    expect((await signIn(` ${email.toUpperCase()}`, PASSWORD)).status).toBe(200);
  });

  it('answers a wrong password and an unknown email alike', async () => {
    const { email } = await createUserWithPassword();

    const [wrongPassword, unknownEmail] = await Promise.all([
      signIn(email, 'wrong'),
      signIn(generateEmail(), 'wrong'),
    ]);

    expect([wrongPassword.status, wrongPassword.body]).toEqual([401, unknownEmail.body]);
  });

  it('refuses further tries after 10 wrong passwords', async () => {
    const { email } = await createUserWithPassword();
    await Promise.all(Array.from({ length: 10 }, () => signIn(email, 'wrong')));

    expect((await signIn(email, PASSWORD)).status).toBe(429);
  });

  it('can be reset without the current one after a sign-in by code', async () => {
    const { email } = await createUserWithPassword();
    const newSession = await signInByCode(server, email);

    await newSession.put('/me/password', { password: 'another password' });

    expect((await signIn(email, 'another password')).status).toBe(200);
  });

  it('needs the current one for a change in an older session', async () => {
    const user = await createUserWithPassword();
    server.clock.advanceSeconds(3600);

    const response = await user.put('/me/password', {
      password: 'another password',
      currentPassword: 'wrong',
    });

    expect(response.body.fields).toEqual({ currentPassword: 'wrong_password' });
  });

  it('revokes the other sessions when it changes', async () => {
    const firstSession = await createUserWithPassword();
    const secondSession = await signInByCode(server, firstSession.email);

    await secondSession.put('/me/password', { password: 'another password' });

    expect((await firstSession.get('/me')).status).toBe(401);
  });
});

describe('session', () => {
  it('ends at sign-out', async () => {
    const user = await signInByCode(server);

    await user.post('/auth/logout');

    expect((await user.get('/me')).status).toBe(401);
  });

  it('expires after 30 days without use', async () => {
    const user = await signInByCode(server);
    server.clock.advanceSeconds(30 * DAY_SEC);

    expect((await user.get('/me')).status).toBe(401);
  });

  it('is extended by use', async () => {
    const user = await signInByCode(server);
    server.clock.advanceSeconds(20 * DAY_SEC);
    await user.get('/me');
    server.clock.advanceSeconds(20 * DAY_SEC);

    expect((await user.get('/me')).status).toBe(200);
  });

  it('is stored without its token', async () => {
    const { token } = await signInByCode(server);

    expect(JSON.stringify(await server.dependencies.database.owner.select().from(sessions))).not.toContain(
      token,
    );
  });
});
