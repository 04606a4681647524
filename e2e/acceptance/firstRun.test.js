import { screen } from '@testing-library/react-native';
import { createApiClient } from '../support/apiClient';
import { startServer } from '../support/server';
import { launchApp } from './launchApp';

test('check 1: first-run setup creates a superadmin, whose counts are all zero', async () => {
  const server = await startServer();
  const { user, services } = await launchApp(server);

  await user.paste(
    await screen.findByLabelText('Company name'),
    'Sahyadri Agro',
  );
  await user.paste(screen.getByLabelText('Your name'), 'Meera Kulkarni');
  await user.paste(screen.getByLabelText('Email'), 'meera@example.com');
  await user.paste(screen.getByLabelText('Password'), 'a-long-password');
  await user.press(screen.getByRole('button', { name: 'Create company' }));

  // The tiles and the summary card load separately.
  await screen.findByLabelText('Pending orders: 0');
  await screen.findByLabelText('Orders: 0');
  expect(screen.queryAllByLabelText(/: [1-9]\d*$/)).toHaveLength(0);
  const token = await services.tokenStorage.getToken();
  const profile = await createApiClient(server.baseUrl, token).get('/me');
  expect(profile.role).toBe('superadmin');
});
