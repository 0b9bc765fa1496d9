import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { ServiceProviders } from '@/app/ServiceProviders';
import { ExactAlarmBanner } from '@/src/modules/bronchodilator/components/ExactAlarmBanner';
import { PrivacyPolicyLink } from '@/src/shared/branding/PrivacyPolicyLink';
import { StoreContext } from '@/src/shared/store/store-context';
import { createFakeServices } from '@/test/fakes/fake-services';
import { createMemoryStore } from '@/test/fakes/memory-store';
import { createSystemError } from '@/test/fakes/system-error';
import { pressButton } from '@/test/screens/support/actions';

async function renderElement(element: ReactElement, services = createFakeServices()) {
  render(
    <ServiceProviders services={services}>
      <StoreContext value={await createMemoryStore()}>{element}</StoreContext>
    </ServiceProviders>,
  );
}

describe('PrivacyPolicyLink', () => {
  it('opens the configured address', async () => {
    await renderElement(<PrivacyPolicyLink />);

    await pressButton('Privacy policy');

    expect(Linking.openURL).toHaveBeenCalledWith('https://clinic.example/privacy');
  });

  it('shows the address when no browser can open it', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(createSystemError());
    await renderElement(<PrivacyPolicyLink />);

    await pressButton('Privacy policy');

    expect(screen.getByRole('alert')).toHaveTextContent(/clinic\.example\/privacy/);
  });
});

describe('ExactAlarmBanner', () => {
  it.each([
    [true, 0],
    [false, 1],
  ])('after a request that resolves with %p shows %d offers', async (isGranted, expectedCount) => {
    const services = createFakeServices();
    services.notifications.requestExactAlarms = async () => isGranted;
    await renderElement(<ExactAlarmBanner />, services);

    await pressButton('Open the setting');

    expect(screen.queryAllByRole('button', { name: 'Open the setting' })).toHaveLength(
      expectedCount,
    );
  });

  it('renders nothing where alarms are exact by default', async () => {
    await renderElement(<ExactAlarmBanner />);

    expect(screen.queryByRole('button')).toBeNull();
  });
});
