// The token is in secure storage and its user in plain storage. The user is
// written last and removed first, so a stored user always matches the token.

const USER_KEY = 'session:user';

function getQueueOwnerKey(email) {
  return `session:queue-owner:${email.trim().toLowerCase()}`;
}

/** Returns `{token, user}`, or null. On iOS a token alone can outlive a reinstall. */
export async function readSession({ storage, tokenStorage }) {
  const user = JSON.parse(await storage.getItem(USER_KEY));
  const token = user && (await tokenStorage.getToken());
  return token ? { token, user } : null;
}

export function writeUser({ storage }, user) {
  return storage.setItem(USER_KEY, JSON.stringify(user));
}

export async function writeSession(services, { token, user }) {
  await services.storage.multiRemove([USER_KEY, getQueueOwnerKey(user.email)]);
  await services.tokenStorage.setToken(token);
  await writeUser(services, user);
}

/** Removing either half ends the stored session, so one may fail. */
export async function removeSession({ storage, tokenStorage }) {
  await storage.removeItem(USER_KEY).catch(() => {});
  await tokenStorage.deleteToken().catch(() => {});
}

/** Remembers a user who leaves unsent entries, because a refused sign-in returns no user ID. */
export function writeQueueOwner(
  { storage },
  { id, name, email, role, company },
) {
  return storage.setItem(
    getQueueOwnerKey(email),
    JSON.stringify({ id, name, role, company }),
  );
}

export async function readQueueOwner({ storage }, email) {
  return JSON.parse(await storage.getItem(getQueueOwnerKey(email)));
}
