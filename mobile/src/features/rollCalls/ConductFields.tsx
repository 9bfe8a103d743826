import {
  type RollCall,
  type rollCallInput,
  ROLL_CALL_METHODS,
} from '@hakobicho/domain/contract/safety/rollCalls';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '../../components/form/ChoiceField';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import type { SchemaForm } from '../../components/form/useSchemaForm';
import { t } from '../../i18n/messages/rollCalls';
import { useAccount } from '../../store/session';
import { useLocalRecords } from '../safety/useLocalRecords';
import { useMemberOptions } from '../team/useMembers';

/** Users keep the conductor of their own last roll-call, and conduct anyone else's themselves. */
export function useDefaultConduct(
  driverUserId: string,
): Pick<RollCall, 'method' | 'conductorUserId' | 'conductorName'> {
  const ownUserId = useAccount()?.id ?? null;
  const memberOptions = useMemberOptions();
  const last = useLocalRecords('roll_call').find((rollCall) => rollCall.driverUserId === driverUserId);
  const bySelf = { method: 'in_person', conductorUserId: ownUserId, conductorName: '' } as const;
  if (!last || driverUserId !== ownUserId) return bySelf;
  const { conductorUserId, conductorName } = last;
  if (conductorUserId === null) return { ...bySelf, conductorUserId, conductorName };
  return memberOptions.some(({ value }) => value === conductorUserId)
    ? { ...bySelf, conductorUserId }
    : bySelf;
}

type Props = Pick<SchemaForm<typeof rollCallInput>, 'control'> & { rollCall: RollCall | undefined };

export function ConductFields({ control, rollCall }: Props): ReactNode {
  const [method, methodDetail, conductorUserId] = useWatch({
    control,
    name: ['method', 'methodDetail', 'conductorUserId'],
  });
  const conductorOptions = [
    ...useMemberOptions(rollCall?.conductorUserId),
    { value: null, label: t('otherConductor') },
  ];
  return (
    <>
      <ChoiceField
        control={control}
        name="method"
        label={t('method')}
        hint={method === 'phone' ? t('phoneHint') : undefined}
        options={ROLL_CALL_METHODS.map((value) => ({ value, label: t(`method.${value}`) }))}
      />
      {(method === 'phone' || Boolean(methodDetail)) && (
        <TextField
          control={control}
          name="methodDetail"
          label={t('methodDetail')}
          placeholder={t('methodDetailExample')}
        />
      )}
      <SelectField
        control={control}
        name="conductorUserId"
        label={t('conductor')}
        options={conductorOptions}
      />
      {conductorUserId === null && (
        <TextField control={control} name="conductorName" label={t('conductorName')} isRequired />
      )}
    </>
  );
}
