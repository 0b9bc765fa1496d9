import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createNativeServices } from '@/app/native-services';
import { readFirebaseOptions } from '@/src/config/firebase-options';

const services = createNativeServices(readFirebaseOptions());

registerRootComponent(() => createElement(App, { services }));
