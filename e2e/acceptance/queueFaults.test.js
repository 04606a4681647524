// The app's real queue against the real server. FAULT_SUBMISSIONS and
// FAULT_SEED set the size and the seed of the random run.
import { startCompany } from '../support/company';
import { createHeadlessPhone } from './faults/createHeadlessPhone';
import { createRandom } from './faults/createRandom';
import {
  drainQueue,
  getSequenceNumber,
  listByNumber,
  submitForm,
} from './faults/fieldWork';
import { networkFaults } from './faults/networkFaults';

const SUBMISSION_COUNT = Number(process.env.FAULT_SUBMISSIONS ?? 100);
const SEED = process.env.FAULT_SEED ?? '1';
const NETWORK_FAULT_RATE = 0.25;
const TERMINATION_RATE = 0.02;
const COLLECTION_RATE = 0.3;
const CONNECTIVITY_CHANGE_RATE = 0.1;

let rep;
let server;
let dealer;
let product;

beforeEach(async () => {
  const company = await startCompany();
  server = company.server;
  rep = await company.createUser({ role: 'rep' });
  dealer = await company.createDealer({ repId: rep.id });
  product = await company.createProduct();
});

function submitOrder(phone, note) {
  return submitForm(phone, 'order', {
    dealerId: dealer.id,
    lines: [{ productId: product.id, qty: 1, unitPrice: product.unitPrice }],
    note,
    shouldSubmit: true,
  });
}

function submitCollection(phone, reference, orderId) {
  return submitForm(phone, 'collection', {
    dealerId: dealer.id,
    orderId,
    amount: 100,
    mode: 'cheque',
    reference,
    collectedOn: '2026-01-05',
  });
}

/** Asserts that the server has one record per label, in order, numbered from 1, each with one event. */
async function expectStoredOnce(path, labelField, labels) {
  const actual = (await listByNumber(rep, path)).map(record => ({
    label: record[labelField],
    number: getSequenceNumber(record),
    eventCount: record.statusEvents.length,
  }));
  const expected = labels.map((label, index) => ({
    label,
    number: index + 1,
    eventCount: 1,
  }));
  expect(actual).toEqual(expected);
}

test.each(Object.keys(networkFaults))(
  'one order is stored after the fault %s',
  async faultName => {
    const faults = [networkFaults[faultName]];
    const phone = createHeadlessPhone(server, {
      user: rep,
      chooseFault: () => faults.pop(),
    });

    await submitOrder(phone, 'only');
    expect(await drainQueue(phone)).toEqual([]);
    phone.terminate();

    expect(faults).toEqual([]);
    await expectStoredOnce('/orders', 'note', ['only']);
  },
);

test.each(['before', 'after'])(
  'orders are stored once after a restart just %s each storage write',
  async moment => {
    const notes = [];
    let hasTerminated = true;
    for (let writeIndex = 1; hasTerminated; writeIndex += 1) {
      let writeCount = 0;
      const phone = createHeadlessPhone(server, {
        user: rep,
        chooseTermination: () => ++writeCount === writeIndex && moment,
      });
      for (const note of [`${writeIndex}a`, `${writeIndex}b`]) {
        notes.push(note);
        await submitOrder(phone, note);
      }
      await drainQueue(phone);
      await phone.saveCache();
      expect(await drainQueue(phone)).toEqual([]);
      phone.terminate();
      hasTerminated = writeCount >= writeIndex;
    }

    expect(notes.length).toBeGreaterThan(20);
    await expectStoredOnce('/orders', 'note', notes);
  },
);

test(
  'every record is stored once, in order and without gaps, under random faults',
  async () => {
    const random = createRandom(SEED);
    const chooseOne = items => items[Math.floor(random() * items.length)];
    const faultCounts = {};
    const countFault = name => {
      faultCounts[name] = (faultCounts[name] ?? 0) + 1;
      return name;
    };
    const phone = createHeadlessPhone(server, {
      user: rep,
      chooseFault: () =>
        random() < NETWORK_FAULT_RATE &&
        networkFaults[countFault(chooseOne(Object.keys(networkFaults)))],
      chooseTermination: () =>
        random() < TERMINATION_RATE &&
        countFault('restart') &&
        chooseOne(['before', 'after']),
    });
    const { connectivity } = phone.services;

    const notes = [];
    const references = [];
    let lastOrderId = null;
    for (let index = 0; index < SUBMISSION_COUNT; index += 1) {
      if (random() < CONNECTIVITY_CHANGE_RATE) {
        connectivity.setOnline(!connectivity.isOnline());
      }
      const label = String(index);
      if (random() < COLLECTION_RATE) {
        references.push(label);
        await submitCollection(phone, label, lastOrderId);
      } else {
        notes.push(label);
        lastOrderId = await submitOrder(phone, label);
      }
    }
    await drainQueue(phone);
    phone.terminate();

    await expectStoredOnce('/orders', 'note', notes);
    await expectStoredOnce('/collections', 'reference', references);
    process.stdout.write(`Injected faults: ${JSON.stringify(faultCounts)}\n`);
  },
  180_000 + SUBMISSION_COUNT * 500,
);
