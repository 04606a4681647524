import { createContext } from 'react';

/**
 * What lies below a screen's body. `footerHeight` is the part of the footer that stays above the
 * keyboard; `bottomInset` is the safe area that the body itself must keep clear.
 */
export const BottomLayoutContext = createContext({
  footerHeight: 0,
  bottomInset: 0,
});
