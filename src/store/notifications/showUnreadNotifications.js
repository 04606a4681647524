import { createApiClient } from '../../api/createApiClient';
import { resources } from '../cache/resources';
import { readSession } from '../session/sessionStorage';
import { addKnownIds, readKnownIds, showBanner } from './banners';

const MAX_BANNER_COUNT = 5;

/**
 * Shows a banner for the newest unread notifications that this phone does not
 * know yet. The system runs it while the app is closed, so it uses no store.
 */
export async function showUnreadNotifications(services) {
  const session = await readSession(services);
  if (!session) {
    return;
  }
  const api = createApiClient(services);
  api.setToken(session.token);
  const { path, params } = resources.notifications;
  const { items } = await api.request({ url: path, params });
  // The user may have opened the app and signed out during the request.
  if ((await readSession(services))?.token !== session.token) {
    return;
  }

  const knownIds = await readKnownIds(services, session.user);
  const newItems = items
    .filter(item => !item.isRead && !knownIds.includes(item.id))
    .slice(0, MAX_BANNER_COUNT);
  for (const notification of newItems.reverse()) {
    await showBanner(services.push, session.user, notification);
  }
  await addKnownIds(services, session.user, items);
}
