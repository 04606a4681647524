import { File, Paths } from 'expo-file-system';

const RESERVED_CHARACTERS = /[\\/:*?"<>|#%[\]^\p{Cc}]/gu;

/** Returns the cache location for `name`, which may hold a user's text. */
export function getCacheFile(name) {
  return new File(Paths.cache, name.replace(RESERVED_CHARACTERS, '-'));
}
