import {
  IconButton,
  TextButton,
  useGuardedPress,
  useIsCompact,
} from '../../../components';

const LABEL = 'Mark all read';

/** At large font sizes it is an icon, so that the title keeps its width. */
export function MarkAllReadButton({ onPress }) {
  const isCompact = useIsCompact();
  const { isPending, handlePress } = useGuardedPress(onPress);
  const props = { isDisabled: isPending, onPress: () => void handlePress() };

  return isCompact ? (
    <IconButton icon="checkmark-done" accessibilityLabel={LABEL} {...props} />
  ) : (
    <TextButton label={LABEL} {...props} />
  );
}
