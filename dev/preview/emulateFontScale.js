import { Dimensions } from 'react-native';

/**
 * react-native-web always reports a `fontScale` of 1. After a resize, this reports
 * `globalThis.previewFontScale` instead. Call it before any other listener is added.
 */
export function emulateFontScale() {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = globalThis.previewFontScale ?? 1;
  });
}
