import { press, renderApp } from '@test/renderApp';
import { screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { FORM_TOOLBAR_CLEARANCE } from './FormBody';

const KEYBOARD_HEIGHT = 300;

test('a notice is positioned above an open keyboard and its toolbar', async () => {
  jest
    .mocked(useKeyboardState)
    .mockImplementation((selector) => selector({ isVisible: true, height: KEYBOARD_HEIGHT }));
  await renderApp('/recipes/new');

  await press('Save recipe');

  const { bottom } = StyleSheet.flatten(screen.UNSAFE_getByType(Snackbar).props.wrapperStyle);
  expect(bottom).toBe(KEYBOARD_HEIGHT + FORM_TOOLBAR_CLEARANCE);
});
