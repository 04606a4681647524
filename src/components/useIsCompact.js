import { useWindowDimensions } from 'react-native';

const MIN_SIDE_BY_SIDE_WIDTH = 280;

/** True when the font scale leaves too little width to lay text out side by side. */
export function useIsCompact() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}
