/** Turns the UUIDv4 `randomId` into a UUIDv7. IDs in time order keep the server's indexes compact. */
export function createTimeOrderedId(randomId) {
  const time = Date.now().toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomId.slice(15)}`;
}
