/** Asking Intl about a zone costs more than the rest of a pull with nothing new. */
const knownZones = new Set<string>();

/** A phone can name a zone that this server doesn't know, or none at all. */
export function isTimeZone(name: string): boolean {
  if (!/^[\w/+-]+$/.test(name)) return false;
  const timeZone = name.toLowerCase();
  if (knownZones.has(timeZone)) return true;
  try {
    new Intl.DateTimeFormat('en', { timeZone });
  } catch {
    return false;
  }
  knownZones.add(timeZone);
  return true;
}
