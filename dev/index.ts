import { registerRootComponent } from 'expo';

import '@/dev/browser/preview.css';
import { DevApp } from '@/dev/DevApp';
import { addErrorListener } from '@/src/lib/error-log/error-log';

addErrorListener(({ source, code }, error) => {
  if (code === null) console.error(`Programming error in ${source}:`, error);
});

registerRootComponent(DevApp);
