import which from 'which';
import { SetupError } from './SetupError.js';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** Returns the path of the browser executable: `CHROMIUM_PATH` if it is set, else the first match on `PATH`. */
export function findChromium() {
  const configuredPath = process.env.CHROMIUM_PATH;
  const candidates = configuredPath ? [configuredPath] : EXECUTABLE_NAMES;
  const executablePath = candidates.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (executablePath) {
    return executablePath;
  }
  throw new SetupError(
    configuredPath
      ? `CHROMIUM_PATH is ${configuredPath}, which is not an executable file. Set it to the Chromium or Chrome executable.`
      : 'Chromium was not found on PATH. Install it, or set CHROMIUM_PATH to a Chromium or Chrome executable.',
  );
}
