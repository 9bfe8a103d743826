import type { ClassValue } from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import type { Control, FieldPath, FieldValues, RefCallBack } from 'react-hook-form';
import { translateProblem } from '../../i18n/errors';
import { Box } from '../Box';
import { Text } from '../Text';
import { FocusTarget } from './FocusTarget';

interface LayoutProps {
  label: string;
  hint?: string;
  isRequired?: boolean;
  className?: ClassValue;
}

/** The props that every form field takes. */
export interface FieldProps<Values extends FieldValues, Output> extends LayoutProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function FieldError({ problem }: { problem: string | undefined }): ReactNode {
  if (!problem) return null;
  return (
    <Text role="alert" className="text-sm text-danger">
      {translateProblem(problem)}
    </Text>
  );
}

interface Props extends LayoutProps {
  problem?: string;
  /** `field.ref` of a control that is not a text input. See `FocusTarget`. */
  fieldRef?: RefCallBack;
}

export function Field({
  label,
  hint,
  isRequired,
  className,
  problem,
  fieldRef,
  children,
}: PropsWithChildren<Props>): ReactNode {
  return (
    <FocusTarget fieldRef={fieldRef} className={['gap-1.5', className]}>
      <Text variant="label">
        {label}
        {isRequired && <Text className="text-sm text-danger"> *</Text>}
      </Text>
      {children}
      <FieldError problem={problem} />
      {hint !== undefined && <Text className="text-xs text-muted">{hint}</Text>}
    </FocusTarget>
  );
}

/** Lays out short fields side by side. Give each child `className="flex-1"`. */
export function FieldRow({ children }: PropsWithChildren): ReactNode {
  return <Box className="flex-row gap-3">{children}</Box>;
}
