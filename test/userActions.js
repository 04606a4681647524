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

/** Opens a tab, then presses the create button in its header. */
export async function openNewForm(tabName, buttonName) {
  await openTab(tabName);
  const [headerButton] = await screen.findAllByRole('button', {
    name: buttonName,
  });
  await userEvent.setup().press(headerButton);
  await screen.findByRole('button', { name: /^Submit / });
}

export function openNewOrderForm() {
  return openNewForm('Orders', 'New order');
}

export async function chooseWorkDone(...labels) {
  await press('Work done');
  for (const label of labels) {
    await press(label, 'checkbox');
  }
  await press('Done');
}

export async function takeReceiptPhoto() {
  await press('Add receipt photo');
  await press('Take a photo');
  await screen.findByRole('button', { name: 'View receipt' });
}
