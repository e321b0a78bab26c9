import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { createLabelPattern } from './labelPattern';
import type { TestServices } from './testServices';

const FRAME_MS = 20;
// One press can cause a write, a navigation, a query and a sheet's exit, each in its own render.
const MAX_CHAINED_RENDER_COUNT = 5;

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

export function advanceTimers(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function waitUntilIdle() {
  for (let index = 0; index < MAX_CHAINED_RENDER_COUNT; index += 1) await advanceTimers(FRAME_MS);
}

/** Runs something that updates the app from outside, such as a fake's event. */
export async function dispatchEvent(emitEvent: () => unknown) {
  act(() => void emitEvent());
  await waitUntilIdle();
}

export function getControl(role: string, name: string) {
  return screen.getByRole(role, { name: createLabelPattern(name) });
}

export async function pressControl(role: string, name: string) {
  fireEvent.press(getControl(role, name));
  await waitUntilIdle();
}

export function pressButton(name: string) {
  return pressControl('button', name);
}

export function pressTab(name: string) {
  return pressControl(Platform.OS === 'ios' ? 'button' : 'tab', name);
}

/** Calls the most recently added listener, as Android does. */
export function pressHardwareBack() {
  const [, handleBackPress] = addBackListener.mock.lastCall;
  return dispatchEvent(handleBackPress);
}

export function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function returnToForeground({ appLifecycle }: TestServices) {
  await dispatchEvent(() => appLifecycle.emitState(false));
  await dispatchEvent(() => appLifecycle.emitState(true));
}

export function advanceDays(services: TestServices, dayCount: number) {
  services.clock.advanceDays(dayCount);
  return returnToForeground(services);
}

/** Fills in the three steps of an open New Challenge, without saving. */
export async function fillNewChallenge({ title = 'Wireless headphones', price = '129.00' } = {}) {
  fillField('Item', title);
  fillField('Price', price);
  await pressButton('Continue');
  fillField('Why do I want it?', 'The train is loud.');
  await pressButton('Continue');
  await pressControl('radio', "I'll hold");
}
