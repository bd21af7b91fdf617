import path from 'node:path';

export const DEV_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const ROOT_DIRECTORY = path.resolve(DEV_DIRECTORY, '..');
export const CACHE_DIRECTORY = path.join(DEV_DIRECTORY, 'cache');
export const FUNCTIONS_OUTPUT_DIRECTORY = path.join(CACHE_DIRECTORY, 'functions');
export const EMULATOR_LOG_PATH = path.join(CACHE_DIRECTORY, 'emulators.log');
export const SETTINGS_PATH = path.join(CACHE_DIRECTORY, 'settings.json');
