import { buildBalance, buildDealer } from '../../../../test/fixtures';
import { buildDealerRows } from '../utils/dealerRows';

/** Each account is `[name, outstandingAmount?, dealerFields?]`. */
function listNames(accounts, options) {
  const dealers = accounts.map(([name, , fields]) =>
    buildDealer({ id: name, name, ...fields }),
  );
  const balancesByDealerId = new Map(
    accounts
      .filter(([, amount]) => amount !== undefined)
      .map(([name, outstandingAmount]) => [
        name,
        buildBalance({ outstandingAmount }),
      ]),
  );
  return buildDealerRows(dealers, { balancesByDealerId, ...options }).map(
    row => row.dealer.name,
  );
}

test('sorting by outstanding puts advances after dues, and hidden balances last', () => {
  const actual = listNames(
    [['Hidden'], ['Advance', -500], ['Small', 900], ['Large', 10000]],
    { sort: 'outstanding' },
  );

  expect(actual).toEqual(['Large', 'Small', 'Advance', 'Hidden']);
});

test('a rep keeps an inactive dealer only if its balance is visible', () => {
  const actual = listNames([
    ['Own', 100, { active: false }],
    ['Other', undefined, { active: false }],
  ]);

  expect(actual).toEqual(['Own']);
});
