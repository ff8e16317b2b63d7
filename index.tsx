import '@/lib/intlPolyfills';
import { registerRootComponent } from 'expo';
import { AppRoot } from '@/AppRoot';
import { phoneDevices } from '@/lib/device/phone';

const routes = require.context('./app');

registerRootComponent(() => <AppRoot routes={routes} devices={phoneDevices} />);
