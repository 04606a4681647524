// The running app and the background task share the IDs of the notifications
// that this phone already knows, so that none gets a second banner.
import { getNotificationText } from '../../utils/notificationText';
import { readSection, writeSection } from '../cache/cacheStorage';
import { getCacheOwner } from '../slices/sessionSlice';

const SECTION_NAME = 'knownNotifications';
const MAX_KNOWN_ID_COUNT = 100;

export function showBanner(push, user, notification) {
  const { id, entityType, entityId } = notification;
  const { title, subject, detail } = getNotificationText(
    notification,
    user.role,
  );
  return push.showNotification({
    id,
    title,
    body: `${subject}\n${detail}`,
    data: { id, entityType, entityId, userId: user.id },
  });
}

export async function readKnownIds({ storage }, user) {
  const section = { name: SECTION_NAME, owner: getCacheOwner(user) };
  return (await readSection(storage, section)) ?? [];
}

export async function addKnownIds(services, user, notifications) {
  const ids = new Set([
    ...notifications.map(notification => notification.id),
    ...(await readKnownIds(services, user)),
  ]);
  await writeSection(services.storage, {
    name: SECTION_NAME,
    owner: getCacheOwner(user),
    writeId: services.createId(),
    value: [...ids].slice(0, MAX_KNOWN_ID_COUNT),
  });
}
