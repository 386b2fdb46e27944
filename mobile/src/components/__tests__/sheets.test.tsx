import { Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { FullScreenSheet } from '@/components/FullScreenSheet';
import { OverlayHost } from '@/components/OverlayHost';
import { Screen } from '@/components/Screen';

function ScreenWithSheets() {
  const [isPicking, setIsPicking] = useState(false);
  const [isAsking, setIsAsking] = useState(false);
  const stopAsking = () => setIsAsking(false);

  return (
    <>
      <Screen title="Order">
        <Button label="Pick" onPress={() => setIsPicking(true)} />
      </Screen>
      {isPicking && (
        <FullScreenSheet title="Products" onClose={() => setIsPicking(false)}>
          <Button label="Ask" onPress={() => setIsAsking(true)} />
        </FullScreenSheet>
      )}
      {isAsking && (
        <ConfirmSheet
          title="Sure?"
          message="It is the last one."
          confirmLabel="Yes"
          onConfirm={stopAsking}
          onClose={stopAsking}
        />
      )}
    </>
  );
}

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const reachableTitles = () => screen.getAllByRole('heading').map((title) => title.props.children);

function openBothSheets() {
  renderRouter({
    _layout: () => (
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <OverlayHost>{children}</OverlayHost>}
      />
    ),
    index: ScreenWithSheets,
  });
  press('Pick');
  press('Ask');
}

function androidBackButton() {
  const listeners = [];
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.unshift(listener);
    return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
  });
  return () => act(() => void listeners.some((listener) => listener()));
}

afterEach(() => jest.restoreAllMocks());

test('a screen reader reaches only the topmost sheet', () => {
  openBothSheets();

  expect(reachableTitles()).toEqual(['Sure?']);
});

test('closing every sheet gives the screen back', () => {
  openBothSheets();

  press('Cancel');
  press('Close');

  expect(reachableTitles()).toEqual(['Order']);
});

test("Android's back button closes one sheet at a time", () => {
  const pressBack = androidBackButton();
  openBothSheets();

  pressBack();

  expect(reachableTitles()).toEqual(['Products']);
});
