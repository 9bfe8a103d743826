import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { Card } from '../../../components/Card';
import type { FieldProps } from '../../../components/form/Field';
import { TextField } from '../../../components/form/TextField';
import { t } from '../../../i18n/messages/contracts';

/** The field scrolls by itself and fits above the keyboard, so the caret stays visible. */
const WINDOW_HEIGHT_SHARE = 0.34;

export function BodyField<Values extends FieldValues, Output>(
  props: Omit<FieldProps<Values, Output>, 'label'>,
): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <Card>
      <TextField
        {...props}
        label={t('body')}
        hint={t('bodyHint')}
        multiline
        scrollEnabled
        style={{ height: height * WINDOW_HEIGHT_SHARE }}
      />
    </Card>
  );
}
