import { readFileSync } from 'node:fs';

import { selectRecords } from '../../src/store/cache/recordSelectors';
import { saveRecord } from '../../src/store/queue/writeThunks';
import { authenticate, signOut } from '../../src/store/session/sessionThunks';
import { selectEntries } from '../../src/store/slices/queueSlice';
import { getToday } from '../../src/utils/dates';
import { startCompany } from '../support/company';
import { RECEIPT_IMAGE } from '../support/paths';
import { createHeadlessPhone } from './faults/createHeadlessPhone';
import { drainQueue, listByNumber, submitForm } from './faults/fieldWork';
import { networkFaults } from './faults/networkFaults';

let company;
let rep;
let dealer;
let product;
let phone;

beforeEach(async () => {
  company = await startCompany();
  rep = await company.createUser({ role: 'rep' });
  dealer = await company.createDealer({ repId: rep.id });
  product = await company.createProduct();
});

afterEach(() => phone.terminate());

async function startOffline(options) {
  phone = createHeadlessPhone(company.server, { user: rep, ...options });
  await phone.waitUntil(() => true);
  phone.services.connectivity.setOnline(false);
}

function buildOrderInput(note, { id, unitPrice } = product) {
  const lines = [{ productId: id, qty: 1, unitPrice }];
  return { dealerId: dealer.id, lines, note, shouldSubmit: true };
}

function submitOrder(note, orderedProduct) {
  return submitForm(phone, 'order', buildOrderInput(note, orderedProduct));
}

async function listOrders() {
  const orders = await listByNumber(rep, '/orders');
  return orders.map(({ note, number }) => `${note} ${number.slice(-5)}`);
}

describe('when B’s product is deactivated while A, B and C are queued', () => {
  async function sendWithRefusal() {
    const retiredProduct = await company.createProduct();
    await startOffline();
    await submitOrder('A');
    await submitOrder('B', retiredProduct);
    await submitOrder('C');
    await company.superadmin.api.patch(`/products/${retiredProduct.id}`, {
      active: false,
    });
    return drainQueue(phone);
  }

  test('A and C get consecutive numbers, and B needs attention', async () => {
    const failedEntries = await sendWithRefusal();

    expect(await listOrders()).toEqual(['A 00001', 'C 00002']);
    expect(failedEntries).toMatchObject([
      { body: { note: 'B' }, error: { fieldErrors: [{ code: 'inactive' }] } },
    ]);
  });

  test('B is accepted once edited', async () => {
    const [{ recordId: id }] = await sendWithRefusal();

    await phone.run(
      saveRecord({ entityType: 'order', id, input: buildOrderInput('B') }),
    );
    await drainQueue(phone);

    expect(await listOrders()).toEqual(['A 00001', 'C 00002', 'B 00003']);
  });
});

test('two entries are submitted once after the app is terminated during a request', async () => {
  const faults = [
    async (config, send) => {
      await send(config);
      phone.terminate();
      return new Promise(() => {});
    },
  ];
  await startOffline({ chooseFault: () => faults.pop() });
  await submitOrder('A');
  await submitOrder('B');

  await drainQueue(phone);

  expect(faults).toEqual([]);
  expect(await listOrders()).toEqual(['A 00001', 'B 00002']);
});

test('on a shared phone an entry syncs once, as the rep who queued it', async () => {
  const { email, password } = await company.createUser({ role: 'rep' });
  await startOffline();
  await submitOrder('A');
  await phone.run(signOut());
  phone.services.connectivity.setOnline(true);

  await phone.run(authenticate('/auth/login', { email, password }));
  expect(selectEntries(phone.getState())).toEqual([]);
  expect(selectRecords(phone.getState(), 'order')).toEqual([]);
  await phone.run(signOut());
  await drainQueue(phone);

  const { items } = await company.superadmin.api.get('/orders');
  expect(items).toMatchObject([{ createdBy: rep.id }]);
});

test('a queued receipt outlives the picker’s file, a restart and a failed upload', async () => {
  const faults = [networkFaults.dropResponse, networkFaults.dropRequest];
  await startOffline({
    chooseFault: config => config.url.endsWith('/receipt') && faults.pop(),
  });
  const { fileStorage, createId } = phone.services;
  const receipt = fileStorage.createFile({
    name: 'receipt.png',
    type: 'image/png',
    content: readFileSync(RECEIPT_IMAGE),
  });
  const input = {
    category: 'food',
    amount: 240,
    spentOn: getToday(rep.company.timeZone),
    shouldSubmit: true,
  };
  await phone.run(
    saveRecord({ entityType: 'expense', id: createId(), input, receipt }),
  );
  fileStorage.removeTemporaryFiles();
  phone.terminate();

  expect(await drainQueue(phone)).toEqual([]);

  expect(faults).toEqual([]);
  expect((await rep.api.get('/expenses')).items).toMatchObject([
    { status: 'submitted', receiptUrl: expect.any(String) },
  ]);
});
