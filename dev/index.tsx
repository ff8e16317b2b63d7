import { registerRootComponent } from 'expo';
import { AppRoot } from '@/AppRoot';
import { browserDevices } from './devices';

const routes = require.context('../app');

registerRootComponent(() => <AppRoot routes={routes} devices={browserDevices} />);
