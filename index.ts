import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createNativeServices } from '@/app/native-services';
import { readFirebaseOptions } from '@/src/config/firebase-options';
import { readPrivacyPolicyUrl } from '@/src/config/privacy-policy-url';

const services = {
  privacyPolicyUrl: readPrivacyPolicyUrl(),
  ...createNativeServices(readFirebaseOptions()),
};

registerRootComponent(() => createElement(App, { services }));
