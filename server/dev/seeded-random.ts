const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Returns a number in [0, 1) that depends only on `seed` (FNV-1a with a MurmurHash3 finaliser). */
export function getSeededFraction(seed: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < seed.length; index += 1) hash = Math.imul(hash ^ seed.charCodeAt(index), FNV_PRIME);
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** Returns an integer from `min` to `max` inclusive that depends only on `seed`. */
export function getSeededInteger(seed: string, min: number, max: number): number {
  return min + Math.floor(getSeededFraction(seed) * (max - min + 1));
}

export function pickSeededItem<Item>(seed: string, items: readonly Item[]): Item {
  const item = items[getSeededInteger(seed, 0, items.length - 1)];
  if (item === undefined) throw new RangeError('items must not be empty');
  return item;
}
