import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import { cors } from 'hono/cors';

import { DEV_PORTS } from '../dev-environment';

import type { SentPush, StackStatus } from './control-client';
import type { SharedClock } from './shared-clock';

/** Serves the clock and records sent notifications, for the dev entries and for tests. */
export function startControlServer(
  clock: SharedClock,
  isRealBroker: boolean,
  hostname: string,
): void {
  const sentPushes: SentPush[] = [];
  const app = new Hono()
    .use(cors())
    .get('/status', (context) =>
      context.json({ clockOffsetMs: clock.readOffset(), isRealBroker } satisfies StackStatus),
    )
    .post('/clock/advance', async (context) => {
      const { durationMs } = await context.req.json<{ durationMs: number }>();
      clock.writeOffset(clock.readOffset() + durationMs);
      return context.json({});
    })
    .get('/pushes', (context) => context.json(sentPushes))
    .post('/pushes', async (context) => {
      sentPushes.push(await context.req.json<SentPush>());
      return context.json({});
    });
  serve({ fetch: app.fetch, hostname, port: DEV_PORTS.control });
}
