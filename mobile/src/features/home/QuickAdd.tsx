import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Box, Row } from '../../components/Box';
import { CARD_CLASSES } from '../../components/Card';
import { Icon, IconTile } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { t as tExpenses } from '../../i18n/messages/expenses';
import { t as tIncomes } from '../../i18n/messages/incomes';
import { t as tInvoices } from '../../i18n/messages/invoices';
import { t as tReceipts } from '../../i18n/messages/receipts';
import { useReceiptCapture } from '../receipts/useReceiptCapture';

export function QuickAdd(): ReactNode {
  const navigation = useNavigation();
  const openReceiptCapture = useReceiptCapture();
  const actions = [
    { screen: 'InvoiceForm', icon: 'document-text-outline', tone: 'accent', label: tInvoices('add') },
    { screen: 'IncomeForm', icon: 'cash-outline', tone: 'success', label: tIncomes('add') },
    { screen: 'ExpenseForm', icon: 'receipt-outline', tone: 'caution', label: tExpenses('add') },
  ] as const;
  return (
    <Box className="gap-2">
      <Touchable
        aria-label={tReceipts('capture')}
        onPress={openReceiptCapture}
        className={[CARD_CLASSES, 'flex-row items-center']}
      >
        <IconTile name="camera-outline" />
        <Box className="flex-1">
          <Text variant="strong">{tReceipts('capture')}</Text>
          <Text variant="caption">{tReceipts('captureHint')}</Text>
        </Box>
        <Icon name="chevron-forward" size={18} />
      </Touchable>
      <Row className="items-stretch gap-2">
        {actions.map(({ screen, icon, tone, label }) => (
          <Touchable
            key={screen}
            onPress={() => navigation.navigate(screen)}
            className={[CARD_CLASSES, 'flex-1 items-center justify-start gap-2 px-1']}
          >
            <IconTile name={icon} tone={tone} />
            <Text className="text-center text-sm font-bold">{label}</Text>
          </Touchable>
        ))}
      </Row>
    </Box>
  );
}
