import { type Statement, statementRoutes } from '@hakobicho/domain/contract/monthEnd/statements';
import { formatPeriod, getToday } from '@hakobicho/domain/dates';
import { formatYen, UNTAXED } from '@hakobicho/domain/money';
import { DEDUCTION_RULES, formatDeduction } from '@hakobicho/domain/monthEnd/deductions';
import {
  calculateStatementTotals,
  getStatementPeriod,
  getStatementStage,
} from '@hakobicho/domain/monthEnd/statement';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { callApi } from '../../api/client';
import { Box, Row } from '../../components/Box';
import { Button } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { DetailRows } from '../../components/DetailRows';
import { FileActions } from '../../components/FileActions';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { formatDay, formatInstant } from '../../i18n/format';
import { t as tInvoices } from '../../i18n/messages/invoices';
import { t } from '../../i18n/messages/statements';
import { LinesCard } from '../invoices/LinesCard';
import { StatementBadges } from './StatementBadges';

interface Props {
  statement: Statement;
}

function OverviewCard({ statement }: Props): ReactNode {
  const { confirmedAt, paidDate } = statement;
  return (
    <Card>
      <Row className="flex-wrap justify-between">
        <Box className="shrink">
          <Text variant="strong">{statement.driverName}</Text>
          <Text variant="display">{formatYen(statement.total)}</Text>
        </Box>
        <StatementBadges statement={statement} />
      </Row>
      <DetailRows
        rows={[
          { label: t('number'), value: statement.number },
          { label: t('replacedNumber'), value: statement.replacedNumber },
          { label: t('period'), value: formatPeriod(getStatementPeriod(statement)) },
          { label: tInvoices('issueDate'), value: formatDay(statement.issueDate) },
          { label: t('dueDate'), value: formatDay(statement.dueDate) },
          { label: t('confirmedAt'), value: confirmedAt && formatInstant(confirmedAt) },
          { label: t('paidDate'), value: paidDate && formatDay(paidDate) },
        ]}
      />
    </Card>
  );
}

function DeductionsSection({ statement }: Props): ReactNode {
  const { deductions, deducted, transfer } = calculateStatementTotals(statement);
  if (deductions.length === 0) return null;
  return (
    <Section title={t('deductions')}>
      <Card>
        {deductions.map((deduction, index) => {
          const { taxRate } = DEDUCTION_RULES[deduction.kind];
          return (
            <Row key={index} className="items-start border-b border-line pb-3">
              <Box className="flex-1">
                <Text variant="strong">{formatDeduction(deduction, t(`kind.${deduction.kind}`))}</Text>
                <Text variant="caption">
                  {taxRate === UNTAXED ? t('untaxed') : t('taxedAt', { taxRate })}
                </Text>
              </Box>
              <Text variant="strong">{formatYen(-deduction.amount)}</Text>
            </Row>
          );
        })}
        <DetailRows
          rows={[
            { label: t('deductionTax'), value: formatYen(deducted.subtotal - deducted.total) },
            { label: t('deductionTotal'), value: formatYen(-deducted.total) },
            { label: t('transfer'), value: formatYen(transfer), isTotal: true },
          ]}
        />
      </Card>
    </Section>
  );
}

/** What both the operator and the driver see of a statement. */
export function StatementContent({ statement }: Props): ReactNode {
  const navigation = useNavigation();
  const { id, inquiryId, driverUserId } = statement;
  return (
    <>
      {inquiryId !== null && getStatementStage(statement, getToday()) === 'questioned' && (
        <Notice
          tone="caution"
          message={t('questionedNotice')}
          action={{
            label: t('openInquiry'),
            onPress: () => navigation.navigate('InquiryDetail', { id: inquiryId }),
          }}
        />
      )}
      <OverviewCard statement={statement} />
      <Section title={t('payLines')}>
        <LinesCard {...statement} taxIncluded={false} />
      </Section>
      <DeductionsSection statement={statement} />
      <Section title={t('pdf')}>
        <FileActions fetchFile={() => callApi(statementRoutes.pdf, { params: { id } })} />
      </Section>
      <Button
        label={t('showWork')}
        icon="cube-outline"
        variant="secondary"
        onPress={() => navigation.navigate('WorkRecords', { driverUserId, ...getStatementPeriod(statement) })}
      />
    </>
  );
}
