import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

// Each asynchronous helper also awaits Formik's asynchronous validation.

/** Presses the last match, which is the one in the topmost sheet or dialog. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const controls = await screen.findAllByRole(role, { name });
  await act(async () => fireEvent.press(controls.at(-1)));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function fillField(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export function runAccessibilityAction(buttonName: string | RegExp, actionName: string): void {
  const button = screen.getByRole('button', { name: buttonName });
  fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName } });
}

/** Calls every listener that has subscribed since `AppState.addEventListener` was last cleared. */
export async function changeAppState(state: 'active' | 'background'): Promise<void> {
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}
