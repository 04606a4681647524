import { screen, waitFor } from '@testing-library/react-native';
import { createDeferred } from '../../../../test/createDeferred';
import { reply } from '../../../../test/createFakeApi';
import { buildPage, buildProduct, buildUser } from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';
import { fillField, openTab, press } from '../../../../test/userActions';

const ZINC = buildProduct();
const UREA = buildProduct({ name: 'Urea', active: false });

afterEach(() => jest.restoreAllMocks());

async function openProductList() {
  await openTab('More');
  await press('Products');
}

async function renderProductList({ products = [ZINC, UREA], routes } = {}) {
  const phone = await renderApp({
    signedInAs: buildUser({ role: 'admin' }),
    routes: {
      'GET /products': buildPage(products),
      'GET /products/:id': ({ params }) =>
        products.find(product => product.id === params.id),
      'POST /products': reply(201, ZINC),
      'PATCH /products/:id': ZINC,
      ...routes,
    },
  });
  await openProductList();
  return phone;
}

async function fillNewProduct(price = '295') {
  await press('New product');
  await fillField('Product name', 'DAP ');
  await fillField('Price', price);
}

test('shows the empty state without products', async () => {
  await renderProductList({ products: [] });

  expect(await screen.findByText('No products yet')).toBeOnTheScreen();
});

test('offers no filters while there are no products', async () => {
  await renderProductList({ products: [] });

  await screen.findByText('No products yet');

  expect(screen.queryByRole('radio', { name: 'Deactivated' })).toBeNull();
});

test('lists a whole price without decimal places', async () => {
  await renderProductList({ products: [buildProduct({ unitPrice: 295 })] });

  expect(await screen.findByText('₹295')).toBeOnTheScreen();
});

test('filters the list to deactivated products', async () => {
  await renderProductList();

  await press('Deactivated', 'radio');

  expect(await screen.findByText('Urea')).toBeOnTheScreen();
  expect(screen.queryByText('Zinc sulphate')).toBeNull();
});

test('creates a product from a price typed with Indian grouping', async () => {
  const { api } = await renderProductList();
  await fillNewProduct('1,25,000.50');

  await press('Add product');

  await screen.findByText('Product added');
  expect(api.getRequests('POST /products')[0].body).toEqual({
    name: 'DAP',
    unit: 'bag',
    unitPrice: 125000.5,
  });
});

test.each([
  ['', 'Enter the price'],
  ['12,50', /Check the comma/],
  ['1.005', 'Use at most 2 decimal places'],
  ['1000000.01', 'This number is too large'],
])('refuses the price "%s"', async (price, expectedMessage) => {
  await renderProductList();
  await fillNewProduct(price);

  await press('Add product');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('sends only the changed field of an edit', async () => {
  const { api } = await renderProductList();
  await press(/^Zinc sulphate/);
  await fillField('Price', '260');

  await press('Save changes');

  await screen.findByText('Changes saved');
  expect(api.getRequests('PATCH /products/:id')[0].body).toEqual({
    unitPrice: 260,
  });
});

test('refuses to save offline and keeps the input', async () => {
  const phone = await renderProductList();
  await fillNewProduct();
  await phone.setOnline(false);

  await press('Add product');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('295');
});

test('restores a half-filled form after a restart', async () => {
  const phone = await renderProductList();
  await fillNewProduct();

  await phone.restart();
  await openProductList();
  await press('New product');

  expect(await screen.findByLabelText('Price')).toHaveDisplayValue('295');
});

test('starts empty again after a product was added', async () => {
  await renderProductList();
  await fillNewProduct();
  await press('Add product');

  await press('New product');

  expect(await screen.findByLabelText('Price')).toHaveDisplayValue('');
});

test('starts empty again after the input was discarded', async () => {
  await renderProductList();
  await fillNewProduct();
  await press('Discard changes');
  await press('Discard');

  await press('New product');

  expect(await screen.findByLabelText('Price')).toHaveDisplayValue('');
});

test('reactivates a product without a confirmation', async () => {
  const { api } = await renderProductList();
  await press(/^Urea/);

  await press('Reactivate product');

  await screen.findByText('Product reactivated');
  expect(api.getRequests('PATCH /products/:id')[0].body).toEqual({
    active: true,
  });
});

test('says when the product to edit no longer exists', async () => {
  await renderProductList({
    routes: { 'GET /products/:id': reply(404, { code: 'not_found' }) },
  });

  await press(/^Zinc sulphate/);

  expect(await screen.findByText('Product not found')).toBeOnTheScreen();
});

test('a save that ends after the form was closed leaves the list open', async () => {
  const response = createDeferred();
  const { api } = await renderProductList({
    routes: { 'POST /products': () => response.promise },
  });
  await fillNewProduct();
  await press('Add product');
  await waitFor(() =>
    expect(api.getRequests('POST /products')).toHaveLength(1),
  );
  await press('Back');

  response.resolve(reply(201, ZINC));

  await screen.findByText('Product added');
  expect(screen.getByRole('header', { name: 'Products' })).toBeOnTheScreen();
});

test.each([
  ['en-IN', 'decimal-pad'],
  ['de-DE', 'numbers-and-punctuation'],
])(
  'an iPhone set to %s gets a price keyboard with a dot: %s',
  async (locale, expected) => {
    const deviceFormat = new Intl.NumberFormat(locale);
    jest.spyOn(Intl, 'NumberFormat').mockReturnValue(deviceFormat);
    await renderProductList();

    await press('New product');

    expect(await screen.findByLabelText('Price')).toHaveProp(
      'keyboardType',
      expected,
    );
  },
);

test('closing the form asks first when the input could not be autosaved', async () => {
  const { services } = await renderProductList();
  jest
    .spyOn(services.storage, 'setItem')
    .mockRejectedValue(new Error('database or disk is full'));
  await fillNewProduct();
  await screen.findByText('Not saved on this phone');

  await press('Back');

  expect(await screen.findByText(/so it will be lost/)).toBeOnTheScreen();
});
