import type { Vehicle } from '@hakobicho/domain/contract/vehicles';
import { addDays, getToday } from '@hakobicho/domain/dates';
import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { formatDay } from '../../i18n/format';
import { t } from '../../i18n/messages/vehicles';

const WARNING_DAY_COUNT = 30;

interface Expiry {
  tone: 'caution' | 'danger';
  label: string;
  message: string;
}

/** The 車検 and the insurance, if they have expired or are about to. */
export function listExpiries(vehicle: Vehicle): Expiry[] {
  const today = getToday();
  return (['shaken', 'insurance'] as const).flatMap((subject): Expiry[] => {
    const expiresOn = vehicle[`${subject}ExpiresOn`];
    if (!expiresOn || expiresOn > addDays(today, WARNING_DAY_COUNT)) return [];
    const isExpired = expiresOn < today;
    const label = t(subject);
    const message = t(isExpired ? 'expired' : 'expiresSoon', { subject: label, day: formatDay(expiresOn) });
    return [{ tone: isExpired ? 'danger' : 'caution', label, message }];
  });
}

export function ExpiryNotices({ vehicle }: { vehicle: Vehicle }): ReactNode {
  return listExpiries(vehicle).map(({ tone, message }) => (
    <Notice key={message} tone={tone} message={message} />
  ));
}
