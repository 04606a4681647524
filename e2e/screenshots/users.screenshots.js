import { demoUsers } from '../support/demoUsers';
import { captureScreen } from './captureScreen';
import { DEVANAGARI_NAME, LONG_NAME } from './extremeContent';

const USER_PATH = /^\/users\/[^/]+$/;

async function openUsers(app, ...buttonNames) {
  await app.openTab('More');
  for (const name of [/^Users$/, ...buttonNames]) {
    await app.press(name);
  }
}

captureScreen('list', { as: 'superadmin' }, ({ app }) => openUsers(app));

captureScreen('list loading', { as: 'admin' }, async ({ app }) => {
  await app.holdRequests('/users');
  await openUsers(app);
});

captureScreen('list offline', { as: 'admin' }, async ({ app }) => {
  await app.goOffline();
  await openUsers(app);
});

captureScreen('list with extreme content', { as: 'admin' }, async ({ app }) => {
  await app.stubResponse('/users', page => ({
    ...page,
    items: page.items.map((user, index) => ({
      ...user,
      name: index % 2 === 0 ? LONG_NAME : DEVANAGARI_NAME,
      hasPassword: index !== 0,
      active: index !== 1,
    })),
  }));
  await openUsers(app);
});

captureScreen('rep', { as: 'admin' }, ({ app }) =>
  openUsers(app, /^Asha Rao, Sales/),
);

captureScreen('dealer', { as: 'admin' }, ({ app }) =>
  openUsers(app, /^Suresh.*Dealer/),
);

captureScreen('superadmin seen by an admin', { as: 'admin' }, ({ app }) =>
  openUsers(app, /^Meera.*Superadmin/),
);

captureScreen('disabled with a long name', { as: 'admin' }, async ({ app }) => {
  await app.stubResponse(USER_PATH, user => ({
    ...user,
    name: LONG_NAME,
    active: false,
  }));
  await openUsers(app, /^Asha Rao, Sales/);
});

captureScreen('invite code', { as: 'admin' }, async ({ app }) => {
  await app.stubResponse(/\/invite$/, {
    inviteCode: 'K7QM-4XTD',
    email: demoUsers.rep.email,
    role: 'rep',
  });
  await openUsers(app, /^Asha Rao, Sales/, 'Issue a new code', 'Issue code');
});

captureScreen('dealers of a rep', { as: 'admin' }, ({ app }) =>
  openUsers(app, /^Asha Rao, Sales/, /^Dealers \(/),
);

captureScreen('new', { as: 'superadmin' }, ({ app }) =>
  openUsers(app, 'New user'),
);

captureScreen('new with errors', { as: 'admin' }, ({ app }) =>
  openUsers(app, 'New user', 'Create and invite'),
);

captureScreen('dealer form for an admin', { as: 'admin' }, ({ app }) =>
  openUsers(app, /^Suresh.*Dealer/, 'Edit user'),
);

captureScreen('vehicle picker', { as: 'admin' }, ({ app }) =>
  openUsers(app, /^Asha Rao, Sales/, 'Edit user', 'Vehicle (optional)'),
);
