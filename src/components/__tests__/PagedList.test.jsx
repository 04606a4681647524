import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { renderComponent } from '../../../test/renderComponent';
import { press } from '../../../test/userActions';
import { AppText, EmptyState, PagedList } from '..';

const ITEMS = [{ id: 'urea', name: 'Urea' }];

function renderList(props) {
  return renderComponent(
    <PagedList
      items={[]}
      renderItem={({ item }) => <AppText>{item.name}</AppText>}
      empty={<EmptyState icon="cube-outline" title="No products yet" />}
      {...props}
    />,
  );
}

test('shows a skeleton, not the empty state, while loading', async () => {
  await renderList({ isLoading: true });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByText('No products yet')).toBeNull();
});

test('shows the empty state without items', async () => {
  await renderList();

  expect(screen.getByText('No products yet')).toBeOnTheScreen();
});

test('offers a retry after a failed load', async () => {
  const onRetry = jest.fn();
  await renderList({ error: { code: 'unavailable' }, onRetry });

  await press('Try again');

  expect(onRetry).toHaveBeenCalledTimes(1);
});

test('keeps its items beside the error of a failed refresh', async () => {
  await renderList({ items: ITEMS, error: { code: 'unavailable' } });

  expect(await screen.findByText('Urea')).toBeOnTheScreen();
  expect(screen.getByText(/^The server is busy/)).toBeOnTheScreen();
});

test('shows a spinner while the next page loads', async () => {
  await renderList({ items: ITEMS, isLoadingMore: true });

  expect(await screen.findByLabelText('Loading more')).toBeOnTheScreen();
});

test('returns to the top when the query changes', async () => {
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo');
  const listProps = { items: ITEMS, renderItem: () => null };
  await renderComponent(<PagedList {...listProps} queryKey="" />);
  scrollTo.mockClear();

  await screen.rerenderAsync(<PagedList {...listProps} queryKey="urea" />);

  expect(scrollTo).toHaveBeenCalledWith({ x: 0, y: 0, animated: false });
});
