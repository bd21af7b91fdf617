import { getItem, setItem } from 'expo-secure-store';

/** `name` may hold letters, digits, `.`, `-` and `_`. */
export function readLocalFlag(name: string): boolean {
  return getItem(name) === 'true';
}

export function writeLocalFlag(name: string, value: boolean): void {
  setItem(name, String(value));
}
