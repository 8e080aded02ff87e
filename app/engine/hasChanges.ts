/** True if any field of `changes` differs from that of `current`, by identity. */
export function hasChanges<Fields extends object>(
  current: Fields,
  changes: Partial<Fields>,
): boolean {
  const keys = Object.keys(changes) as (keyof Fields)[];
  return keys.some(key => changes[key] !== current[key]);
}
