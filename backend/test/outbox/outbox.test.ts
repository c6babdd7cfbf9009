import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createSmtpMailer } from '../../src/mail/mailer.js';
import { deliverDueMail, enqueueMail } from '../../src/modules/outbox/service.js';
import { mailOutbox } from '../../src/modules/outbox/tables.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const MESSAGE = { recipient: 'asha@example.org', subject: 'New exam', body: 'Opens on Monday' };

beforeEach(() => server.dependencies.database.owner.delete(mailOutbox));

const enqueueMessage = (messages, priority) =>
  enqueueMail(server.dependencies.database.owner, messages, server.clock.getTime(), priority);

async function deliverOverSmtp(message) {
  const received = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: async (stream, { envelope }, callback) => {
      received.push({
        recipients: envelope.rcptTo.map(({ address }) => address),
        source: await text(stream),
      });
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => void smtpServer.close());

  await enqueueMessage([message], 'bulk');
  const mailer = createSmtpMailer(
    `smtp://127.0.0.1:${listener.address().port}`,
    'Markwell <exams@example.org>',
  );
  await deliverDueMail({ ...server.dependencies, mailer }, 'bulk');
  return received;
}

describe('mail outbox', () => {
  it('delivers over SMTP', async () => {
    expect(await deliverOverSmtp(MESSAGE)).toEqual([
      { recipients: [MESSAGE.recipient], source: expect.stringContaining(MESSAGE.body) },
    ]);
  });

  it('does not turn a line break in the subject into a header', async () => {
    const [{ source }] = await deliverOverSmtp({ ...MESSAGE, subject: 'Exam\r\nBcc: other@example.org' });

    expect(source).not.toMatch(/^Bcc:/m);
  });

  it('sends a message again after a failure', async () => {
    await enqueueMessage([MESSAGE], 'bulk');
    await deliverDueMail(
      { ...server.dependencies, mailer: { send: () => Promise.reject(new Error('SMTP is down')) } },
      'bulk',
    );
    server.clock.advanceSeconds(5);

    await server.runJobs();

    expect(server.sentMail).toEqual([MESSAGE]);
  });

  it('sends urgent mail without waiting for earlier bulk mail', async () => {
    await enqueueMessage(Array(20).fill(MESSAGE), 'bulk');
    await enqueueMessage([{ ...MESSAGE, subject: 'Code' }], 'urgent');

    await deliverDueMail(server.dependencies, 'urgent');

    expect(server.sentMail).toMatchObject([{ subject: 'Code' }]);
  });

  it('sends each message once with two concurrent workers', async () => {
    await enqueueMessage(Array(12).fill(MESSAGE), 'bulk');

    await Promise.all([server.runJobs(), server.runJobs()]);

    expect(server.sentMail).toHaveLength(12);
  });
});
