import { safetyManagerRoutes } from '@hakobicho/domain/contract/safety/safetyManagers';
import { getToday } from '@hakobicho/domain/dates';
import { APPOINTMENT_DEADLINE } from '@hakobicho/domain/safety/safetyManager';
import type { ReactNode } from 'react';
import { useAllItems } from '../../api/queries';
import { Notice } from '../../components/Notice';
import { formatDay } from '../../i18n/format';
import { t } from '../../i18n/messages/compliance';

export function useIsManagerVacant(): boolean {
  const managers = useAllItems(safetyManagerRoutes.list, {}).data;
  return managers !== undefined && managers.every(({ dismissedOn }) => dismissedOn !== null);
}

export function AppointmentNotice(): ReactNode {
  if (!useIsManagerVacant()) return null;
  if (getToday() > APPOINTMENT_DEADLINE) return <Notice tone="danger" message={t('appointNow')} />;
  return <Notice tone="caution" message={t('appointBy', { day: formatDay(APPOINTMENT_DEADLINE) })} />;
}
