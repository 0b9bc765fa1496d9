import { screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { pressTab } from '@/test/screens/support/actions';
import { renderApp } from '@/test/screens/support/render-app';

function renderAtScale(fontScale: number, width = 360) {
  const size = { width, height: 800, scale: 2, fontScale };
  Dimensions.set({ window: size, screen: size });
  return renderApp();
}

it.each([
  [1.25, 15],
  [2, 18],
])('at a font scale of %d sets the tab labels to %d points', async (fontScale, fontSize) => {
  await renderAtScale(fontScale);

  const { allowFontScaling, style } = screen.getByText('Settings').props;

  expect({ allowFontScaling, ...StyleSheet.flatten(style) }).toMatchObject({
    allowFontScaling: false,
    fontSize,
  });
});

it('wraps the test tiles into one column when "Bronchodilator" does not fit two', async () => {
  await renderAtScale(1.15);

  await pressTab('Test');

  const { style } = screen.getByRole('radio', { name: 'Bronchodilator' }).props;
  // The window less two gutters and one gap, halved.
  expect(StyleSheet.flatten(style).flexBasis).toBeGreaterThan((360 - 2 * 16 - 8) / 2);
});
