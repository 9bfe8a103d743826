import type { ReactNode } from 'react';
import {
  type Control,
  type FieldArray,
  type FieldArrayPath,
  type FieldValues,
  get,
  useFieldArray,
  useFormState,
} from 'react-hook-form';
import { tCommon } from '../../i18n/messages/common';
import { Box, Row } from '../Box';
import { Button } from '../Button';
import { Collapsible } from '../Collapsible';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

interface Props<Values extends FieldValues, Output, Name extends FieldArrayPath<Values>> {
  control: Control<Values, unknown, Output>;
  name: Name;
  title: string;
  hint?: string;
  addLabel: string;
  maxCount: number;
  newItem: FieldArray<Values, Name>;
  children: (index: number) => ReactNode;
}

/** A collapsible card that holds one group of fields for each item of an array. */
export function RepeatedFields<Values extends FieldValues, Output, Name extends FieldArrayPath<Values>>(
  props: Props<Values, Output, Name>,
): ReactNode {
  const { control, name, title, hint, addLabel, maxCount, newItem, children } = props;
  const { fields, append, remove } = useFieldArray({ control, name });
  const { errors } = useFormState({ control });
  return (
    <Collapsible
      title={fields.length > 0 ? `${title} (${fields.length})` : title}
      hasError={Boolean(get(errors, name))}
    >
      {hint !== undefined && <Text variant="caption">{hint}</Text>}
      {fields.map(({ id }, index) => (
        <Box key={id} className="gap-3 border-t border-line">
          <Row className="-mb-3 -mr-2 justify-between">
            <Text variant="label" className="shrink text-accent">{`${title} ${index + 1}`}</Text>
            <IconButton
              icon="trash-outline"
              color="muted"
              label={`${title} ${index + 1} ${tCommon('delete')}`}
              onPress={() => remove(index)}
            />
          </Row>
          {children(index)}
        </Box>
      ))}
      {fields.length < maxCount && (
        <Button
          label={addLabel}
          icon="add"
          variant="tinted"
          onPress={() => append(newItem, { shouldFocus: false })}
        />
      )}
    </Collapsible>
  );
}
