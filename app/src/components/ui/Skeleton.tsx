import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useTranslate } from '../../i18n/hooks';

const ROW_COUNT = 3;
const PULSE_STYLE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.4 } },
  animationDuration: '800ms',
  animationIterationCount: 'infinite',
  animationDirection: 'alternate',
} as const;

export function Skeleton() {
  const t = useTranslate();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={isMotionReduced ? undefined : PULSE_STYLE}
    >
      <View className="gap-3">
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <View key={index} className="gap-3 rounded-card border border-hairline bg-card p-4">
            <View className="h-4 w-1/3 rounded-full bg-hairline" />
            <View className="h-6 w-2/3 rounded-full bg-hairline" />
          </View>
        ))}
      </View>
    </Animated.View>
  );
}
