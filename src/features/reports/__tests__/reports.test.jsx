import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { reply } from '../../../../test/createFakeApi';
import { buildUser } from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';
import { press } from '../../../../test/userActions';
import { getToday } from '../../../utils/dates';
import { getMonthRange, listPeriods } from '../utils/periods';

const TODAY = getToday('Asia/Kolkata');
const [THIS_MONTH, LAST_MONTH] = listPeriods(TODAY, 'INR');
const EMPTY_REPORT = { count: 0, amount: 0, items: [], nextCursor: null };

const GROUPS = {
  month: [{ key: '2026-02', count: 3, amount: 125000.5 }],
  dealer: [
    { key: 'd1', name: 'Om Agro', detail: 'Pune', count: 2, amount: 7500 },
  ],
  product: [{ key: 'p1', name: 'Urea', detail: 'bag', qty: 20, amount: 2500 }],
  rep: [{ key: 'u1', name: 'Ravi', detail: 'rep', count: 4, amount: 10000 }],
  mode: [{ key: 'bank_transfer', count: 4, amount: 10000 }],
  category: [{ key: 'travel', count: 4, amount: 10000 }],
};

function buildReport({ query }) {
  const items = GROUPS[query.groupBy] ?? [];
  return { count: 4, amount: 10000, items, nextCursor: null };
}

async function openReports({ role = 'admin', report = buildReport } = {}) {
  const signedInAs = buildUser({ role });
  const app = await renderApp({
    signedInAs,
    routes: { 'GET /reports/(orders|collections|expenses)': report },
  });
  await press(/^Approved orders by month/);
  return { ...app, signedInAs };
}

function expectRequest(api, route, query) {
  return waitFor(() =>
    expect(api.getRequests(route).at(-1)?.query).toMatchObject(query),
  );
}

test('a bar states its figures as text', async () => {
  await openReports();

  expect(
    await screen.findByRole('button', {
      name: 'Urea, ₹2,500, 25% of the total, 20 bags',
    }),
  ).toBeOnTheScreen();
});

test('the month chart can be shown as exact figures', async () => {
  await openReports();

  await press('Show figures');

  expect(await screen.findByText('₹1,25,000.50')).toBeOnTheScreen();
});

test('the figures stay on screen while a pull reloads them', async () => {
  const { api } = await openReports();
  await screen.findByText('Om Agro');
  const holdRequest = jest.fn(() => new Promise(() => {}));
  api.on('GET /reports/(orders|collections|expenses)', holdRequest);

  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');

  await waitFor(() => expect(holdRequest).toHaveBeenCalled());
  expect(screen.getByText('Om Agro')).toBeOnTheScreen();
});

test('a row opens the list of its group and period', async () => {
  const { api } = await openReports();
  await press('Last month', 'radio');

  await press(/^Om Agro/);

  await expectRequest(api, 'GET /orders', {
    dealerId: 'd1',
    approvedFrom: LAST_MONTH.range.from,
    approvedTo: LAST_MONTH.range.to,
  });
});

test('a month opens the list of that whole month', async () => {
  const { api } = await openReports();
  await press('Expenses', 'tab');

  await press(/^Feb 2026/);

  await expectRequest(api, 'GET /expenses', {
    status: 'approved',
    ...getMonthRange('2026-02'),
  });
});

test("a rep's cash today is their own, confirmed or not", async () => {
  const { api, signedInAs } = await openReports({ role: 'rep' });
  await press('Collections', 'tab');

  await press(/Cash today/);

  await expectRequest(api, 'GET /collections', {
    status: 'pending,confirmed',
    mode: 'cash',
    createdBy: signedInAs.id,
    from: TODAY,
    to: TODAY,
  });
});

test("an admin sees today's cash by rep", async () => {
  await openReports();
  await press('Collections', 'tab');

  await press(/Cash today/);

  expect(await screen.findByText(/Pending and confirmed/)).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', { name: /^Ravi, ₹10,000/ }),
  ).toBeOnTheScreen();
});

test('a dealer gets no expenses, no breakdown by rep and no export', async () => {
  await openReports({ role: 'dealer' });

  await screen.findByText('By product');

  expect(screen.queryByRole('tab', { name: 'Expenses' })).toBeNull();
  expect(screen.queryByText('By rep')).toBeNull();
  expect(screen.queryByRole('button', { name: /^Export/ })).toBeNull();
});

test('a period without records says so', async () => {
  await openReports({ report: EMPTY_REPORT });

  expect(await screen.findByText('No approved orders')).toBeOnTheScreen();
});

test('a failed report loads on retry', async () => {
  const { api } = await openReports({
    report: reply(500, { code: 'internal_error' }),
  });
  await screen.findByText('The server had a problem. Please try again.');
  api.on('GET /reports/orders', buildReport);

  await press('Try again');

  expect(await screen.findByText('By dealer')).toBeOnTheScreen();
});

describe('an export', () => {
  test('shares a workbook of the current report', async () => {
    const { api, services } = await openReports();
    api.on('GET /exports/collections', 'workbook');
    await press('Collections', 'tab');

    await press('Export collections');

    await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
    await expectRequest(api, 'GET /exports/collections', {
      status: 'confirmed',
      ...THIS_MONTH.range,
    });
  });

  test('shows its progress', async () => {
    const { services } = await openReports();
    jest
      .spyOn(services.fileStorage, 'downloadFile')
      .mockImplementation(({ onProgress }) => {
        onProgress({ loadedBytes: 40, totalBytes: 100 });
        return new Promise(() => {});
      });

    await press('Export orders');

    expect(await screen.findByText('Downloading… 40%')).toBeOnTheScreen();
  });

  test('stops downloading when cancelled', async () => {
    const { services } = await openReports();
    const downloadFile = jest
      .spyOn(services.fileStorage, 'downloadFile')
      .mockReturnValue(new Promise(() => {}));
    await press('Export orders');

    await press('Cancel');

    expect(downloadFile.mock.calls[0][0].signal.aborted).toBe(true);
  });

  test('of too many rows asks for a shorter period', async () => {
    const { api } = await openReports();
    api.on('GET /exports/orders', reply(422, { code: 'too_many_rows' }));

    await press('Export orders');

    expect(await screen.findByText(/too many rows/)).toBeOnTheScreen();
  });
});
