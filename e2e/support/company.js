import { createApiClient } from './apiClient';
import { startServer } from './server';

const PASSWORD = 'test-password';

const APPROVED_ORDER_STATUSES = [
  'approved',
  'in_production',
  'ready',
  'dispatched',
  'delivered',
];

/** Returns the transitions that take a submitted order to `status`. */
function listOrderTransitions(status) {
  if (status === 'rejected') {
    return [{ to: 'rejected', reason: 'Quantity looks too high' }];
  }
  const stepCount = APPROVED_ORDER_STATUSES.indexOf(status) + 1;
  return APPROVED_ORDER_STATUSES.slice(0, stepCount).map(to => ({ to }));
}

/**
 * Starts a server that has a company and its superadmin, and returns functions
 * that arrange more data through the API. Each user carries an `api` client.
 */
export async function startCompany(serverOptions) {
  const server = await startServer(serverOptions);
  let sequenceNumber = 0;

  async function openSession(path, body) {
    const { token, user } = await createApiClient(server.baseUrl).post(path, {
      ...body,
      password: PASSWORD,
    });
    const api = createApiClient(server.baseUrl, token);
    return { ...user, password: PASSWORD, token, api };
  }

  const superadmin = await openSession('/auth/setup', {
    name: 'Meera Kulkarni',
    email: 'superadmin@example.com',
    companyName: 'Sahyadri Agro Inputs',
  });

  async function createUser(fields) {
    sequenceNumber += 1;
    const { email, inviteCode } = await superadmin.api.post('/users', {
      name: `User ${sequenceNumber}`,
      email: `user${sequenceNumber}@example.com`,
      ...fields,
    });
    return openSession('/auth/password', { email, code: inviteCode });
  }

  function createDealer(fields) {
    sequenceNumber += 1;
    return superadmin.api.post('/dealers', {
      name: `Dealer ${sequenceNumber}`,
      region: 'Nashik',
      ...fields,
    });
  }

  function createProduct(fields) {
    sequenceNumber += 1;
    return superadmin.api.post('/products', {
      name: `Product ${sequenceNumber}`,
      unit: 'kg',
      unitPrice: 100,
      ...fields,
    });
  }

  async function createOrder(creator, options = {}) {
    const {
      dealer = await createDealer(),
      lines = [{ product: await createProduct(), qty: 10 }],
      status = 'submitted',
    } = options;
    const { id } = await creator.api.post('/orders', {
      dealerId: dealer.id,
      lines: lines.map(({ product, qty }) => ({ productId: product.id, qty })),
      shouldSubmit: status !== 'draft',
    });
    for (const transition of listOrderTransitions(status)) {
      await superadmin.api.post(`/orders/${id}/transition`, transition);
    }
    return creator.api.get(`/orders/${id}`);
  }

  return {
    server,
    superadmin,
    createUser,
    createDealer,
    createProduct,
    createOrder,
  };
}
