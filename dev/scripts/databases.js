const { userInfo } = require('node:os');
const { Client } = require('pg');

/** Returns the URL of `databaseName` on the PostgreSQL that DATABASE_URL names. */
function getDatabaseUrl(databaseName) {
  const url = new URL(process.env.DATABASE_URL || 'postgres://127.0.0.1:5432');
  url.pathname = `/${databaseName}`;
  url.username ||= process.env.PGUSER || userInfo().username;
  return url.href;
}

async function dropDatabase(databaseName) {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect().catch(error => {
    throw new Error(
      `Cannot connect to PostgreSQL (${error.message}). Start it, or set DATABASE_URL.`,
    );
  });
  try {
    await client.query(
      `DROP DATABASE IF EXISTS ${client.escapeIdentifier(databaseName)} WITH (FORCE)`,
    );
  } finally {
    await client.end();
  }
}

module.exports = { dropDatabase, getDatabaseUrl };
