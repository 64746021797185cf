import { registerRootComponent } from 'expo';
import { getApiUrl } from './src/config/env';
import { createApp } from './src/createApp';
import { createDeviceServices } from './src/services/device/createDeviceServices';

registerRootComponent(createApp(createDeviceServices(getApiUrl())));
