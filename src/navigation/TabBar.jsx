import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText, Badge, Icon, Touchable } from '../components';
import { createThemedStyles, fonts, radii, spacing } from '../theme';

// On a narrower phone a long label takes width from its neighbours.
const MIN_WIDTH_FOR_EQUAL_TABS = 360;

/** Reads the options `title`, `iconName` (a filled Ionicon) and `tabBarBadge` of each screen. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  function selectTab(route) {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View
      accessibilityRole="tablist"
      onLayout={event => reportHeight(event.nativeEvent.layout.height)}
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.xs) },
      ]}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          options={descriptors[route.key].options}
          isSelected={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

function Tab({
  options: { title, iconName, tabBarBadge },
  isSelected,
  onPress,
}) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const color = isSelected ? 'brand' : 'textSecondary';
  return (
    <Touchable
      accessibilityRole="tab"
      accessibilityLabel={title}
      accessibilityHint={tabBarBadge ? `${tabBarBadge} waiting` : undefined}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.tab,
        width / fontScale >= MIN_WIDTH_FOR_EQUAL_TABS && styles.equalWidth,
      ]}
    >
      <View>
        <Icon
          name={isSelected ? iconName : `${iconName}-outline`}
          size={23}
          color={color}
        />
        <View style={styles.badge}>
          <Badge count={tabBarBadge} />
        </View>
      </View>
      <AppText
        variant="caption"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={isSelected && styles.selectedLabel}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -4px 16px ${colors.shadow}`,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 48,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.cardGap,
    paddingBottom: spacing.xs,
  },
  equalWidth: { flexBasis: 0 },
  badge: {
    position: 'absolute',
    top: -5,
    left: 14,
    width: 44,
    alignItems: 'flex-start',
  },
  selectedLabel: { fontFamily: fonts.semiBold },
}));
