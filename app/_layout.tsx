import { AppShell } from '../components/app/AppShell';
import { CrashScreen } from '../components/app/CrashScreen';

// The anchor keeps the tabs under a deep link, so that every screen can go back.
export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: CrashScreen };

export default AppShell;
