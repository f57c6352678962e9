import { press, renderApp } from '@test/renderApp';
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

describe('the return key of a number field', () => {
  test('is omitted on iOS in a form with a toolbar, so that one bar shows', async () => {
    await renderApp('/recipes/new');

    expect(screen.getByLabelText('Ingredient 1, grams').props.returnKeyType).toBeUndefined();
  });

  test('stays on Android, where it is a key of the keyboard', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await renderApp('/recipes/new');

    expect(screen.getByLabelText('Ingredient 1, grams')).toHaveProp('returnKeyType', 'next');
  });

  test('stays on iOS in a sheet, which has no toolbar', async () => {
    await renderApp('/timers');
    await press('Custom timer');

    expect(screen.getByLabelText('Length, minutes')).toHaveProp('returnKeyType', 'done');
  });
});
