import { getErrorMessage } from '../../../api/errorMessages';

/** Maps the result of a list hook to the state props of `PagedList`. */
export function getPagedListProps(list) {
  return {
    isLoading: list.isLoading,
    isRefreshing: list.isRefreshing,
    isLoadingMore: list.isLoadingMore,
    errorMessage: list.error ? getErrorMessage(list.error) : undefined,
    isOffline: list.error?.code === 'offline',
    onRefresh: list.refresh,
    onRetry: list.refresh,
    onLoadMore: list.loadMore,
  };
}
