import clsx from 'clsx';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme';
import { getStatusColors, getStatusIcon, getStatusLabel } from './statuses';
import { Tag } from './Tag';

export function StatusChip({ status, label = getStatusLabel(status) }) {
  const { colors } = useTheme();
  // An outline marks the two states that exist only on this phone.
  const styleNames = clsx({
    outlined: status === 'waiting_to_sync' || status === 'needs_attention',
    dashed: status === 'waiting_to_sync',
  });
  return (
    <Tag
      label={label}
      icon={getStatusIcon(status)}
      colors={getStatusColors(colors, status)}
      style={styleNames.split(' ').map(styleName => styles[styleName])}
    />
  );
}

const styles = StyleSheet.create({
  outlined: { borderWidth: 1 },
  dashed: { borderStyle: 'dashed' },
});
