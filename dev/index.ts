import '@expo/metro-runtime';
import { Platform } from 'react-native';

import { browserServices } from './browserServices';
import { storeSamplesOnRequest } from './storeSamplesOnRequest';
import { registerApp } from '../components/app/registerApp';
import { nativeServices } from '../lib/platform/nativeServices';
import './preview.css';

if (Platform.OS === 'web') {
  storeSamplesOnRequest();
  registerApp(browserServices);
} else {
  registerApp(nativeServices);
}
