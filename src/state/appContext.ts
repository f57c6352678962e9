import { createContext, use } from 'react';

import type { Database } from '@/db/database';
import type { Formatter } from '@/lib/format';

import type { Services } from './services';

export interface AppContextValue {
  services: Services;
  database: Database;
  formatter: Formatter;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error('useAppContext was called outside <AppProviders>');
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useDatabase(): Database {
  return useAppContext().database;
}

export function useFormatter(): Formatter {
  return useAppContext().formatter;
}
