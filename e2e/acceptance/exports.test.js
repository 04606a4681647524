import { waitFor } from '@testing-library/react-native';

import { openTab, press } from '../../test/userActions';
import { startCompany } from '../support/company';
import { launchApp } from './launchApp';

const ZIP_SIGNATURE = 'PK';

async function createRecords(company) {
  const rep = await company.createUser({ role: 'rep' });
  const { dealerId } = await company.createOrder(rep);
  const today = new Date().toLocaleDateString('en-CA', {
    timeZone: rep.company.timeZone,
  });
  await rep.api.post('/collections', {
    dealerId,
    amount: 500,
    mode: 'cash',
    collectedOn: today,
  });
  await rep.api.post('/expenses', {
    category: 'food',
    amount: 180,
    spentOn: today,
    shouldSubmit: true,
  });
}

async function openFromMore(listName) {
  await openTab('More');
  await press(listName);
}

test.each([
  ['orders', () => openTab('Orders')],
  ['collections', () => openTab('Collections')],
  ['expenses', () => openFromMore('Expenses')],
  ['balances', () => openFromMore('Dealers')],
])('the list of %s shares a workbook', async (resource, openList) => {
  const company = await startCompany();
  await createRecords(company);
  const { services } = await launchApp(company.server, {
    signedInAs: company.superadmin,
  });
  await openList();

  await press(`Export ${resource}`);

  await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
  const [file] = services.sharing.sharedFiles;
  const content = Buffer.from(services.fileStorage.readFile(file));
  expect(content.toString('latin1', 0, 2)).toBe(ZIP_SIGNATURE);
});
