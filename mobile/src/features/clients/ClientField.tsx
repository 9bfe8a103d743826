import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Box } from '../../components/Box';
import { Button } from '../../components/Button';
import { FieldError, type FieldProps } from '../../components/form/Field';
import { SelectField } from '../../components/form/SelectField';
import { t } from '../../i18n/messages/clients';
import { useClients } from './options';

type Props<Values extends FieldValues, Output> = Pick<FieldProps<Values, Output>, 'control' | 'name'> & {
  onSelect?: () => void;
};

/** Selects a client, or offers to add the first one. */
export function ClientField<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactNode {
  const navigation = useNavigation();
  const { fieldState } = useController(props);
  const options = (useClients().data ?? []).map(({ id, name }) => ({ value: id, label: name }));
  if (options.length > 0) return <SelectField {...props} label={t('client')} isRequired options={options} />;
  return (
    <Box className="gap-1.5">
      <Button
        label={t('add')}
        icon="add"
        variant="tinted"
        onPress={() => navigation.navigate('ClientForm')}
      />
      <FieldError problem={fieldState.error && 'client_needed'} />
    </Box>
  );
}
