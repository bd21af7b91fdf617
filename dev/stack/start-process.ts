import { createWriteStream } from 'node:fs';
import { createInterface } from 'node:readline';

import { execa } from 'execa';

import { SetupError } from './prerequisites';
import { registerCleanup } from './run-script';

// The Firebase CLI waits up to a minute for running functions. Killed sooner, it orphans Firestore.
const SHUTDOWN_TIMEOUT_MS = 90_000;

export interface ProcessOptions {
  command: string;
  args: string[];
  cwd: string;
  env: Record<string, string>;
  logPath: string;
  readyPattern: RegExp;
}

/** Starts a long-running process, and resolves when a line of its output matches `readyPattern`. */
export function startProcess({
  command,
  args,
  cwd,
  env,
  logPath,
  readyPattern,
}: ProcessOptions): Promise<void> {
  const subprocess = execa(command, args, {
    cwd,
    env,
    preferLocal: true,
    all: true,
    buffer: false,
    reject: false,
    stdin: 'ignore',
    // Outside our process group, so that Ctrl-C reaches it once: a second SIGINT orphans its children.
    detached: true,
    killSignal: 'SIGINT',
    forceKillAfterDelay: SHUTDOWN_TIMEOUT_MS,
  });
  registerCleanup(async () => {
    subprocess.kill();
    await subprocess;
  });
  subprocess.all.pipe(createWriteStream(logPath));

  return new Promise((resolve, reject) => {
    createInterface(subprocess.all).on('line', (line) => {
      if (readyPattern.test(line)) resolve();
    });
    void subprocess.then(() => reject(new SetupError(`${command} exited early. See ${logPath}.`)));
  });
}
