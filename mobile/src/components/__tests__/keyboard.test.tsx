import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ScrollScreen } from '@/components/ScrollScreen';
import { TextField } from '@/components/TextField';
import { Toast } from '@/components/Toast';
import { spacing } from '@/theme/metrics';

const HOME_BAR = 34;
const frame = { x: 0, y: 0, width: 390, height: 844 };
const insets = { top: 47, bottom: HOME_BAR, left: 0, right: 0 };
const keyboard = { screenX: 0, screenY: 500, width: 390, height: 344 };

const wrapper = ({ children }) => (
  <SafeAreaProvider initialMetrics={{ frame, insets }}>{children}</SafeAreaProvider>
);

const layOut = (element, layout) =>
  act(async () => fireEvent(element, 'layout', { nativeEvent: { layout }, persist() {} }));

afterEach(() => jest.mocked(View.prototype.measureLayout).mockReset());

test('a focused field is scrolled clear of the keyboard on a screen with no footer', async () => {
  const field = { top: 600, height: 80 };
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementation((_parent, report) => report(0, field.top, 300, field.height));
  render(
    <ScrollScreen leading={null}>
      <TextField label="Password" />
    </ScrollScreen>,
    { wrapper },
  );

  fireEvent(screen.getByLabelText('Password'), 'focus');
  await layOut(screen.UNSAFE_getByType(ScrollView), { height: 400 });

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
    y: field.top + field.height + spacing.md - (400 - HOME_BAR),
  });
});

test('a toast appears above a keyboard that was already open', async () => {
  render(<Toast message={null} tone="bad" />, { wrapper });
  const layer = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View');
  await layOut(layer, frame);
  await act(async () => {
    DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: keyboard });
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: keyboard });
  });

  screen.rerender(<Toast message="Not saved" tone="bad" />);

  expect(layer).toHaveStyle({ paddingBottom: keyboard.height - HOME_BAR });
});
