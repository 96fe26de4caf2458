import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createDeviceServices } from './src/platform/createDeviceServices';
import { interfaceServices } from './src/platform/interfaceServices';

const services = { ...createDeviceServices(), ...interfaceServices };

registerRootComponent(() => createElement(App, { services }));
