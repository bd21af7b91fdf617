import { sumBy } from 'es-toolkit';

import { matchesScope, type RequestScope } from './request-scope';

export interface RequestCounts {
  requestCount: number;
  /** Requests that exceeded a rate limit. Injected 429 replies are not counted. */
  rateLimitedCount: number;
}

export class RequestCounter {
  private readonly entries = new Map<string, RequestCounts & { scope: RequestScope }>();

  incrementCount(scope: RequestScope, field: keyof RequestCounts): void {
    const key = JSON.stringify(scope);
    const entry = this.entries.get(key) ?? { scope, requestCount: 0, rateLimitedCount: 0 };
    entry[field]++;
    this.entries.set(key, entry);
  }

  getCounts(filter: RequestScope): RequestCounts {
    const entries = [...this.entries.values()].filter(({ scope }) => matchesScope(filter, scope));
    return {
      requestCount: sumBy(entries, (entry) => entry.requestCount),
      rateLimitedCount: sumBy(entries, (entry) => entry.rateLimitedCount),
    };
  }
}
