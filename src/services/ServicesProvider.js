import { createContext, useContext } from 'react';

const ServicesContext = createContext(null);

/** Holds what the entry point hands in: Firebase, the crash reporter and the native components. */
export function ServicesProvider({ services, children }) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices() {
  return useContext(ServicesContext);
}
