import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startDeployment, stopProcess, type Deployment } from '../../bench/faults/deployment.js';
import { blockFileStorage, createDisconnectFault, killProcess, stopSmtp } from '../../bench/faults/faults.js';
import { waitUntil } from '../../bench/faults/retryingClient.js';
import {
  answerQuestions,
  requestSignInCode,
  startSitting,
  submitAttempts,
  verifySitting,
} from '../../bench/faults/sitting.js';
import { setUpTestServer } from '../support/testServer.js';

const CANDIDATE_COUNT = 12;

const server = setUpTestServer();
let deployment: Deployment;

beforeAll(async () => {
  deployment = await startDeployment(server.dependencies.config, 'source');
});

afterAll(() => deployment.close());

const getPool = () => server.dependencies.database.ownerPool;
const hasRows = async (query: string) => (await getPool().query(query)).rowCount > 0;

describe('a sitting on two server processes', () => {
  it('keeps every acknowledged answer when one process is killed', async () => {
    const sitting = await startSitting(server, deployment, CANDIDATE_COUNT);

    await answerQuestions(sitting, killProcess);
    await submitAttempts(sitting);

    await verifySitting(sitting);
  });

  it('keeps every acknowledged answer when PostgreSQL closes all connections', async () => {
    const sitting = await startSitting(server, deployment, CANDIDATE_COUNT);

    await answerQuestions(sitting, createDisconnectFault(getPool()));
    await submitAttempts(sitting);

    await verifySitting(sitting);
  });

  it('scores each attempt once when PostgreSQL closes all connections during the submits', async () => {
    const sitting = await startSitting(server, deployment, CANDIDATE_COUNT);
    await answerQuestions(sitting);

    await submitAttempts(sitting, createDisconnectFault(getPool()));

    await verifySitting(sitting);
  });

  it('scores each abandoned attempt once although both processes run the timer job', async () => {
    const sitting = await startSitting(server, deployment, CANDIDATE_COUNT);
    await answerQuestions(sitting);

    await getPool().query(
      "UPDATE attempts SET deadline_at = now() - interval '1 hour' WHERE finalized_at IS NULL",
    );
    await waitUntil(
      'no attempt is open',
      async () => !(await hasRows('SELECT FROM attempts WHERE finalized_at IS NULL')),
    );

    await verifySitting(sitting);
  });

  it('saves answers while file storage is unwritable, and the snapshots afterwards', async () => {
    const sitting = await startSitting(server, deployment, CANDIDATE_COUNT);

    await answerQuestions(sitting, blockFileStorage);
    await submitAttempts(sitting);

    await verifySitting(sitting);
  });

  it('delivers a sign-in code that was requested while SMTP was stopped', async () => {
    const sitting = await startSitting(server, deployment, 1);
    let email;

    await stopSmtp(deployment, async () => {
      email = await requestSignInCode(sitting);
      await waitUntil('a delivery fails', () => hasRows('SELECT FROM mail_outbox WHERE failure_count > 0'));
    });

    await waitUntil('the code arrives', () => deployment.smtp.recipients.has(email));
  });
});

describe('SIGTERM', () => {
  it('lets an open request finish before the process exits', async () => {
    const { child, port } = deployment.detachProcess();
    const request = sendHttpRequest(`http://127.0.0.1:${port}/auth/code/request`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', expect: '100-continue' },
    });
    await once(request, 'continue');

    const exit = stopProcess(child, 'SIGTERM');
    await new Promise((resolve) => {
      child.stdout.on('data', (chunk) => chunk.includes('server draining') && resolve(chunk));
    });
    const [response] = await once(request.end(JSON.stringify({ email: 'asha@example.org' })), 'response');

    expect({ status: response.statusCode, exitCode: await exit }).toEqual({ status: 204, exitCode: 0 });
  });
});
