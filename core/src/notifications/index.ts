import { z } from 'zod';

export const pushPayloadSchema = z.object({
  title: z.string(),
  body: z.string(),
  /** The app route that a tap opens, such as `/alerts/<signalId>`. */
  path: z.string().regex(/^\/(?!\/)/),
});
export type PushPayload = z.infer<typeof pushPayloadSchema>;
