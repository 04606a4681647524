import { demoUsers } from '../support/demoUsers';
import { captureScreen, disconnect } from './captureScreen';
import { getExtremeName, LONG_NAME } from './extremeContent';
import { captureListStates, stubItems } from './listScenarios';

const USER_PATH = /^\/users\/[^/]+$/;
const REP_ROW = /^Asha Rao, Sales/;
const DEALER_ROW = /^Suresh.*Dealer/;

function captureUsers(title, buttonNames, options) {
  captureScreen(title, { as: 'admin', ...options }, ({ app }) =>
    app.openFromMore(/^Users$/, ...buttonNames),
  );
}

captureListStates({
  as: 'superadmin',
  path: '/users',
  open: ({ app }) => app.openFromMore(/^Users$/),
  stubExtremeContent: app =>
    stubItems(app, '/users', (user, index) => ({
      ...user,
      name: getExtremeName(index),
      hasPassword: index !== 0,
      active: index !== 1,
    })),
});
captureScreen('list offline', { as: 'admin' }, async context => {
  await disconnect(context);
  await context.app.openFromMore(/^Users$/);
});

captureUsers('rep', [REP_ROW]);
captureUsers('dealer', [DEALER_ROW]);
captureUsers('superadmin seen by an admin', [/^Meera.*Superadmin/]);
for (const [state, stub] of Object.entries({
  loading: app => app.holdRequests(USER_PATH),
  error: app => app.failRequests(USER_PATH),
  'not found': app => app.stubNotFound(USER_PATH),
  'disabled with a long name': app =>
    app.stubResponse(USER_PATH, user => ({
      ...user,
      name: LONG_NAME,
      active: false,
    })),
})) {
  captureUsers(`detail ${state}`, [REP_ROW], { stub });
}
captureUsers('invite code', [REP_ROW, 'Issue a new code', 'Issue code'], {
  stub: app =>
    app.stubResponse(/\/invite$/, {
      inviteCode: 'K7QM-4XTD',
      email: demoUsers.rep.email,
      role: 'rep',
    }),
  scrollTo: page => page.getByText('Invite code'),
});
captureUsers('dealers of a rep', [REP_ROW, /^Dealers \(/]);

captureUsers('new', ['New user'], { as: 'superadmin' });
captureUsers('new with errors', ['New user', 'Create and invite']);
captureUsers('dealer form for an admin', [DEALER_ROW, 'Edit user'], {
  scrollTo: page => page.getByText('Dealer account'),
});
captureUsers('vehicle picker', [REP_ROW, 'Edit user', 'Vehicle (optional)']);
