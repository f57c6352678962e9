import { renderApp } from '@test/renderApp';
import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { lightColors } from '@/theme';

afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

test('on Android the selection is translucent, and the cursor and handles are opaque', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await renderApp('/converter');

  const field = screen.getByLabelText('Amount');
  expect(field).toHaveProp('selectionColor', lightColors.textSelection);
  expect(field).toHaveProp('cursorColor', lightColors.primary);
  expect(field).toHaveProp('selectionHandleColor', lightColors.primary);
});

test('on iOS the selection colour is opaque, because it also tints the cursor', async () => {
  await renderApp('/converter');

  expect(screen.getByLabelText('Amount')).toHaveProp('selectionColor', lightColors.primary);
});
