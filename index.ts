import { registerApp } from './components/app/registerApp';
import { nativeServices } from './lib/platform/nativeServices';

registerApp(nativeServices);
