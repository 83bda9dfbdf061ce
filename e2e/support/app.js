import { buildAppStorage } from '@lingban/dev/preview/appStorage';
import { buildPosition } from '@lingban/dev/preview/positions';
import { GRANTED_PERMISSIONS, SETTINGS_KEY } from '@lingban/dev/preview/settings';
import { DEMO_SITE } from '@lingban/dev/seed/demoSite';

function getClockOffsetMs(backend) {
  return backend.dependencies.clock.getTime() - Date.now();
}

/**
 * Starts a new installation of the app, signed in if `session` is given. The phone has the server's time,
 * which `now` sets. Other options override the preview settings, such as `position` and `permissions`.
 */
export async function openApp(
  backend,
  page,
  { session, language = 'en', now, permissions, ...overrides } = {},
) {
  if (now) {
    await backend.setTime(now);
  }
  const settings = {
    permissions: { ...GRANTED_PERMISSIONS, ...permissions },
    clockOffsetMs: getClockOffsetMs(backend),
    ...overrides,
  };
  await page.goto('/blank.html');
  await page.evaluate(
    entries => {
      localStorage.clear();
      Object.assign(localStorage, entries);
    },
    { ...buildAppStorage({ session, language }), [SETTINGS_KEY]: JSON.stringify(settings) },
  );
  await page.goto('/app.html');
}

function updateSettings(page, changes) {
  return page.evaluate(settings => window.preview.updateSettings(settings), changes);
}

/** Returns a position `distanceM` metres from DEMO_SITE, where the phone is by default. */
export function buildPositionNearSite(distanceM) {
  return buildPosition(DEMO_SITE, { distanceM });
}

/** Sets the clocks of the server and the phone while the app runs. */
export async function setTime(backend, page, now) {
  await backend.setTime(now);
  await updateSettings(page, { clockOffsetMs: getClockOffsetMs(backend) });
}

async function pickValue(field, value) {
  await field.click();
  const input = field.page().getByTestId('date-time-picker').locator('input');
  await input.fill(value);
  await input.press('Enter');
}

/** Opens the picker of `field` (a locator) and confirms `date` (YYYY-MM-DD). */
export const pickDate = pickValue;

/** Opens the picker of `field` (a locator) and confirms `time` (HH:mm). */
export const pickTime = pickValue;

export function findButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function findText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Call this before the action. The page itself polls, so a toast that expires on a busy machine is not missed. */
export function waitForToast(page, text) {
  return page.waitForFunction(
    expectedText =>
      [...document.querySelectorAll('[role=alert]')].some(alert => alert.innerText.includes(expectedText)),
    text,
  );
}
