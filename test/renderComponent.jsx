import { renderAsync, userEvent } from '@testing-library/react-native';
import { UiProvider } from '../src/components';

function Providers({ children }) {
  return <UiProvider themePreference="light">{children}</UiProvider>;
}

/** Renders a shared component with the theme, sheets and toasts, but no store or navigation. */
export async function renderComponent(element) {
  await renderAsync(element, { wrapper: Providers });
  return { user: userEvent.setup() };
}
