import { captureScreen, disconnect } from './captureScreen';
import { getExtremeName } from './extremeContent';
import { captureListStates, stubItems } from './listScenarios';

const VEHICLE_ROW = /^MH 15 AB 1234/;

function captureVehicles(title, buttonNames, stub) {
  captureScreen(title, { as: 'admin', stub }, ({ app }) =>
    app.openFromMore('Vehicles', ...buttonNames),
  );
}

function stubExtremeContent(app) {
  return stubItems(app, '/vehicles', (vehicle, index) => ({
    ...vehicle,
    model: getExtremeName(index),
    assignedUserName: getExtremeName(index + 1),
    lastOdometerKm: 9_999_999,
    active: index !== 1,
  }));
}

async function stubEmptyHistory(app) {
  await app.emptyList('/expenses');
  await app.stubResponse('/reports/expenses', { count: 0, amount: 0 });
}

captureListStates({
  as: 'admin',
  path: '/vehicles',
  open: ({ app }) => app.openFromMore('Vehicles'),
  isPaged: false,
  stubExtremeContent,
});

captureVehicles('history', [VEHICLE_ROW]);
captureVehicles('history loading', [VEHICLE_ROW], app =>
  app.holdRequests(/\/expenses$/),
);
captureVehicles('history empty', [VEHICLE_ROW], stubEmptyHistory);
captureVehicles('history error', [VEHICLE_ROW], app =>
  app.failRequests(/\/expenses$/),
);
captureVehicles(
  'history with extreme content',
  [VEHICLE_ROW],
  stubExtremeContent,
);
captureScreen('history offline for a rep', { as: 'rep' }, async context => {
  await disconnect(context);
  await context.app.press('Open profile');
  await context.app.press(VEHICLE_ROW);
});

captureVehicles('form', [VEHICLE_ROW, 'Edit vehicle']);
captureVehicles('form errors', ['New vehicle', 'Add vehicle']);
