import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

export function playSelectionHaptic(): void {
  // On Android `selectionAsync` vibrates for 50 ms, which is continuous during a chart drag.
  if (Platform.OS === 'android') void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick);
  else void selectionAsync();
}
