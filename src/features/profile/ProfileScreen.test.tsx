import { buildBake, buildRecipe } from '@dev/sample/builders';
import { parseFileText } from '@test/journalFile';
import { flushUpdates, press, renderApp, restartApp } from '@test/renderApp';
import { isWriteStatement } from '@test/sqlConnection';
import { fireEvent, screen } from 'expo-router/testing-library';

const recipe = buildRecipe();
const bake = buildBake(recipe);

describe('preferences', () => {
  test('the theme persists after a restart', async () => {
    const device = await renderApp('/profile');
    await press('Dark', 'radio');
    await restartApp(device, '/profile');
    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  test('the temperature unit starts as the phone’s', async () => {
    await renderApp('/profile', { locale: { tempUnit: 'F' } });
    expect(screen.getByRole('radio', { name: '°F' })).toBeChecked();
  });

  test('the temperature unit persists after a restart', async () => {
    const device = await renderApp('/profile');
    await press('°F', 'radio');
    await restartApp(device, '/profile');
    expect(screen.getByRole('radio', { name: '°F' })).toBeChecked();
  });

  test('a failed save is reported and keeps the previous choice', async () => {
    const { connection } = await renderApp('/profile');
    connection.failStatements(isWriteStatement);
    await press('Dark', 'radio');
    expect(screen.getByText(/That couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Auto' })).toBeChecked();
  });
});

describe('export', () => {
  test('says that photos are not inside the file', async () => {
    await renderApp('/profile');
    expect(screen.getByText(/Photos are not inside it/)).toBeOnTheScreen();
  });

  test('shares one dated file with the records', async () => {
    const { services } = await renderApp('/profile', { recipes: [recipe], bakes: [bake] });
    await press(/^Export journal/);
    const { name, text } = services.fileExchange.sharedFile;
    expect(name).toBe('crumbnote-2027-01-10.json');
    expect(parseFileText(text)).toEqual({ recipes: [recipe], bakes: [bake], advisorMessages: [] });
  });

  test('opens one share sheet for a double tap', async () => {
    const { services } = await renderApp('/profile', { recipes: [recipe] });
    const shareFile = jest.spyOn(services.fileExchange, 'shareFile');
    const row = screen.getByRole('button', { name: /^Export journal/ });
    fireEvent.press(row);
    fireEvent.press(row);
    await flushUpdates();
    expect(shareFile).toHaveBeenCalledTimes(1);
  });

  test('explains an empty journal and shares nothing', async () => {
    const { services } = await renderApp('/profile');
    await press(/^Export journal/);
    expect(screen.getByText(/nothing to export yet/)).toBeOnTheScreen();
    expect(services.fileExchange.sharedFile).toBeNull();
  });

  test('reports a file that cannot be written', async () => {
    const { services } = await renderApp('/profile', { recipes: [recipe] });
    jest.spyOn(services.fileExchange, 'shareFile').mockRejectedValue(new Error('ENOSPC'));
    await press(/^Export journal/);
    expect(screen.getByText(/The export couldn’t be made/)).toBeOnTheScreen();
  });
});
