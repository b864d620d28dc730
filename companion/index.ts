import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { createSetupFlow } from './src/services/createSetupFlow';
import { createCompanionServices } from './src/services/device/createCompanionServices';

// Created outside React, so that a setup in progress survives a recreated activity.
const services = createCompanionServices();
const flow = createSetupFlow(services);

registerRootComponent(() => createElement(App, { services, flow }));
