import { createContext, use, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { MINUTE_MS } from '@/utils/time';

import type { AppDispatch, Services } from './services';
import type { RootState } from './rootReducer';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesContext above it');
  return services;
}

function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, MINUTE_MS / 6);
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The time to the minute, so that an open screen notices midnight and the end of a wait. */
export function useNow(): number {
  return useSyncExternalStore(watchClock, () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS);
}

export function useSelectorNow<T>(select: (state: RootState, now: number) => T): T {
  const now = useNow();
  return useAppSelector((state) => select(state, now));
}
