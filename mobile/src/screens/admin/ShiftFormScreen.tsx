import { day as dayField } from '@hakobicho/domain/contract/fields';
import { shiftRoutes } from '@hakobicho/domain/contract/team/shifts';
import { getToday } from '@hakobicho/domain/dates';
import type { ReactNode } from 'react';
import { RecordLoader } from '../../components/form/RecordLoader';
import { DEFAULT_SHIFT_VALUES, toShiftFormValues } from '../../features/shifts/formValues';
import { ShiftForm } from '../../features/shifts/ShiftForm';
import { useMemberOptions } from '../../features/team/useMembers';
import { t } from '../../i18n/messages/shifts';
import type { ScreenProps } from '../../types/navigation';

export function ShiftFormScreen({ route }: ScreenProps<'ShiftForm'>): ReactNode {
  const { id, day, driverUserId } = route.params ?? {};
  const title = t(id ? 'edit' : 'add');
  const memberOptions = useMemberOptions();
  const onlyMemberId = memberOptions.length === 1 ? memberOptions[0]?.value : undefined;
  const newValues = {
    ...DEFAULT_SHIFT_VALUES,
    day: dayField.safeParse(day).data ?? getToday(),
    driverUserId: driverUserId ?? onlyMemberId ?? '',
  };
  return (
    <RecordLoader title={title} route={shiftRoutes.get} id={id}>
      {(shift) => (
        <ShiftForm title={title} shift={shift} initialValues={shift ? toShiftFormValues(shift) : newValues} />
      )}
    </RecordLoader>
  );
}
