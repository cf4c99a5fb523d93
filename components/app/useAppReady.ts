import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { useSettingsStore, useSimulationStore } from '../../hooks/useStores';

// Each weight is imported by its own path: the package root would bundle all eighteen.
const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_800ExtraBold,
  ...Ionicons.font,
};

/** Loads the bundled fonts and the stored data, and returns true once both have settled. */
export function useAppReady(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [isDataLoaded, setIsDataLoaded] = useState(false);
  const loadSettings = useSettingsStore((state) => state.loadSettings);
  const loadSimulations = useSimulationStore((state) => state.loadSimulations);

  useEffect(() => {
    void Promise.all([loadSettings(), loadSimulations()]).then(() => setIsDataLoaded(true));
  }, [loadSettings, loadSimulations]);

  return isDataLoaded && (areFontsLoaded || fontError !== null);
}
