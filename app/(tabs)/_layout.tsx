import { Tabs } from 'expo-router/js-tabs';
import { useReducedMotion } from 'react-native-reanimated';

import { TabBar } from '@/components/shell/TabBar';
import { TabScene } from '@/components/shell/TabScene';
import { TRANSITION_DURATION_MS } from '@/lib/theme/metrics';

const FADE_OPTIONS = {
  animation: 'fade',
  transitionSpec: { animation: 'timing', config: { duration: TRANSITION_DURATION_MS } },
} as const;

export default function TabsLayout() {
  const isMotionReduced = useReducedMotion();
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{ headerShown: false, ...(!isMotionReduced && FADE_OPTIONS) }}
    />
  );
}
