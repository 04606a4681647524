import {
  act,
  fireEvent,
  renderAsync,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import App from '../App';

/** Renders the whole app on `services`, and returns the controls of that phone. */
export async function mountApp(services) {
  const phone = {
    services,
    screen: await renderAsync(<App services={services} />),
    user: userEvent.setup(),

    async signIn({ email, password = 'test-password' }) {
      const { screen } = phone;
      fireEvent.changeText(await screen.findByLabelText('Email'), email);
      fireEvent.changeText(screen.getByLabelText('Password'), password);
      await phone.user.press(screen.getByRole('button', { name: 'Sign in' }));
      await waitFor(() =>
        expect(screen.queryByLabelText('Email')).not.toBeOnTheScreen(),
      );
    },

    async setOnline(isOnline) {
      await act(async () => services.connectivity.setOnline(isOnline));
    },

    async close() {
      await phone.screen.unmountAsync();
    },

    /** Starts the app again with only what its storage holds. */
    async restart() {
      await phone.close();
      phone.screen = await renderAsync(<App services={services} />);
    },
  };
  return phone;
}
