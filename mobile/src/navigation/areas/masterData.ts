import { t as tBusiness } from '../../i18n/messages/business';
import { t as tClients } from '../../i18n/messages/clients';
import { t as tVehicles } from '../../i18n/messages/vehicles';
import { ClientFormScreen } from '../../screens/admin/ClientFormScreen';
import { ClientsScreen } from '../../screens/admin/ClientsScreen';
import { IssuerScreen } from '../../screens/admin/IssuerScreen';
import { VehicleFormScreen } from '../../screens/admin/VehicleFormScreen';
import { VehiclesScreen } from '../../screens/admin/VehiclesScreen';
import type { Area } from '../area';

declare module '../../types/navigation' {
  interface ScreenParams {
    Issuer: undefined;
    Clients: undefined;
    ClientForm: { id?: string } | undefined;
    Vehicles: undefined;
    VehicleForm: { id?: string } | undefined;
  }
}

export const masterDataArea: Area = {
  screens: {
    Clients: {
      component: ClientsScreen,
      path: 'clients',
      audience: 'admin',
      menu: { group: 'business', icon: 'business-outline', getLabel: () => tClients('title') },
    },
    ClientForm: { component: ClientFormScreen, path: 'clients/edit/:id?', audience: 'admin' },
    Vehicles: {
      component: VehiclesScreen,
      path: 'vehicles',
      audience: 'admin',
      menu: { group: 'business', icon: 'car-outline', getLabel: () => tVehicles('title') },
    },
    VehicleForm: { component: VehicleFormScreen, path: 'vehicles/edit/:id?', audience: 'admin' },
    Issuer: {
      component: IssuerScreen,
      path: 'issuer',
      audience: 'admin',
      menu: { group: 'business', icon: 'id-card-outline', getLabel: () => tBusiness('issuer') },
    },
  },
};
