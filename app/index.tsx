import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { createDeviceServices } from './src/device/createDeviceServices';
import { parseReleaseServerUrl } from './src/services/http/parseReleaseServerUrl';

const services = createDeviceServices(parseReleaseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL));

registerRootComponent(() => <App services={services} />);
