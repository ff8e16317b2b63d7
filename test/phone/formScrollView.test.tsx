import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { FormScrollView } from '@/components/FormScrollView';

const { scrollTo } = ScrollView.prototype;

/** Shows the keyboard for a field that is 88 points high, while the content from 100 to 400 is visible. */
function focusFieldAt(top) {
  scrollTo.mockClear();
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ measureLayout: (_ancestor, onSuccess) => onSuccess(0, top, 300, 88) });
  render(<FormScrollView />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height: 300 } } });
  fireEvent.scroll(screen.root, { nativeEvent: { contentOffset: { y: 100 } } });
  DeviceEventEmitter.emit('keyboardDidShow', {});
}

test('a field below the viewport is scrolled to 12 points above its lower edge', () => {
  focusFieldAt(500);
  expect(scrollTo.mock.calls).toEqual([[{ y: 300 }]]);
});

test('a visible field is not scrolled', () => {
  focusFieldAt(250);
  expect(scrollTo).not.toHaveBeenCalled();
});
