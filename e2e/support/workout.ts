import { expect } from '@playwright/test';

import type { Phone } from './Phone';

/** Returns the selector of the element whose accessible name starts with `prefix`. */
export function getLabelSelector(prefix: string) {
  return `[aria-label^="${prefix}"]`;
}

/**
 * Runs the generated figure at `speed` until an element matches `selector`, then freezes it. The
 * page does the freezing itself, since a round trip to the test can last a minute of figure time.
 */
export async function runFigureUntil(
  phone: Phone,
  selector: string,
  speed: '1' | '5' | '60' | '600',
) {
  await phone.controls.getByRole('combobox', { name: 'Figure speed' }).evaluate(
    (select: HTMLSelectElement, options) => {
      function setSpeed(value: string) {
        select.value = value;
        select.dispatchEvent(new Event('change', { bubbles: true }));
      }

      return new Promise<void>((resolve) => {
        const observer = new MutationObserver(() => {
          if (document.querySelector(options.selector) === null) return;
          observer.disconnect();
          setSpeed('0');
          resolve();
        });
        observer.observe(document.body, { attributes: true, childList: true, subtree: true });
        setSpeed(options.speed);
      });
    },
    { selector, speed },
  );
}

/** Goes from Home to Camera Setup. */
export async function openCameraSetup(phone: Phone, exerciseName = 'Squat') {
  await phone.pressButton(/^Start/);
  await phone.pressButton(new RegExp(`^${exerciseName},`));
}

/** Goes from Home to Camera Setup with the camera allowed and the generated figure frozen. */
export async function prepareWorkout(phone: Phone, exerciseName?: string) {
  await phone.setControl('Camera permission', 'granted');
  await phone.setControl('Figure speed', '0');
  await openCameraSetup(phone, exerciseName);
}

/** Runs the figure until the timer shows `minutes`, which it passes by at most 12 seconds. */
export async function runFigureUntilMinutes(phone: Phone, minutes: number) {
  await runFigureUntil(phone, getLabelSelector(`Effective time: ${minutes} minute`), '60');
}

/** Does `minutes` effective minutes of squats, starting on Home and ending on Summary. */
export async function finishWorkout(phone: Phone, minutes: number) {
  await prepareWorkout(phone);
  await runFigureUntilMinutes(phone, minutes);
  await phone.pressButton('Finish');
}

/** Presses Save, and waits until Summary has closed. */
export async function saveSummary(phone: Phone) {
  await phone.pressButton('Save');
  await expect(phone.getButton('Discard')).toBeHidden();
}

/** Does and saves `minutes` effective minutes of squats, starting on Home. */
export async function saveWorkout(phone: Phone, minutes: number) {
  await finishWorkout(phone, minutes);
  await saveSummary(phone);
}
