import { FlashList } from '@shopify/flash-list';
import { useCallback, useContext, useEffect, useRef } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/errorMessages';
import { spacing, useTheme } from '../../theme';
import { Banner } from '../Banner';
import { Entrance } from '../Entrance';
import { ErrorState } from '../states/ErrorState';
import { SkeletonList } from '../states/SkeletonLayouts';
import { BottomLayoutContext } from './BottomLayoutContext';
import { ListCell } from './ListCell';
import { ScreenScroll } from './ScreenScroll';
import { useRefreshControl } from './useRefreshControl';

// With anchoring on, a row added at the top would appear above the visible area.
const NO_SCROLL_ANCHORING = { disabled: true };

function getItemId(item) {
  return item.id;
}

/**
 * A list of cards with its loading, error, empty, refreshing and loading-more states.
 * It returns to the top when `queryKey`, a string of the search and filters, changes.
 */
export function PagedList({
  items,
  isLoading,
  error,
  empty,
  skeleton = <SkeletonList />,
  ...listProps
}) {
  const { header, isRefreshing, onRefresh, onRetry = onRefresh } = listProps;

  if (items.length > 0) {
    return (
      <ItemList {...listProps} items={items} error={error} onRetry={onRetry} />
    );
  }

  let content = empty;
  if (isLoading) {
    content = skeleton;
  } else if (error) {
    content = <ErrorState error={error} onRetry={onRetry} />;
  }
  return (
    <ScreenScroll
      isRefreshing={isRefreshing}
      onRefresh={onRefresh}
      gap={spacing.cardGap}
    >
      {header}
      {content}
    </ScreenScroll>
  );
}

function ItemList({
  items,
  renderItem,
  keyExtractor = getItemId,
  queryKey,
  header,
  error,
  isRefreshing,
  isLoadingMore,
  onRefresh,
  onLoadMore,
  onRetry,
  ...flashListProps
}) {
  const { colors } = useTheme();
  const { bottomInset } = useContext(BottomLayoutContext);
  const refreshControl = useRefreshControl(isRefreshing, onRefresh);
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [queryKey]);

  const renderRow = useCallback(
    row => (
      <Entrance index={row.index} style={styles.row}>
        {renderItem(row)}
      </Entrance>
    ),
    [renderItem],
  );
  const errorBanner = error ? (
    <View style={styles.row}>
      <Banner
        tone="error"
        message={getErrorMessage(error)}
        actionLabel="Try again"
        onAction={onRetry}
      />
    </View>
  ) : null;

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderRow}
      CellRendererComponent={ListCell}
      keyExtractor={keyExtractor}
      ListHeaderComponent={
        <View style={styles.header}>
          {header ? <View style={styles.row}>{header}</View> : null}
          {errorBanner}
        </View>
      }
      ListFooterComponent={
        <View style={{ paddingBottom: spacing.lg + bottomInset }}>
          {isLoadingMore ? (
            <ActivityIndicator
              accessibilityLabel="Loading more"
              color={colors.brand}
              style={styles.spinner}
            />
          ) : null}
        </View>
      }
      refreshControl={refreshControl}
      onEndReached={() => onLoadMore?.()}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...flashListProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md },
  row: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.cardGap },
  spinner: { padding: spacing.md },
});
