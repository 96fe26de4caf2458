import { createContext } from 'react';

import type { DeviceServices } from './deviceServices';
import type { InterfaceServices } from './interfaceServices';
import { useRequiredContext } from './useRequiredContext';

export type Services = DeviceServices & InterfaceServices;

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
