import { buildOrder, buildPage } from '../../../test/fixtures';
import { startStore } from '../../../test/startStore';
import { fetchRecordPage } from '../cache/recordThunks';

export function buildOrders(count, overrides) {
  return Array.from({ length: count }, () => buildOrder(overrides));
}

export function startWithOrders(orders, options) {
  const routes = { 'GET /orders': buildPage(orders) };
  return startStore({ routes, ...options });
}

export async function viewOrders(phone, orders) {
  phone.api.on('GET /orders', buildPage(orders));
  await phone.run(fetchRecordPage('order', {}));
}
