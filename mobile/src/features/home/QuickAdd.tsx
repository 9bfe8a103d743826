import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Row } from '../../components/Box';
import { CARD_CLASSES } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { t as tExpenses } from '../../i18n/messages/expenses';
import { t as tIncomes } from '../../i18n/messages/incomes';
import { t as tInvoices } from '../../i18n/messages/invoices';

export function QuickAdd(): ReactNode {
  const navigation = useNavigation();
  const actions = [
    { screen: 'InvoiceForm', icon: 'document-text-outline', tone: 'accent', label: tInvoices('add') },
    { screen: 'IncomeForm', icon: 'cash-outline', tone: 'success', label: tIncomes('add') },
    { screen: 'ExpenseForm', icon: 'receipt-outline', tone: 'caution', label: tExpenses('add') },
  ] as const;
  return (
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
  );
}
