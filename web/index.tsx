import { App } from '@label-designer/app/src/App';
import { registerRootComponent } from 'expo';
import { createBrowserServices } from './src/createBrowserServices';
import { parseWebServerUrl } from './src/parseWebServerUrl';

const services = createBrowserServices(parseWebServerUrl(process.env.EXPO_PUBLIC_SERVER_URL));

registerRootComponent(() => <App services={services} />);
