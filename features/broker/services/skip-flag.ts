import { readLocalFlag, writeLocalFlag } from '@/shared/services/local-flags';

function getFlagName(userId: string): string {
  return `brokerLinkSkipped.${userId}`;
}

export function hasSkippedLinking(userId: string): boolean {
  return readLocalFlag(getFlagName(userId));
}

export function markLinkingSkipped(userId: string): void {
  writeLocalFlag(getFlagName(userId), true);
}
