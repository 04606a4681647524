/**
 * A dealer with its balance, which is undefined if the user may not see it.
 *
 * @typedef {object} DealerRow
 * @property {string} id
 * @property {import('../../../api/schema').components['schemas']['Dealer']} dealer
 * @property {import('../../../api/schema').components['schemas']['Balance']} [balance]
 */

function getOutstandingAmount({ balance }) {
  return balance?.outstandingAmount ?? -Number.MAX_VALUE;
}

/**
 * Returns the rows of the dealer list, in the order of `dealers` unless `sort`
 * is 'outstanding'. An inactive dealer stays for whoever may see what it owes.
 *
 * @returns {DealerRow[]}
 */
export function buildDealerRows(
  dealers,
  { balancesByDealerId, sort, isAdmin },
) {
  const rows = dealers
    .map(dealer => ({
      id: dealer.id,
      dealer,
      balance: balancesByDealerId.get(dealer.id),
    }))
    .filter(({ dealer, balance }) => isAdmin || dealer.active || balance);

  return sort === 'outstanding'
    ? rows.sort((a, b) => getOutstandingAmount(b) - getOutstandingAmount(a))
    : rows;
}
