import {execFileSync} from 'node:child_process';

import {type Browser, chromium} from '@playwright/test';

/** Launches the `chromium` on PATH, with software WebGL. */
export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: execFileSync('which', ['chromium']).toString().trim(),
    args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader'],
  });
}
