import { captureScreen } from './captureScreen';
import { DEVANAGARI_NAME, LONG_NAME } from './extremeContent';

async function openSetup({ page, app }) {
  await app.stubResponse('/auth/setup', { isSetupRequired: true });
  await page.reload();
  await page.getByLabel('Company name').waitFor();
}

async function submitCredentials({ page, app }) {
  await page.getByLabel('Email', { exact: true }).fill('nobody@example.com');
  await page.getByLabel('Password', { exact: true }).fill('wrong-password');
  await app.press('Sign in');
}

async function requestResetCode({ page, app }) {
  await page.getByLabel('Email', { exact: true }).fill('nobody@example.com');
  await app.press('Forgot password?');
  await app.press('Email me a code');
}

captureScreen('sign in', {}, ({ page }) => page.getByLabel('Email').waitFor());

captureScreen('sign in field errors', {}, ({ app }) => app.press('Sign in'));

captureScreen('sign in busy', {}, async ({ page, app }) => {
  await app.holdRequests('/auth/login');
  await submitCredentials({ page, app });
});

for (const [title, code] of [
  ['sign in wrong password', 'invalid_credentials'],
  ['sign in disabled account', 'account_disabled'],
]) {
  const stub = app =>
    app.stubResponse('/auth/login', { code, message: 'Stub' }, 401);
  captureScreen(title, { stub }, submitCredentials);
}

captureScreen('sign in offline', {}, async ({ page, app }) => {
  await page.getByLabel('Email').waitFor();
  await app.goOffline();
  await submitCredentials({ page, app });
});

captureScreen(
  'sign in after the session ended',
  { as: 'rep' },
  async ({ page, app }) => {
    await app.api.post('/auth/logout');
    await page.getByText('Your session has ended').waitFor();
  },
);

captureScreen('setup', {}, openSetup);

captureScreen('setup field errors', {}, async ({ page, app }) => {
  await openSetup({ page, app });
  await page.getByLabel('Company name').fill('Sahyadri Agro Inputs');
  await app.press('Create company');
});

captureScreen('setup currency', {}, async ({ page, app }) => {
  await openSetup({ page, app });
  await app.press('Currency');
});

captureScreen('setup time zone', {}, async ({ page, app }) => {
  await openSetup({ page, app });
  await app.press('Time zone');
});

captureScreen('setup busy', {}, async ({ page, app }) => {
  await openSetup({ page, app });
  await page.getByLabel('Company name').fill(LONG_NAME);
  await page.getByLabel('Your name').fill(DEVANAGARI_NAME);
  await page.getByLabel('Email').fill('nobody@example.com');
  await page.getByLabel('Password', { exact: true }).fill('a-long-password');
  await app.holdRequests('/auth/setup');
  await app.press('Create company');
});

captureScreen('invite code', {}, ({ app }) =>
  app.press('I have an invite code'),
);

captureScreen('invite code field errors', {}, async ({ app }) => {
  await app.press('I have an invite code');
  await app.press('Join and sign in');
});

captureScreen('invite code refused', {}, async ({ page, app }) => {
  await page.getByLabel('Email', { exact: true }).fill('nobody@example.com');
  await app.press('I have an invite code');
  await page.getByLabel('Invite code', { exact: true }).fill('ABCD-EFGH');
  await page.getByLabel('New password').fill('a-long-password');
  await app.press('Join and sign in');
  await page.getByText('wrong or has expired').waitFor();
});

captureScreen('forgot password', {}, ({ app }) =>
  app.press('Forgot password?'),
);

captureScreen('forgot password error', {}, async ({ page, app }) => {
  await app.failRequests('/auth/password-reset');
  await requestResetCode({ page, app });
});

captureScreen('reset code', {}, async ({ page, app }) => {
  await app.stubResponse('/auth/password-reset', {}, 202);
  await requestResetCode({ page, app });
  await page.getByText('Check your email').waitFor();
});
