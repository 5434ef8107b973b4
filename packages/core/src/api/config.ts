import { z } from 'zod';

/** GET /config, which needs no sign-in: the optional services that this server has set up. */
export const serverConfigSchema = z.object({
  /** Google's OAuth client for each platform; null where the button is to be hidden. */
  google_client_ids: z.object({
    web: z.string().nullable(),
    ios: z.string().nullable(),
    android: z.string().nullable(),
  }),
  billing: z.boolean(),
});

export type ServerConfig = z.infer<typeof serverConfigSchema>;

/** GET /health, which needs no sign-in; `service_unavailable` while the database is away. */
export const healthSchema = z.object({ status: z.literal('ok') });
