import { z } from 'zod';

import { SeededRandom } from '../seeded-random';

import { matchesScope, type RequestScope, requestScopeSchema } from './request-scope';

export const faultSchema = requestScopeSchema.extend({
  kind: z.enum([
    /** Answers 429 without acting on the request. */
    'rateLimited',
    /** Answers 503 without acting on the request. */
    'serverErrorBefore',
    /** Acts on the request, then answers 503. */
    'serverErrorAfter',
    /** Acts on the request, then closes the connection. */
    'replyDropped',
    /** Acts on the request, then answers after `delayMs`. */
    'replyDelayed',
    'postbackLost',
    'postbackRepeated',
    /** Delivers the postback `delayMs` late, and so after later ones. */
    'postbackReordered',
    /** Sends a copy with a false status and filled quantity before the true postback. */
    'postbackForged',
  ]),
  /** The chance that a matching request fails. Without it, each does, up to `count`. */
  probability: z.number().min(0).max(1).optional(),
  /** How often the fault occurs at most: by default once, or without limit given a `probability`. */
  count: z.int().positive().optional(),
  seed: z.int().default(0),
  delayMs: z.int().nonnegative().default(1000),
});
type Fault = z.infer<typeof faultSchema>;

export class FaultInjector {
  private activeFaults: { fault: Fault; remainingCount: number; random: SeededRandom }[] = [];

  addFault(fault: Fault): void {
    this.activeFaults.push({
      fault,
      remainingCount: fault.count ?? (fault.probability === undefined ? 1 : Infinity),
      random: new SeededRandom(`${fault.kind}:${fault.seed}`),
    });
  }

  clearFaults(filter: RequestScope): void {
    this.activeFaults = this.activeFaults.filter(({ fault }) => !matchesScope(filter, fault));
  }

  /** Returns the fault of `kind` that occurs for this request, if one does. */
  drawFault(kind: Fault['kind'], request: RequestScope): Fault | undefined {
    const activeFault = this.activeFaults.find(
      ({ fault, remainingCount, random }) =>
        fault.kind === kind &&
        remainingCount > 0 &&
        matchesScope(fault, request) &&
        random.drawUniform() < (fault.probability ?? 1),
    );
    if (activeFault) activeFault.remainingCount--;
    return activeFault?.fault;
  }
}
