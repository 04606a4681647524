import { captureScreen } from './captureScreen';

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

captureScreen('sign in', {}, ({ page }) => page.getByLabel('Email').waitFor());

captureScreen('sign in field errors', {}, ({ app }) => app.press('Sign in'));

captureScreen('sign in busy', {}, async ({ page, app }) => {
  await app.holdRequests('/auth/login');
  await submitCredentials({ page, app });
});

captureScreen('sign in wrong password', {}, async ({ page, app }) => {
  await app.stubResponse(
    '/auth/login',
    { code: 'invalid_credentials', message: '' },
    401,
  );
  await submitCredentials({ page, app });
  await page.getByText('Wrong email or password').waitFor();
});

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

captureScreen('invite code', {}, ({ app }) =>
  app.press('I have an invite code'),
);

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

captureScreen('reset code', {}, async ({ page, app }) => {
  await app.stubResponse('/auth/password-reset', {}, 202);
  await page.getByLabel('Email', { exact: true }).fill('nobody@example.com');
  await app.press('Forgot password?');
  await app.press('Email me a code');
  await page.getByText('Check your email').waitFor();
});
