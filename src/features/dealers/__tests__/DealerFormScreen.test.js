import { screen } from '@testing-library/react-native';
import { reply } from '../../../../test/createFakeApi';
import { buildDealer, buildPage, buildUser } from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';
import { fillField, openTab, press } from '../../../../test/userActions';

const REP = buildUser();

async function renderNewDealerForm(routes) {
  const phone = await renderApp({
    signedInAs: buildUser({ role: 'admin' }),
    routes: {
      'GET /dealers': buildPage([buildDealer()]),
      'GET /users': buildPage([REP]),
      'GET /users/:id': REP,
      'POST /dealers': reply(201, buildDealer()),
      ...routes,
    },
  });
  await openTab('More');
  await press('Dealers');
  await screen.findByText('Green Valley Agro');
  await press('New dealer');
  await fillField('Dealer name', 'राम एग्रो');
  await fillField('Region', 'Nashik');
  return phone;
}

async function submitForm(api) {
  await press('Add dealer');
  await screen.findByText('Dealer added');
  return api.getRequests('POST /dealers')[0].body;
}

test('creates a dealer with a rep, a phone and a credit limit', async () => {
  const { api } = await renderNewDealerForm();
  await fillField('Phone (optional)', '+91 98220 12345');
  await fillField('Credit limit (optional)', '5,00,000');
  await press('Sales representative (optional)');
  await press('Asha Rao', 'radio');

  const body = await submitForm(api);

  expect(body).toEqual({
    name: 'राम एग्रो',
    region: 'Nashik',
    phone: '+91 98220 12345',
    creditLimit: 500000,
    repId: REP.id,
  });
});

test.each([
  ['', null],
  ['0', 0],
])('sends the credit limit "%s" as %s', async (text, expected) => {
  const { api } = await renderNewDealerForm();
  await fillField('Credit limit (optional)', text);

  const body = await submitForm(api);

  expect(body.creditLimit).toBe(expected);
});

test('shows a duplicate at the name field', async () => {
  const fieldErrors = [{ field: 'name', code: 'duplicate' }];
  await renderNewDealerForm({
    'POST /dealers': reply(422, { code: 'validation_failed', fieldErrors }),
  });

  await press('Add dealer');

  expect(await screen.findByHintText(/already/)).toBe(
    screen.getByLabelText('Dealer name'),
  );
});
