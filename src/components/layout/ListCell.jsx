import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * The container of a FlashList row. A layout event can arrive after the list has shrunk, and
 * FlashList throws on its stale index, so the event goes to the current handler or is dropped.
 */
export function ListCell({ ref, onLayout, style, children }) {
  const onLayoutRef = useRef(null);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);

  return (
    <View
      ref={ref}
      style={style}
      onLayout={event => onLayoutRef.current?.(event)}
    >
      {children}
    </View>
  );
}
