import { screen } from '@testing-library/react-native';

import { buildBdPair } from '@/test/builders/bd-test-builder';
import { buildPatient } from '@/test/builders/patient-builder';
import { storeSessionDetails } from '@/test/builders/stored-session';
import { pressButton } from '@/test/screens/support/actions';
import { renderOpenBdTest } from '@/test/screens/support/bronchodilator';
import { renderApp } from '@/test/screens/support/render-app';
import { renderResult } from '@/test/screens/support/results';

beforeEach(() => jest.setSystemTime(new Date('2026-06-01T09:10:00Z')));

describe('Give bronchodilator', () => {
  it('starts the wait with the forced result as its pre session', async () => {
    await renderResult();

    await pressButton('Give bronchodilator');
    await pressButton('Start the wait');

    expect(screen.getByText('15:00')).toBeVisible();
    expect(screen.getByText('FEV1 1.78 L · FVC 3.12 L')).toBeVisible();
  });

  it('leaves a forced session when it is left before the dose', async () => {
    const { findSession } = await renderResult();

    await pressButton('Give bronchodilator');
    await pressButton('Back');

    expect(findSession()).toMatchObject({ type: 'forced', bdPairId: null });
  });
});

it('prints a test during its wait as in progress', async () => {
  const { services } = await renderOpenBdTest(5);

  await pressButton(/Pre test result/);
  await pressButton('Export PDF');

  expect(services.reportFiles.printPdf.mock.calls[0][0]).toContain('test in progress');
});

describe('an open test of another phone, dosed at 09:05', () => {
  function renderRemoteTest() {
    const { bdTest, pre } = buildBdPair({ postTrials: null });
    return renderApp({
      route: { name: 'BronchodilatorTest', params: { bdTestId: bdTest.id } },
      seed(writer) {
        writer.saveLocalCopy('patient', buildPatient());
        writer.saveLocalCopy('bdTest', bdTest);
        storeSessionDetails(writer, pre);
      },
    });
  }

  it.each([
    ['2026-06-01T09:30:00Z', 'In progress'],
    ['2026-06-01T21:05:00Z', 'Incomplete test'],
  ])('at %s shows "%s" in place of the wait', async (instant, expected) => {
    jest.setSystemTime(new Date(instant));

    await renderRemoteTest();

    expect(screen.getByText(expected)).toBeVisible();
    expect(screen.queryByText('Start post test')).toBeNull();
  });

  it('offers neither a review nor a correction', async () => {
    await renderRemoteTest();

    expect(screen.getByRole('button', { name: 'Delete test' })).toBeVisible();
    expect(screen.queryByText(/^(Review trials|Correct details)$/)).toBeNull();
  });

  it('schedules no notification', async () => {
    const { services } = await renderRemoteTest();

    expect(services.notifications.listScheduled()).toEqual([]);
  });
});
