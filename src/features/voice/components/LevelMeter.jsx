import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';

import { Icon } from '../../../components';
import { createThemedStyles, radii } from '../../../theme';

const MICROPHONE_SIZE = 76;
const METER_SIZE = 168;

/** A microphone inside two rings, which grow with the shared value `level`. */
export function LevelMeter({ level }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.meter}>
      <Ring level={level} restingScale={1.6} peakScale={2.2} opacity={0.1} />
      <Ring level={level} restingScale={1.28} peakScale={1.7} opacity={0.18} />
      <View style={styles.circle}>
        <Icon name="mic" size={34} color="onBrand" />
      </View>
    </View>
  );
}

function Ring({ level, restingScale, peakScale, opacity }) {
  const styles = useStyles();
  const scaleRange = useReducedMotion() ? 0 : peakScale - restingScale;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: restingScale + level.get() * scaleRange }],
  }));
  return <Animated.View style={[styles.circle, { opacity }, animatedStyle]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  meter: { height: METER_SIZE, alignItems: 'center', justifyContent: 'center' },
  circle: {
    position: 'absolute',
    width: MICROPHONE_SIZE,
    height: MICROPHONE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.brand,
  },
}));
