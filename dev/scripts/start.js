// Starts the server's dev entry, then Metro. Either one exiting stops the other.
const { parseArgs } = require('node:util');
const { concurrently } = require('concurrently');
const { getDatabaseUrl } = require('./databases');
const { EXPO_ENVIRONMENT } = require('./expoEnvironment');

const EMPTY_DATABASE_NAME = 'tillbook_empty';

function getServerCommand(isEmpty) {
  if (!isEmpty) {
    return { command: 'go -C server run ./dev -seed' };
  }
  return {
    command: 'go -C server run ./dev -reset',
    env: { DATABASE_URL: getDatabaseUrl(EMPTY_DATABASE_NAME) },
  };
}

function printLogins() {
  const demoUsers = require('../demoUsers.json');
  console.table(demoUsers, ['role', 'name', 'email', 'password']);
}

async function startDevelopment() {
  const { values } = parseArgs({ options: { empty: { type: 'boolean' } } });
  const apiPort = (process.env.HTTP_ADDR || ':8080').split(':').at(-1);
  const metroPort = process.env.RCT_METRO_PORT || '8081';
  const serverCommand = getServerCommand(values.empty);

  console.log(`API:     http://localhost:${apiPort}`);
  console.log(`Preview: http://localhost:${metroPort}`);
  if (!values.empty) {
    printLogins();
  }

  const metroCommand = {
    command: `wait-on http-get://127.0.0.1:${apiPort}/readyz && expo start dev --dev-client --port ${metroPort}`,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_PORT: apiPort },
  };
  // `raw` leaves Metro the terminal, for its QR code and keyboard shortcuts.
  await concurrently([serverCommand, metroCommand], {
    raw: true,
    successCondition: 'first',
    killOthersOn: ['failure', 'success'],
  }).result;
}

startDevelopment().catch(error => {
  // `concurrently` rejects with exit events, whose commands have said why.
  if (error instanceof Error) {
    console.error(error.message);
  }
  process.exitCode = 1;
});
