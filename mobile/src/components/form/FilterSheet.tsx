import type { PropsWithChildren, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Button } from '../Button';
import { Sheet } from '../Sheet';

interface Props<Values extends FieldValues, Filter> {
  title: string;
  applyLabel: string;
  form: UseFormReturn<Values, unknown, Filter>;
  onApply: (filter: Filter) => void;
  onClose: () => void;
}

/** A sheet around the fields of `form`. Applying valid values calls `onApply`, then `onClose`. */
export function FilterSheet<Values extends FieldValues, Filter>({
  title,
  applyLabel,
  form,
  onApply,
  onClose,
  children,
}: PropsWithChildren<Props<Values, Filter>>): ReactNode {
  const applyFilter = form.handleSubmit((filter) => {
    onApply(filter);
    onClose();
  });
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <Button label={applyLabel} onPress={applyFilter} />
    </Sheet>
  );
}
