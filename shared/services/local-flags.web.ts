export function readLocalFlag(name: string): boolean {
  return localStorage.getItem(name) === 'true';
}

export function writeLocalFlag(name: string, value: boolean): void {
  localStorage.setItem(name, String(value));
}
