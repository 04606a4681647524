/** Maps the result of a list hook to the state props of `PagedList`. */
export function getPagedListProps(list) {
  return {
    isLoading: list.isLoading,
    isRefreshing: list.isRefreshing,
    isLoadingMore: list.isLoadingMore,
    error: list.error,
    onRefresh: list.refresh,
    onRetry: list.refresh,
    onLoadMore: list.loadMore,
  };
}
