import { use, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/app/App';
import { DevControls } from '@/dev/controls/DevControls';
import { MailControls } from '@/dev/controls/MailControls';
import { NetworkControls } from '@/dev/controls/NetworkControls';
import { pickBrowserTextFile } from '@/dev/controls/pick-browser-text-file';
import { pickPhoneTextFile } from '@/dev/controls/pick-phone-text-file';
import { createDevServices } from '@/dev/dev-services';

const servicesPromise = createDevServices();
const pickTextFile = Platform.OS === 'web' ? pickBrowserTextFile : pickPhoneTextFile;

export function DevApp(): ReactElement {
  const services = use(servicesPromise);
  return (
    <DevControls
      deviceLink={services.simulatedLink}
      pickTextFile={pickTextFile}
      sections={
        <>
          <NetworkControls network={services.network} firestore={services.firebase.firestore} />
          <MailControls auth={services.firebase.auth} />
        </>
      }
    >
      <App services={services} />
    </DevControls>
  );
}
