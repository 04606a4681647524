import { createContext, useContext } from 'react';

/** Holds the device adapters that an entry point passes to `App`. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
