import { once } from 'es-toolkit';

import { SetupError } from './prerequisites';

type Cleanup = () => unknown;

const cleanups: Cleanup[] = [];

/** Registers `cleanup` to run, in reverse order, when the script ends or is interrupted. */
export function registerCleanup(cleanup: Cleanup): void {
  cleanups.unshift(cleanup);
}

const shutDown = once(async (exitCode: number) => {
  for (const cleanup of cleanups) await Promise.resolve().then(cleanup).catch(console.error);
  process.exit(exitCode);
});

/** Runs `main`, then the registered cleanups, and exits with the code that `main` returns. */
export function runScript(main: () => Promise<number>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => void shutDown(130));
  main().then(shutDown, (error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    return shutDown(1);
  });
}
