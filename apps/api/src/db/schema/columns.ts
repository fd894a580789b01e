import type { Instant } from '@smidgen/core';
import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` that is read and written as the `Instant` text that core uses. */
export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});
