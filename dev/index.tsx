import { App } from '@label-designer/app/src/App';
import { createDeviceServices } from '@label-designer/app/src/device/createDeviceServices';
import { createBrowserServices } from '@label-designer/web/src/createBrowserServices';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createStandInServices } from './app/createStandInServices';
import { getDevServerUrl } from './app/getDevServerUrl';

const createPlatformServices = Platform.OS === 'web' ? createBrowserServices : createDeviceServices;
const platformServices = createPlatformServices(getDevServerUrl());
const services =
  process.env.EXPO_PUBLIC_DEV_SERVICES === 'stand-ins'
    ? { ...platformServices, ...createStandInServices() }
    : platformServices;

registerRootComponent(() => <App services={services} />);
