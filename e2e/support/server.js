import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import getPort from 'get-port';
import { dropDatabase, getDatabaseUrl } from '../../dev/scripts/databases';
import { createApiClient } from './apiClient';
import { SERVER_BINARY, SERVER_DIRECTORY } from './paths';

const READINESS_POLL_INTERVAL_MS = 50;

const runningServers = new Set();

async function waitUntilReady(baseUrl, hasExited) {
  const api = createApiClient(baseUrl);
  while (!hasExited()) {
    try {
      await api.get('/readyz');
      return true;
    } catch {
      await delay(READINESS_POLL_INTERVAL_MS);
    }
  }
  return false;
}

/**
 * Starts the server's dev entry on a free loopback port and a new database,
 * which `stop` drops. `env` adds environment variables.
 */
export async function startServer({ shouldSeed = false, env } = {}) {
  const databaseName = `tillbook_e2e_${randomBytes(6).toString('hex')}`;
  const address = `127.0.0.1:${await getPort({ host: '127.0.0.1' })}`;
  const childProcess = spawn(SERVER_BINARY, shouldSeed ? ['-seed'] : [], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: getDatabaseUrl(databaseName),
      HTTP_ADDR: address,
      BCRYPT_COST: '4',
      ...env,
    },
  });
  const closed = once(childProcess, 'close');

  let log = '';
  for (const stream of [childProcess.stdout, childProcess.stderr]) {
    stream.on('data', chunk => {
      log += chunk;
    });
  }

  const server = {
    baseUrl: `http://${address}`,
    getLog: () => log,
    async stop() {
      runningServers.delete(server);
      // The data is discarded, so a graceful shutdown would only cost time.
      childProcess.kill('SIGKILL');
      await closed;
      await dropDatabase(databaseName);
    },
  };
  runningServers.add(server);

  const hasExited = () => childProcess.exitCode !== null || childProcess.killed;
  if (!(await waitUntilReady(server.baseUrl, hasExited))) {
    await closed;
    throw new Error(`The server exited before it was ready:\n${log}`);
  }
  return server;
}

export async function stopAllServers() {
  await Promise.all([...runningServers].map(server => server.stop()));
}
