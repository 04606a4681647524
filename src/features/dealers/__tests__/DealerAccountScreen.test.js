import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { reply } from '../../../../test/createFakeApi';
import {
  buildBalance,
  buildDealer,
  buildOrder,
  buildPage,
  buildStatement,
  buildStatementEntry,
  buildUser,
} from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';
import { openTab, press } from '../../../../test/userActions';
import * as dates from '../../../utils/dates';

const STATEMENT_ROUTE = 'GET /dealers/:id/statement';

const dealer = buildDealer({ creditLimit: 500000, phone: '+91 98220 12345' });
const balance = buildBalance({
  dealerId: dealer.id,
  outstandingAmount: 376000,
  pendingAmount: 25000,
  availableCredit: 124000,
  ageingAmounts: [188000, 112800, 48900, 26300],
});
const entry = buildStatementEntry({ amount: 86400, balance: 376000 });

function startApp({ user = buildUser(), routes } = {}) {
  return renderApp({
    signedInAs: user,
    routes: {
      'GET /dealers': buildPage([dealer]),
      'GET /balances': buildPage([balance]),
      [STATEMENT_ROUTE]: buildStatement([entry]),
      ...routes,
    },
  });
}

async function openAccount(routes) {
  const phone = await startApp({ routes });
  await openTab('Dealers');
  await press(/^Green Valley Agro/);
  await screen.findByRole('header', { name: dealer.name });
  return phone;
}

/** Answers with `entryCount` orders, numbered from the newest, in pages. */
function paginateEntries(entryCount) {
  const entries = Array.from({ length: entryCount }, (_, index) =>
    buildStatementEntry({ number: `ORD-${index + 1}` }),
  );
  return ({ query }) => {
    const start = Number(query.cursor ?? 0);
    const end = start + Number(query.limit);
    return buildStatement(entries.slice(start, end), {
      nextCursor: end < entryCount ? String(end) : null,
    });
  };
}

afterEach(() => jest.restoreAllMocks());

