import { useEffect } from 'react';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { tones } from '../../../constants/colors';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const PATH = 'M4 13l5 5L20 7';
const PATH_LENGTH = 23;

/** Draws itself in. Reanimated skips the animation when the phone asks for reduced motion. */
export function CheckMark() {
  const hiddenLength = useSharedValue(PATH_LENGTH);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: hiddenLength.value,
  }));
  useEffect(() => {
    hiddenLength.value = withTiming(0, { duration: 450 });
  }, [hiddenLength]);

  return (
    <Svg width={34} height={34} viewBox="0 0 24 24">
      <AnimatedPath
        d={PATH}
        fill="none"
        stroke={tones.success.text}
        strokeWidth={2.6}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeDasharray={[PATH_LENGTH, PATH_LENGTH]}
        animatedProps={animatedProps}
      />
    </Svg>
  );
}
