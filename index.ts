import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { createDeviceServices } from './src/platform/createDeviceServices';
import { interfaceServices } from './src/platform/interfaceServices';

// By default the splash screen hides at the first view, before the database is open.
void preventAutoHideAsync();

const services = { ...createDeviceServices(), ...interfaceServices };

registerRootComponent(() => createElement(App, { services }));
