import which from 'which';
import {StartupError} from './StartupError';

const executableNames = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    executableNames
      .map(name => which.sync(name, {nothrow: true}))
      .find(Boolean);
  if (!executablePath) {
    throw new StartupError(
      'Chromium is not on PATH: install it, or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}
