import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { reply } from '../../../../test/createFakeApi';
import {
  buildExpense,
  buildUser,
  buildVehicle,
} from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';
import {
  chooseWorkDone,
  fillField,
  openNewForm,
  press,
  takeReceiptPhoto,
} from '../../../../test/userActions';
import { createServiceError } from '../../../services/createServiceError';
import * as dates from '../../../utils/dates';

const vehicle = buildVehicle();

async function openForm({ user = buildUser({ vehicle }), routes } = {}) {
  const phone = await renderApp({
    signedInAs: user,
    routes: {
      'POST /expenses': ({ body }) => reply(201, buildExpense({ id: body.id })),
      'GET /expenses/:id': ({ params }) => buildExpense({ id: params.id }),
      'POST /expenses/:id/receipt': { receiptUrl: '/expenses/id/receipt' },
      ...routes,
    },
  });
  await openNewForm('Expenses', 'New expense');
  return phone;
}

async function openFilledForm(category, options) {
  const phone = await openForm(options);
  await press(category, 'radio');
  await fillField('Amount', '3,450');
  return phone;
}

async function openMaintenanceForm(options) {
  const phone = await openFilledForm('Vehicle maintenance', options);
  await chooseWorkDone('Engine oil', 'Tyre');
  await fillField('Odometer', '42,300');
  return phone;
}

async function getLastSentExpense(api) {
  await screen.findByText('Details');
  return api.getRequests('POST /expenses').at(-1).body;
}

afterEach(() => jest.restoreAllMocks());

test('an empty form names the missing category and amount', async () => {
  await openForm();

  await press('Submit expense');

  expect(await screen.findByText('Choose a category')).toBeOnTheScreen();
  expect(screen.getByText('Enter the amount')).toBeOnTheScreen();
});

test('a draft needs only a category', async () => {
  const { api } = await openForm();
  await press('Vehicle maintenance', 'radio');

  await press('Save draft');

  expect(await getLastSentExpense(api)).toMatchObject({
    category: 'vehicle_maintenance',
    amount: null,
    odometerKm: null,
    shouldSubmit: false,
  });
});

test('an amount over 10,00,000 is refused', async () => {
  await openFilledForm('Travel');

  await fillField('Amount', '1000000.01');
  await press('Submit expense');

  expect(await screen.findByText('Enter ₹10,00,000 or less')).toBeOnTheScreen();
});

test('the calendar disables the days more than 90 days ago', async () => {
  jest.spyOn(dates, 'getToday').mockReturnValue('2026-03-10');
  await openForm();

  await press('Date');
  const monthHeader = await screen.findByText('March 2026', {
    includeHiddenElements: true,
  });
  for (let monthCount = 0; monthCount < 3; monthCount += 1) {
    fireEvent(monthHeader, 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
  }

  expect(await screen.findByLabelText('10 Dec 2025')).toBeEnabled();
  expect(screen.getByLabelText('9 Dec 2025')).toBeDisabled();
});

describe('vehicle maintenance', () => {
  test('the vehicle on screen is sent with the work and the reading', async () => {
    const { api } = await openMaintenanceForm();
    expect(screen.getByText('MH 15 AB 1234')).toBeOnTheScreen();

    await press('Submit expense');

    expect(await getLastSentExpense(api)).toMatchObject({
      subcategories: ['engine_oil', 'tyre'],
      vehicleId: vehicle.id,
      odometerKm: 42300,
      amount: 3450,
    });
  });

  test.each([
    ['no vehicle', undefined],
    ['a deactivated vehicle', buildVehicle({ active: false })],
  ])('%s blocks the submission', async (_name, assignedVehicle) => {
    const { api } = await openMaintenanceForm({
      user: buildUser({ vehicle: assignedVehicle }),
    });

    await press('Submit expense');

    expect(
      screen.getByText('No vehicle assigned — contact admin'),
    ).toBeOnTheScreen();
    expect(api.getRequests('POST /expenses')).toEqual([]);
  });

  test('its errors do not block another category', async () => {
    const { api } = await openFilledForm('Vehicle maintenance');
    await press('Submit expense');
    await screen.findByText('Enter the odometer reading');

    await press('Food', 'radio');
    await press('Submit expense');

    expect((await getLastSentExpense(api)).category).toBe('food');
  });

  test('a vehicle_changed refusal brings the new vehicle into the form', async () => {
    const { api } = await openMaintenanceForm({
      routes: { 'POST /expenses': reply(422, { code: 'vehicle_changed' }) },
    });
    const newVehicle = buildVehicle({ registration: 'MH 15 ZZ 9999' });
    api.on('GET /me', buildUser({ vehicle: newVehicle }));

    await press('Submit expense');

    expect(await screen.findByText('MH 15 ZZ 9999')).toBeOnTheScreen();
    expect(screen.getByText(/^Your vehicle has changed/)).toBeOnTheScreen();
  });
});

describe('the receipt photo', () => {
  test('is uploaded after a restart that removed the temporary file', async () => {
    const phone = await openFilledForm('Food');
    await takeReceiptPhoto();
    phone.services.fileStorage.removeTemporaryFiles();
    await phone.restart();

    await openNewForm('Expenses', 'New expense');
    await press('Submit expense');

    await waitFor(() =>
      expect(phone.api.getRequests('POST /expenses/:id/receipt')).toHaveLength(
        1,
      ),
    );
  });

  test('leaves no file on the phone once it is uploaded', async () => {
    const { services } = await openFilledForm('Food');
    await takeReceiptPhoto();

    await press('Submit expense');

    await screen.findByText('Details');
    await waitFor(() =>
      expect(services.fileStorage.listStoredKeys()).toEqual([]),
    );
  });

  test('is deleted with a discarded form', async () => {
    const { services } = await openFilledForm('Food');
    await takeReceiptPhoto();

    await press('Discard changes');
    await press('Discard');

    await waitFor(() =>
      expect(services.fileStorage.listStoredKeys()).toEqual([]),
    );
  });

  test('is not uploaded after it is removed', async () => {
    const { api } = await openFilledForm('Food');
    await takeReceiptPhoto();

    await press('Remove photo');
    await press('Submit expense');

    await screen.findByText('Details');
    expect(screen.getByText('Add receipt photo')).toBeOnTheScreen();
    expect(api.getRequests('POST /expenses/:id/receipt')).toEqual([]);
  });

  test('that cannot be converted gives an error and keeps the form', async () => {
    const { services } = await openFilledForm('Food');
    services.photoPicker.setNextPhoto(
      createServiceError('unreadable_photo', 'Not an image'),
    );

    await press('Add receipt photo');
    await press('Choose from gallery');

    expect(
      await screen.findByText(/^This photo can't be used/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('3,450');
  });

  test('that cannot be stored gives an error', async () => {
    const { services } = await openFilledForm('Food');
    jest
      .spyOn(services.fileStorage, 'saveFile')
      .mockRejectedValue(new Error('No space left'));

    await press('Add receipt photo');
    await press('Take a photo');

    expect(
      await screen.findByText(/^Couldn't save on this phone/),
    ).toBeOnTheScreen();
  });

  test('without permission offers the settings', async () => {
    const { services } = await openFilledForm('Food');
    const openSettings = jest.spyOn(services, 'openSettings');
    services.photoPicker.setNextPhoto(
      createServiceError('permission_denied', 'Denied'),
    );

    await press('Add receipt photo');
    await press('Take a photo');
    await press('Settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});
