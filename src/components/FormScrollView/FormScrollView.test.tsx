import {fireEvent, render, screen} from '@testing-library/react-native';
import {ScrollView, TextInput, type HostInstance} from 'react-native';
import {FormScrollView} from '.';

/** Focuses a 50 pt field at `fieldTop`, leaves 300 pt above the keyboard, and returns the scroll command. */
function openKeyboard(fieldTop: number) {
  const field: Pick<HostInstance, 'measureLayout'> = {
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, fieldTop, 300, 50),
  };
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue(field as HostInstance);
  render(<FormScrollView contentContainerStyle={null}>{null}</FormScrollView>);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  const scrollTo = jest.spyOn(scrollView.instance, 'scrollTo').mockClear();
  fireEvent(scrollView, 'layout', {nativeEvent: {layout: {height: 300}}});
  return scrollTo;
}

it('scrolls a covered field and its hint above the keyboard', () => {
  expect(openKeyboard(400)).toHaveBeenCalledWith({y: 190});
});

it('does not scroll to a field that is in view', () => {
  expect(openKeyboard(100)).not.toHaveBeenCalled();
});
