import { brokerIdSchema } from '@candlewright/core/market';
import { z } from 'zod';

const requiredText = z.string().min(1);

const kiteSettingsSchema = z.object({
  apiKey: requiredText,
  apiSecret: requiredText,
  apiUrl: z.url().default('https://api.kite.trade'),
  loginUrl: z.url().default('https://kite.zerodha.com'),
});

const upstoxSettingsSchema = z.object({
  apiKey: requiredText,
  apiSecret: requiredText,
  apiUrl: z.url().default('https://api.upstox.com'),
  orderApiUrl: z.url().default('https://api-hft.upstox.com'),
  assetsUrl: z.url().default('https://assets.upstox.com'),
});

const serverSettingsSchema = z.object({
  /** Base URL of the deployed functions, to which brokers redirect and post. */
  functionsUrl: z.url(),
  /** 32 random bytes in base64: the AES-256 key for stored broker tokens. */
  tokenEncryptionKey: z.base64().length(44),
  /** Prefixes of the app addresses that a broker's consent may return to. */
  appReturnUrls: z.array(requiredText).default(['candlewright://']),
  kite: kiteSettingsSchema.optional(),
  upstox: upstoxSettingsSchema.optional(),
  /** The read-only market-data token for users without a valid broker session. */
  operatorFeed: z.object({ broker: brokerIdSchema, accessToken: requiredText }).optional(),
});

export type KiteSettings = z.infer<typeof kiteSettingsSchema>;
export type UpstoxSettings = z.infer<typeof upstoxSettingsSchema>;
export type ServerSettings = z.infer<typeof serverSettingsSchema>;

/** Throws an error that names each missing or invalid setting. */
export function parseServerSettings(input: unknown): ServerSettings {
  const result = serverSettingsSchema.safeParse(input);
  if (!result.success)
    throw new Error(`Invalid server settings:\n${z.prettifyError(result.error)}`);
  return result.data;
}
