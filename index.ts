import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createAppServices } from '@/services/createAppServices';
import { createDeviceServices } from '@/services/device/createDeviceServices';

import { App } from './App';

const services = createAppServices(createDeviceServices());
void services.start();

registerRootComponent(() => createElement(App, { services }));
