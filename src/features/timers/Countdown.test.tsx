import { enterText, press, renderApp } from '@test/renderApp';
import { screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';

import { textStyles } from '@/theme';

async function measureFeaturedFontSize(hours: string) {
  await renderApp('/timers');
  await press('Custom timer');
  await enterText('Length, hours', hours);
  await press('Start timer');
  return StyleSheet.flatten(screen.getByRole('timer').props.style).fontSize;
}

test('a featured countdown under ten hours has the display size', async () => {
  expect(await measureFeaturedFontSize('9')).toBe(textStyles.display.fontSize);
});

test('a featured countdown with two-digit hours is smaller, to fit a narrow screen', async () => {
  expect(await measureFeaturedFontSize('48')).toBeLessThan(textStyles.display.fontSize);
});
