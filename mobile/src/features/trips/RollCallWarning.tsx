import { instant } from '@hakobicho/domain/contract/fields';
import { rollCallRoutes } from '@hakobicho/domain/contract/safety/rollCalls';
import { addDays, getToday } from '@hakobicho/domain/dates';
import { isRollCallMissing } from '@hakobicho/domain/safety/duties';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useAllItems } from '../../api/queries';
import { getFieldDay } from '../../components/form/InstantField';
import { Notice } from '../../components/Notice';
import { t } from '../../i18n/messages/trips';
import { useLocalRecords } from '../safety/useLocalRecords';
import type { TripFieldsProps } from './TripFields';

export function RollCallWarning({ control }: TripFieldsProps): ReactNode {
  const navigation = useNavigation();
  const [selectedUserId, vehicleId, startValue] = useWatch({
    control,
    name: ['driverUserId', 'vehicleId', 'startAt'],
  });
  const driverUserId = selectedUserId ?? '';
  const startAt = instant.safeParse(startValue).data;
  const day = getFieldDay(startValue);
  const isToday = day === getToday();
  // An earlier day's roll-calls may no longer be on the phone.
  const earlierCalls = useAllItems(
    rollCallRoutes.list,
    { query: { driverUserId, from: addDays(day, -1), to: day } },
    { enabled: !isToday },
  );
  const rollCalls = useLocalRecords('roll_call', earlierCalls.data);
  if (!startAt || !isRollCallMissing({ driverUserId, startAt }, rollCalls)) return null;

  // Replacing this form makes the guided flow reopen it with a start time after the roll-call.
  const openRollCall = (): void =>
    navigation.dispatch(
      StackActions.replace('RollCallForm', { kind: 'pre', flow: 'guided', driverUserId, vehicleId }),
    );
  return (
    <Notice
      tone="caution"
      message={t('rollCallMissing')}
      action={isToday ? { label: t('takeRollCall'), onPress: openRollCall } : undefined}
    />
  );
}
