import { RefreshControl } from 'react-native';
import { useTheme } from '../../theme';

export function useRefreshControl(isRefreshing, onRefresh) {
  const { colors } = useTheme();
  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={Boolean(isRefreshing)}
      onRefresh={() => onRefresh()}
      tintColor={colors.brand}
      colors={[colors.brand]}
      progressBackgroundColor={colors.inputFill}
    />
  );
}
