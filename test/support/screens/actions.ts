import { act, fireEvent, screen } from 'expo-router/testing-library';

/** Runs the timers and promises that are due within durationMs of fake time. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses a control once it appears, then lets its write and navigation finish. */
export async function pressControl(role: string, name: string | RegExp) {
  await fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(1);
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function openTab(name: string) {
  await fireEvent.press(await screen.findByLabelText(name));
  await advanceTime(1);
}

/** Types text, such as "12.5", on the amount keypad. */
export async function typeAmount(text: string) {
  for (const key of text) await pressButton(key === '.' ? 'Decimal point' : key);
}

/** Opens the keypad with the button called name, and submits text. */
export async function enterAmount(name: string | RegExp, text: string) {
  await pressButton(name);
  await typeAmount(text);
  await pressButton('Done');
}

/** Replaces the text of a field. A date picker takes "2027-01-22" or "2027-01-22T19:42". */
export async function typeText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(1);
}
