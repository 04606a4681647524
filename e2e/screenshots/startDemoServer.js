import buildServer from '../support/buildServer';
import { startServer } from '../support/server';

/** Starts a seeded server for the run, unless API_URL names a running one. */
export default async function startDemoServer() {
  if (process.env.API_URL) {
    return undefined;
  }
  buildServer();
  const server = await startServer({ shouldSeed: true });
  process.env.API_URL = server.baseUrl;
  return server.stop;
}
