import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';
import type { AppServices } from '../types/appServices';

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'DataProviders');
}
