import type { ViewProps } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

/** Slides its content up into place when it appears, unless the system asks for less motion. */
export const Rise = (props: ViewProps) => (
  <Animated.View entering={FadeInDown.duration(180)} {...props} />
);
