import { SUBSCRIPTION_STATES } from '@smidgen/core';
import { z } from 'zod';

/** Where the preview keeps things in the browser's localStorage. */
export const PREVIEW_KEYS = { settings: 'preview', storage: 'phone/', keychain: 'keychain/' };

/** How the dev panel was left. It outlives a reload, as the phone's data does. */
export const previewSettingsSchema = z.object({
  /** Null for the dev API, on the host that serves the preview. */
  apiUrl: z.string().nullable().default(null),
  showPanel: z.boolean().default(true),
  clockOffsetMs: z.number().default(0),
  online: z.boolean().default(true),
  notifications: z.enum(['granted', 'denied']).default('granted'),
  /** Null for the state that the server holds. */
  subscription: z.enum(SUBSCRIPTION_STATES).nullable().default(null),
  billingFails: z.boolean().default(false),
  /** The phone's text size, where 2 is 200%. It is read when the page loads. */
  textScale: z.number().default(1),
});
export type PreviewSettings = z.infer<typeof previewSettingsSchema>;
