import { buildBake, buildRecipe } from '@dev/sample/builders';
import { readStoredBake } from '@test/bakeEditor';
import { flushUpdates, press, renderApp } from '@test/renderApp';
import { fireEvent, screen } from 'expo-router/testing-library';
import { View } from 'react-native';
import { Calendar } from 'react-native-paper-dates';

const recipe = buildRecipe();
const bake = buildBake(recipe, { bakedAt: '2027-01-09' });

async function openCalendar() {
  const device = await renderApp(`/bakes/${bake.id}/edit`, { recipes: [recipe], bakes: [bake] });
  await press(/^Baked on/);
  // The calendar draws its months only after it has been measured.
  const [measuredView] = screen
    .UNSAFE_getByType(Calendar.type)
    .findAll((node) => node.type === View && node.props.onLayout);
  fireEvent(measuredView, 'layout', { nativeEvent: { layout: { width: 390, height: 440 } } });
  await flushUpdates();
  return device;
}

function findDay(year: number, month: number, day: number) {
  return screen.getByTestId(`react-native-paper-dates-day-${year}-${month - 1}-${day}`);
}

test('a day chosen in the calendar is stored as that calendar day', async () => {
  const device = await openCalendar();
  fireEvent.press(findDay(2027, 1, 1));
  await press('Save bake');

  expect((await readStoredBake(device)).bakedAt).toBe('2027-01-01');
});

test('today can be chosen and tomorrow cannot', async () => {
  await openCalendar();

  expect(findDay(2027, 1, 10)).toBeEnabled();
  expect(findDay(2027, 1, 11)).toBeDisabled();
});
