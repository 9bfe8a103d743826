import { VEHICLE_TYPES } from '@hakobicho/domain/contract/jobs/jobs';
import { PREFECTURES } from '@hakobicho/domain/jobs/prefectures';
import { PAY_UNITS } from '@hakobicho/domain/payUnits';
import type { Option } from '../../components/Chips';
import { t } from '../../i18n/messages/jobs';

export const getPrefectureOptions = (): Option<string>[] =>
  PREFECTURES.map((value) => ({ value, label: value }));

export const getPayUnitOptions = (): Option<string>[] =>
  PAY_UNITS.map((value) => ({ value, label: t(`unit.${value}`) }));

export const getVehicleTypeOptions = (): Option<string>[] =>
  VEHICLE_TYPES.map((value) => ({ value, label: t(`vehicle.${value}`) }));
