import { fireEvent, screen, userEvent } from '@testing-library/react-native';

/** Waits for the control with this role and accessible name, then presses it. */
export async function press(name, role = 'button') {
  await userEvent.setup().press(await screen.findByRole(role, { name }));
}

export function openTab(name) {
  return press(new RegExp(`^${name}`), 'tab');
}

/** Replaces the text of the input with this label. */
export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function chooseDealer(name) {
  await press('Choose a dealer');
  await press(new RegExp(`^${name}`));
}

export async function addProducts(...names) {
  await press('Add products');
  for (const name of names) {
    await press(new RegExp(`^${name}`), 'checkbox');
  }
  await press(/^Add \d+ products?$/);
}

/** Opens the Orders tab, then the order whose card shows `text`. */
export async function openOrder(text) {
  await openTab('Orders');
  await press(new RegExp(text));
  await screen.findByText(/^Items \(\d+\)$/);
}

export async function openNewOrderForm() {
  await openTab('Orders');
  const [headerButton] = await screen.findAllByRole('button', {
    name: 'New order',
  });
  await userEvent.setup().press(headerButton);
  await screen.findByText('Subtotal');
}
