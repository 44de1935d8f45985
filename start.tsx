// Imports load on first use, and this one installs the worklet runtime before the first render.
import 'react-native-reanimated';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';

import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/lib/ports';

const routes = require.context('./app');

/** Registers the app's root component, with `services` provided to every route. */
export function startApp(services: Services): void {
  registerRootComponent(function App() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  });
}
