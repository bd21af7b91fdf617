import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { execa } from 'execa';

import { DEV_PROJECT_ID } from '../dev-environment';
import { TEST_LOGINS } from '../seed/test-logins';
import { APP_CREDENTIALS } from '../simulated-broker/broker-settings';
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from '../stack/paths';
import { runScript } from '../stack/run-script';
import { LOCAL_RECEIPT_PREFIX } from '../stand-ins/local-purchase-verifier';

const APP_OUTPUT_DIRECTORY = path.join(CACHE_DIRECTORY, 'release');
const FUNCTIONS_OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'functions/dist');
const DEV_STRINGS = [
  DEV_PROJECT_ID,
  TEST_LOGINS.trial,
  LOCAL_RECEIPT_PREFIX,
  APP_CREDENTIALS.kite.apiKey,
];
const DEV_SOURCE_PATTERN = /^[./]*(dev|tests)\//;
/** One each for iOS, Android, the web and Functions. */
const MIN_SOURCE_MAP_COUNT = 4;

function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

function findDevContent(filePath: string): string[] {
  const content = readFileSync(filePath);
  const sources: string[] = filePath.endsWith('.map') ? JSON.parse(content.toString()).sources : [];
  return [
    ...DEV_STRINGS.filter((text) => content.includes(text)),
    ...sources.filter((source) => DEV_SOURCE_PATTERN.test(source.replace(ROOT_DIRECTORY, ''))),
  ].map((finding) => `${path.relative(ROOT_DIRECTORY, filePath)} contains ${finding}`);
}

// Builds the production app for every platform, and production Functions, and fails on anything from dev/.
runScript(async () => {
  const runCommand = execa({ cwd: ROOT_DIRECTORY, stdio: 'inherit', preferLocal: true });
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeFlags =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await runCommand`expo export --platform all --source-maps ${bytecodeFlags} --output-dir ${APP_OUTPUT_DIRECTORY}`;
  await runCommand`npm run build:functions`;

  const files = [APP_OUTPUT_DIRECTORY, FUNCTIONS_OUTPUT_DIRECTORY].flatMap(listFiles);
  const sourceMapCount = files.filter((filePath) => filePath.endsWith('.map')).length;
  if (sourceMapCount < MIN_SOURCE_MAP_COUNT) {
    throw new Error(
      `Expected at least ${MIN_SOURCE_MAP_COUNT} source maps, found ${sourceMapCount}`,
    );
  }
  const findings = files.flatMap(findDevContent);
  console.log(
    findings.length > 0
      ? findings.join('\n')
      : `${files.length} release files hold nothing from dev/.`,
  );
  return findings.length > 0 ? 1 : 0;
});
