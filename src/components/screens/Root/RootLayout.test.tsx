import { screen } from '@testing-library/react-native';

import { renderApp } from '@/testing/renderApp';

test('an unknown route offers a way back', async () => {
  await renderApp('/no-such-page');

  expect(await screen.findByRole('button', { name: 'Go to the map' })).toBeOnTheScreen();
});
