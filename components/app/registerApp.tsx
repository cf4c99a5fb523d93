import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import '../../global.css';
import { RouterRoot } from './RouterRoot';
import { ServicesProvider } from './ServicesProvider';
import type { PlatformServices } from '../../lib/platform/types';

export function registerApp(services: PlatformServices): void {
  // AppShell hides the splash screen once the fonts and the stored data have loaded.
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <ServicesProvider services={services}>
      <RouterRoot />
    </ServicesProvider>
  ));
}
