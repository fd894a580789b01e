import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../services/context';
import { keepUpToDate } from './keep-up-to-date';
import { createRootStore, type RootStore } from './root-store';

const RootStoreContext = createContext<RootStore | null>(null);

/** Creates the app's store, and shows its children once the first screen's data is read. */
export function StoreProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [store] = useState(() => createRootStore(services));
  const isOpening = useStore(store, (state) => state.storage === 'opening');

  useEffect(() => {
    void store.open();
  }, [store]);

  // Older months and the network wait until the first screen is drawn.
  useEffect(() => {
    if (!isOpening) return keepUpToDate(store, services);
  }, [isOpening, store, services]);

  if (isOpening) return null;
  return <RootStoreContext value={store}>{children}</RootStoreContext>;
}

export function useRootStore(): RootStore {
  const store = use(RootStoreContext);
  if (!store) throw new Error('The app must be inside a StoreProvider.');
  return store;
}
