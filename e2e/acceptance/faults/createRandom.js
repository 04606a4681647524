import { createHash } from 'node:crypto';

/** Returns a function that yields the same numbers in [0, 1) for the same `seed`. */
export function createRandom(seed) {
  let callCount = 0;
  return () => {
    callCount += 1;
    const hash = createHash('sha256').update(`${seed}:${callCount}`).digest();
    return hash.readUInt32BE() / 2 ** 32;
  };
}
