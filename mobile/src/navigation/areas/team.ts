import { DriverHomeScreen } from '../../screens/driver/DriverHomeScreen';
import type { Area } from '../area';

export const teamArea: Area = { tabs: { DriverHome: DriverHomeScreen }, screens: {} };
