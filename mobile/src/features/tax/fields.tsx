import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { Box, Row } from '../../components/Box';
import type { FieldProps } from '../../components/form/Field';
import { TextField } from '../../components/form/TextField';
import { YenField } from '../../components/form/YenField';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { tCommon } from '../../i18n/messages/common';
import { t } from '../../i18n/messages/tax';

/** A number in yen, unless `unit` is given. A saved 0 is shown as an empty field. */
export function OptionalAmountField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof YenField<Values, Output>>,
): ReactNode {
  const value: unknown = useWatch({ control: props.control, name: props.name });
  return <YenField {...props} {...(value === 0 && { value: '' })} />;
}

/** Typed, because a calendar is slow for a day decades ago. */
export function BirthDateField<Values extends FieldValues, Output>(
  props: Omit<FieldProps<Values, Output>, 'label'>,
): ReactNode {
  return (
    <TextField {...props} label={t('birthDate')} hint={t('birthDateHint')} keyboard="integer" isRequired />
  );
}

/** One item of a repeated group of fields. */
export function RemovableGroup({
  title,
  onRemove,
  children,
}: PropsWithChildren<{ title: string; onRemove: () => void }>): ReactNode {
  return (
    <Box role="group" aria-label={title} className="gap-3 border-b border-line pb-4">
      <Row className="-mb-2 justify-between">
        <Text variant="strong" className="shrink text-accent">
          {title}
        </Text>
        <IconButton
          icon="trash-outline"
          color="muted"
          label={`${tCommon('delete')} ${title}`}
          onPress={onRemove}
        />
      </Row>
      {children}
    </Box>
  );
}
