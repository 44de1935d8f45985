import { Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { AppShell } from '@/components/shell/AppShell';
import { OverlayHost } from '@/components/ui/overlay/OverlayHost';
import { useMaintenance } from '@/hooks/useMaintenance';
import { useReminderSync } from '@/hooks/useReminder';
import { useSettings } from '@/hooks/useSettings';

export const unstable_settings = { anchor: '(tabs)' };

const MODAL_ROUTES = [
  'entry/new',
  'entry/[id]',
  'plan/[month]',
  'reflection/[month]',
  'settings/import',
];
const PUSHED_ROUTES = [
  'calendar/index',
  'calendar/[date]',
  'journal/index',
  'journal/[month]',
  'settings/about',
  'settings/currency',
  'settings/export',
  'settings/method',
  'settings/reminders',
  'settings/restore',
  'settings/tags',
];

function RootStack() {
  const { onboarded } = useSettings();
  const animation = useReducedMotion() ? 'none' : 'default';
  useMaintenance();
  useReminderSync();

  return (
    <Stack
      screenOptions={{ headerShown: false, animation }}
      screenLayout={({ children }) => <OverlayHost>{children}</OverlayHost>}
    >
      <Stack.Protected guard={onboarded}>
        <Stack.Screen name="(tabs)" />
        {MODAL_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} options={{ presentation: 'modal' }} />
        ))}
        {PUSHED_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
      </Stack.Protected>
      <Stack.Screen name="setup" />
    </Stack>
  );
}

export default function RootLayout() {
  return (
    <AppShell>
      <RootStack />
    </AppShell>
  );
}
