import { isEqual } from '@smidgen/core';

// Parsing drops the fields that a later release added. Here, `full` is data as it arrived, and
// `parsed` is what this version's schema made of it.

export function hasUnknownFields(full: unknown, parsed: unknown): boolean {
  if (!isObject(full) || !isObject(parsed)) return false;
  return Object.keys(full).some(
    (key) => !(key in parsed) || hasUnknownFields(full[key], parsed[key]),
  );
}

/** `edited` is an edit of `parsed`. Returns it with the unknown fields put back. */
export function withUnknownFields(edited: unknown, full: unknown, parsed: unknown): unknown {
  if (!isObject(edited) || !isObject(full) || !isObject(parsed)) return edited;

  if (Array.isArray(edited) && Array.isArray(parsed)) {
    // Items move when a list is edited, so they are matched by content.
    return edited.map((item: unknown) => {
      const index = parsed.findIndex((before) => isEqual(before, item));
      return index === -1 ? item : full[index];
    });
  }

  const result = Object.fromEntries(Object.entries(full).filter(([key]) => !(key in parsed)));
  for (const [key, value] of Object.entries(edited)) {
    result[key] = withUnknownFields(value, full[key], parsed[key]);
  }
  return result;
}

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}
