import { type Invoice, invoiceRoutes } from '@hakobicho/domain/contract/invoices';
import { formatYen } from '@hakobicho/domain/money';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { mutateApi, useAction } from '../../api/mutations';
import { Badge } from '../../components/Badge';
import { Box, Row } from '../../components/Box';
import { Button } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { formatDay } from '../../i18n/format';
import { t } from '../../i18n/messages/invoices';
import { requestConfirmation } from '../../store/confirmation';

export function PaymentList({ invoice }: { invoice: Invoice }): ReactNode {
  const navigation = useNavigation();
  const reversal = useAction(({ paymentId, reason }: { paymentId: string; reason: string }) =>
    mutateApi(invoiceRoutes.reversePayment, { params: { id: invoice.id, paymentId }, query: { reason } }),
  );

  function confirmReversal(paymentId: string): void {
    requestConfirmation({
      title: t('reverseTitle'),
      confirmLabel: t('reverse'),
      isDestructive: true,
      hasReasonField: true,
      onConfirm: (reason) => reversal.mutate({ paymentId, reason }),
    });
  }

  if (invoice.payments.length === 0) return null;
  return (
    <Section title={t('payments')}>
      {invoice.payments.map(({ id, date, amount, fee, reversedAt }) => (
        <Card key={id} className="flex-row items-center">
          <Box className="flex-1">
            <Text variant="heading" className={reversedAt && 'text-muted line-through'}>
              {formatYen(amount)}
            </Text>
            <Text variant="caption">{formatDay(date)}</Text>
            {fee > 0 && <Text variant="caption">{t('feeAmount', { amount: formatYen(fee) })}</Text>}
          </Box>
          {reversedAt ? (
            <Badge tone="muted" label={t('reversed')} />
          ) : (
            <Row className="gap-1">
              {amount > 0 && (
                <Button
                  label={t('receipt')}
                  variant="tinted"
                  onPress={() => navigation.navigate('PaymentReceipt', { id: invoice.id, paymentId: id })}
                />
              )}
              <IconButton
                icon="arrow-undo-outline"
                color="danger"
                label={t('reverse')}
                disabled={reversal.isPending}
                onPress={() => confirmReversal(id)}
              />
            </Row>
          )}
        </Card>
      ))}
    </Section>
  );
}
