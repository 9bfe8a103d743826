import type { expenseInput } from '@hakobicho/domain/contract/expenses';
import type { ReceiptField, RecognizedReceipt } from '@hakobicho/domain/contract/receipts/receipts';
import type { PropsWithChildren, ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { Box, Row } from '../../components/Box';
import type { SchemaForm } from '../../components/form/useSchemaForm';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { t } from '../../i18n/messages/receipts';

const MARKS = {
  read: { icon: 'checkmark-circle', tone: 'success' },
  doubtful: { icon: 'warning', tone: 'caution' },
  unread: { icon: 'create', tone: 'caution' },
  notPrinted: { icon: 'remove-circle-outline', tone: 'muted' },
} as const;

interface Props extends Pick<SchemaForm<typeof expenseInput>, 'control'> {
  name: ReceiptField;
  receipt: RecognizedReceipt | undefined;
}

function getMark(receipt: RecognizedReceipt, name: ReceiptField): keyof typeof MARKS {
  if (receipt[name] === null) return name === 'tax' ? 'notPrinted' : 'unread';
  return receipt.doubtfulFields.includes(name) ? 'doubtful' : 'read';
}

/** Says below a field how well it was read, until the user edits it or it shows an error. */
export function MarkedField({ control, name, receipt, children }: PropsWithChildren<Props>): ReactNode {
  const { dirtyFields, errors } = useFormState({ control, name });
  const mark =
    receipt?.isRecognized && !dirtyFields[name] && !errors[name] ? getMark(receipt, name) : undefined;
  return (
    <Box className="gap-1">
      {children}
      {mark && (
        <Row className="gap-1">
          <Icon name={MARKS[mark].icon} size={14} color={MARKS[mark].tone} />
          <Text className={`shrink text-xs font-bold text-${MARKS[mark].tone}`}>{t(`mark.${mark}`)}</Text>
        </Row>
      )}
    </Box>
  );
}
