import { screen } from '@testing-library/react-native';
import { buildPage, buildUser, buildVehicle } from '../../../../test/fixtures';
import { buildExpense } from '../../../../test/fixtures/expenses';
import { renderApp } from '../../../../test/renderApp';
import { fillField, openTab, press } from '../../../../test/userActions';

const VEHICLE = buildVehicle();

function buildMaintenance(overrides) {
  return buildExpense({
    category: 'vehicle_maintenance',
    subcategories: ['tyre'],
    vehicleId: VEHICLE.id,
    status: 'approved',
    ...overrides,
  });
}

async function renderVehicleDetail(routes) {
  const phone = await renderApp({
    signedInAs: buildUser({ role: 'admin' }),
    routes: {
      'GET /vehicles': buildPage([VEHICLE]),
      'GET /vehicles/:id': VEHICLE,
      'PATCH /vehicles/:id': VEHICLE,
      ...routes,
    },
  });
  await openTab('More');
  await press('Vehicles');
  await press(/^MH 15 AB 1234/);
  return phone;
}

test('lists maintenance by reading, with the distance from the one before', async () => {
  await renderVehicleDetail({
    'GET /expenses': buildPage([
      buildMaintenance({ odometerKm: 38500 }),
      buildMaintenance({ odometerKm: 42000 }),
    ]),
  });

  const [latestCard, firstCard] = await screen.findAllByRole('button', {
    name: /^Tyre/,
  });

  expect(latestCard).toHaveTextContent(/42,000 km \(\+3,500\)/);
  expect(firstCard).toHaveTextContent(/38,500 km(?! \()/);
});

test('shows the approved cost of the vehicle', async () => {
  await renderVehicleDetail({
    'GET /reports/expenses': { count: 2, amount: 6900 },
  });

  expect(
    await screen.findByLabelText('Approved cost: ₹6,900'),
  ).toBeOnTheScreen();
});

test('says when a vehicle has no maintenance', async () => {
  await renderVehicleDetail();

  expect(await screen.findByText('No maintenance yet')).toBeOnTheScreen();
});

test('an edit does not send the reading that the form opened with', async () => {
  const { api } = await renderVehicleDetail();
  await press('Edit vehicle');
  await fillField('Model', 'Tata Ace');

  await press('Save changes');

  await screen.findByText('Changes saved');
  expect(api.getRequests('PATCH /vehicles/:id')[0].body).toEqual({
    model: 'Tata Ace',
  });
});

test('refuses a fractional reading', async () => {
  await renderVehicleDetail();
  await press('Edit vehicle');
  await fillField('Odometer', '42000.5');

  await press('Save changes');

  expect(await screen.findByText('Enter a whole number')).toBeOnTheScreen();
});

test("a rep opens their vehicle's history and cannot edit it", async () => {
  await renderApp({ signedInAs: buildUser({ vehicle: VEHICLE }) });
  await press('Open profile');

  await press(/^MH 15 AB 1234/);

  expect(await screen.findByText('Your maintenance claims')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit vehicle' })).toBeNull();
});
