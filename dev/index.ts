import { registerRootComponent } from 'expo';

import { DevApp } from '@/dev/DevApp';

registerRootComponent(DevApp);
