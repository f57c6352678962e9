import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { parseStandInSettings } from '../standInSettings';
import { DevMenu } from './DevMenu';

function renderAndStartTouch(fingerCount, onApplySettings = jest.fn()) {
  jest.useFakeTimers();
  render(<DevMenu settings={parseStandInSettings({})} onApplySettings={onApplySettings} />);
  fireEvent(screen.getByTestId('dev-menu-area'), 'touchStart', {
    nativeEvent: { touches: Array(fingerCount).fill({}) },
  });
  act(() => jest.advanceTimersByTime(1000));
}

test('holding one finger does not open the menu', () => {
  renderAndStartTouch(1);

  expect(screen.queryByText('Load the sample journal')).not.toBeOnTheScreen();
});

test('holding two fingers opens the menu, which sets a stand-in’s behaviour', () => {
  const onApplySettings = jest.fn();
  renderAndStartTouch(2, onApplySettings);

  fireEvent.press(screen.getByText('billing: success'));
  fireEvent.press(screen.getByText('Apply and reload'));

  expect(onApplySettings).toHaveBeenCalledWith(expect.objectContaining({ billing: 'cancelled' }));
});
