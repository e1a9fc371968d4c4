import { fireEvent, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Platform, type AppStateStatus } from 'react-native';
import { runAndWaitUntilIdle, waitUntilIdle } from './renderApp';

type Name = string | RegExp;

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: Name) {
  return screen.queryByRole('button', { name });
}

export function getHeading(name: Name) {
  return screen.getByRole('heading', { name });
}

/**
 * Lists the accessible names of the visible controls that match, in tree order. That is the screen
 * order, except in a virtualized list that has recycled its views for new items.
 */
export function listControlNames(role: string, name?: Name) {
  return screen
    .queryAllByRole(role, { name })
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

/** Lists native views by component name, including those of covered screens. */
export function listNativeViews(typePattern: RegExp) {
  return screen.container.queryAll(({ type }) => typePattern.test(type));
}

/** Lists the content of every image, which the in-memory file system serves as a data URI. */
export function listImageContents() {
  return listNativeViews(/ExpoImage/).map(({ props }) => atob(props.source[0].uri.split(',')[1]));
}

export async function pressControl(role: string | RegExp, name: Name) {
  await fireEvent.press(screen.getByRole(role, { name, disabled: false }));
  await waitUntilIdle();
}

/** Presses each of the buttons `names` in turn. */
export async function pressButton(...names: Name[]) {
  for (const name of names) {
    await pressControl('button', name);
  }
}

export async function selectTab(name: string) {
  await pressControl(Platform.OS === 'ios' ? 'button' : 'tab', name);
}

/** Delivers both taps of a double tap before React renders the result of the first. */
export async function pressTwice(control: ReturnType<typeof getButton>) {
  await runAndWaitUntilIdle(async () => {
    await fireEvent.press(control);
    await fireEvent.press(control);
  });
}

/** Replaces the text of the field `label`. */
export async function enterText(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await waitUntilIdle();
}

/** Sends the event of the Android back button, or of an iOS swipe on the top screen. */
export async function triggerSystemBack() {
  if (Platform.OS === 'android') {
    await runAndWaitUntilIdle(() => DeviceEventEmitter.emit('hardwareBackPress'));
    return;
  }
  const topScreen = listNativeViews(/^RNSScreen$/).at(-1);
  const eventName = topScreen.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
  await fireEvent(topScreen, eventName, { nativeEvent: { dismissCount: 1 } });
  await waitUntilIdle();
}

/** Calls the listeners that are still subscribed to the `AppState` mock of React Native's preset. */
export async function emitAppState(appState: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    ([eventType], index) =>
      eventType === 'change' && results[index].value.remove.mock.calls.length === 0,
  );
  await runAndWaitUntilIdle(() => activeCalls.forEach(([, listener]) => listener(appState)));
}

/** Gives a size to the empty views that wait for one, because Jest has no layout engine. */
export async function layOutEmptyViews() {
  const layout = { x: 0, y: 0, width: 390, height: 600 };
  for (const view of listNativeViews(/^View$/)) {
    if (view.props.onLayout && view.children.length === 0) {
      await fireEvent(view, 'layout', { nativeEvent: { layout } });
    }
  }
  await waitUntilIdle();
}
