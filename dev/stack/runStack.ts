import {StartupError} from './StartupError';

type Stoppable = {stop(): Promise<void>};

export type StopOnExit = <Part extends Stoppable>(part: Part) => Part;

/** Runs `startParts`, and stops each registered part on a signal or a startup failure. */
export function runStack(
  startParts: (stopOnExit: StopOnExit) => Promise<void>,
): void {
  const parts: Stoppable[] = [];
  const stopAndExit = async (exitCode: number) => {
    await Promise.allSettled(parts.splice(0).map(part => part.stop()));
    process.exit(exitCode);
  };
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.once(signal, () => stopAndExit(0));
  }
  startParts(part => {
    parts.push(part);
    return part;
  }).catch(error => {
    console.error(error instanceof StartupError ? error.message : error);
    return stopAndExit(1);
  });
}
