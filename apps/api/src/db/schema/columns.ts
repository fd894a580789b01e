import type { Instant } from '@smidgen/core';
import { customType, integer } from 'drizzle-orm/pg-core';

/** A `timestamptz` that is read and written as the `Instant` text that core uses. */
export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

/** The `RECORD_FORMAT` that the row's JSON was written in. Read that JSON with `stored-json.ts`. */
export const formatColumn = { format: integer().notNull() };