test('the summary shows the limit, the available credit and what is unconfirmed', async () => {
  await openAccount();

  expect(
    await screen.findByLabelText('Credit limit: ₹5,00,000'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Available: ₹1,24,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Unconfirmed: ₹25,000')).toBeOnTheScreen();
});

test('the dues are split by age', async () => {
  await openAccount();

  const buckets = await screen.findAllByLabelText(/ days: /);

  expect(buckets.map(bucket => bucket.props.accessibilityLabel)).toEqual([
    '0–30 days: ₹1,88,000',
    '31–60 days: ₹1,12,800',
    '61–90 days: ₹48,900',
    'Over 90 days: ₹26,300',
  ]);
});

test('offline, the figures show with their time, and the statement asks for a connection', async () => {
  const phone = await startApp();
  await openTab('Dealers');
  await screen.findByText('₹3,76,000');
  await phone.setOnline(false);

  await press(/^Green Valley Agro/);

  expect(await screen.findByText(/^Figures as of/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Available: ₹1,24,000')).toBeOnTheScreen();
  expect(await screen.findByText(/^Connect to the internet/)).toBeOnTheScreen();
});

test('a negative balance reads as an advance, without ageing', async () => {
  await openAccount({
    'GET /balances': buildPage([{ ...balance, outstandingAmount: -500 }]),
  });

  expect(await screen.findByText('Paid in advance')).toBeOnTheScreen();
  expect(screen.queryByText('Age of dues')).toBeNull();
});

test("another rep's dealer can be ordered for, without figures or a statement", async () => {
  const { api } = await openAccount({
    'GET /dealers': buildPage([{ ...dealer, repId: 'other-rep' }]),
    'GET /balances': buildPage(),
  });

  expect(await screen.findByText('Not one of your dealers')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New order' })).toBeOnTheScreen();
  expect(api.getRequests(STATEMENT_ROUTE)).toEqual([]);
});

test('an inactive dealer takes no order or collection', async () => {
  await openAccount({
    'GET /dealers': buildPage([{ ...dealer, active: false }]),
  });

  expect(
    screen.queryByRole('button', { name: /^(New order|Add collection)/ }),
  ).toBeNull();
});

test.each([
  [{ canOrder: true }, ['New order']],
  [{ canCollect: true }, ['Add payment']],
  [{}, []],
])('a dealer user with %o is offered %j', async (permissions, expected) => {
  const user = buildUser({
    role: 'dealer',
    dealerId: dealer.id,
    ...permissions,
  });
  await startApp({ user });

  await openTab('Account');

  await screen.findByText('Statement');
  const buttons = screen.queryAllByRole('button', { name: /^(New|Add) / });
  expect(buttons.map(button => button.props.accessibilityLabel)).toEqual(
    expected,
  );
});

test("the call button dials the dealer's number", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openAccount();

  await press('Call Green Valley Agro');

  expect(openUrl).toHaveBeenCalledWith('tel:+919822012345');
});

test('a collection started from the account has its dealer', async () => {
  await openAccount();

  await press('Add collection');

  expect(await screen.findByLabelText('Change dealer')).toBeOnTheScreen();
});

test('a dealer with only a draft has no order to repeat', async () => {
  await openAccount({
    'GET /orders': ({ query }) =>
      buildPage(
        query.status
          ? []
          : [buildOrder({ dealerId: dealer.id, status: 'draft' })],
      ),
  });

  await screen.findByLabelText(/^Order, ORD-2026-00042/);
  expect(screen.queryByLabelText('Repeat last order')).toBeNull();
});

describe('the statement', () => {
  test('shows the running balance of an entry', async () => {
    await openAccount();

    expect(
      await screen.findByLabelText(
        /ORD-2026-00042.*₹86,400, balance ₹3,76,000/,
      ),
    ).toBeOnTheScreen();
  });

  test('loads the chosen dates', async () => {
    jest.spyOn(dates, 'getToday').mockReturnValue('2026-03-10');
    const { api } = await openAccount();

    await press('Dates', 'radio');
    await press('2 Mar 2026');
    await press('9 Mar 2026');
    await press('Apply');

    await screen.findByText('Balance on 9 Mar 2026');
    expect(api.getRequests(STATEMENT_ROUTE).at(-1).query).toMatchObject({
      from: '2026-03-02',
      to: '2026-03-09',
    });
  });

  test('of this month ends today', async () => {
    jest.spyOn(dates, 'getToday').mockReturnValue('2026-03-10');
    await openAccount();

    await press('This month', 'radio');

    expect(await screen.findByText('Balance on 10 Mar 2026')).toBeOnTheScreen();
  });

  test('loads earlier entries on request', async () => {
    await openAccount({ [STATEMENT_ROUTE]: paginateEntries(31) });

    await press('Show earlier entries');

    expect(await screen.findByText(/^ORD-31 /)).toBeOnTheScreen();
  });

  test('can be retried after an error', async () => {
    const { api } = await openAccount({
      [STATEMENT_ROUTE]: reply(500, { code: 'internal_error' }),
    });
    await screen.findByText("Couldn't load the statement");
    api.on(STATEMENT_ROUTE, buildStatement([entry]));

    await press('Try again');

    expect(await screen.findByText('₹86,400')).toBeOnTheScreen();
  });

  test('is shared whole, beyond the loaded page', async () => {
    const { services } = await openAccount({
      [STATEMENT_ROUTE]: paginateEntries(1001),
    });

    await press('Share PDF');

    await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
    expect(services.printing.documents[0].html.match(/ORD-\d+/g)).toHaveLength(
      1001,
    );
  });

  test('is not shared in part when a page fails', async () => {
    const getPage = paginateEntries(501);
    const { services } = await openAccount({
      [STATEMENT_ROUTE]: request =>
        request.query.cursor
          ? reply(500, { code: 'internal_error' })
          : getPage(request),
    });

    await press('Share PDF');

    await screen.findByText(/^The server had a problem/);
    expect(services.printing.documents).toEqual([]);
  });
});

test('a name too long for the header is shown in full below it', async () => {
  const name = 'Shri Siddhivinayak Krushi Seva Kendra and General Stores Ltd';
  await startApp({
    routes: { 'GET /dealers': buildPage([{ ...dealer, name }]) },
  });
  await openTab('Dealers');

  await press(/^Shri Siddhivinayak/);

  expect(await screen.findByRole('header', { name })).not.toHaveProp(
    'numberOfLines',
  );
});

test('a balance that fails to load is named in its error', async () => {
  await openAccount({
    'GET /balances': reply(500, { code: 'internal_error' }),
  });

  expect(
    await screen.findByText("Couldn't load the balance"),
  ).toBeOnTheScreen();
});
