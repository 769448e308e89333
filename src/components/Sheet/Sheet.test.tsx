import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {Sheet} from '.';

const insets = {top: 0, right: 0, bottom: 0, left: 0};
const onHidden = jest.fn();

function createSheet(isVisible: boolean) {
  return (
    <SafeAreaInsetsContext value={insets}>
      <Sheet
        isVisible={isVisible}
        title="Options"
        onClose={() => {}}
        onHidden={onHidden}>
        {null}
      </Sheet>
    </SafeAreaInsetsContext>
  );
}

function closeSheet() {
  screen.rerender(createSheet(false));
  act(() => jest.advanceTimersByTime(1000));
}

beforeEach(() => {
  jest.useFakeTimers();
  onHidden.mockClear();
  render(createSheet(true));
});

it('waits for iOS to dismiss a presented sheet before it calls onHidden', () => {
  const modal = screen.UNSAFE_getByType(Modal);
  fireEvent(modal, 'show');

  closeSheet();
  expect(onHidden).not.toHaveBeenCalled();

  modal.props.onDismiss();
  expect(onHidden).toHaveBeenCalledTimes(1);
});

it('calls onHidden for a sheet that iOS never presented', () => {
  closeSheet();

  expect(onHidden).toHaveBeenCalledTimes(1);
});
