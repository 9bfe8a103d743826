import {
  type Booking,
  type Statement,
  statementRoutes,
} from '@hakobicho/domain/contract/monthEnd/statements';
import { getToday } from '@hakobicho/domain/dates';
import {
  calculateStatementTotals,
  CONFIRMATION_DAYS,
  getStatementStage,
  isConfirmedStage,
} from '@hakobicho/domain/monthEnd/statement';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { mutateApi, useAction } from '../../api/mutations';
import { useApiQuery } from '../../api/queries';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { t } from '../../i18n/messages/statements';
import { showToast } from '../../store/toast';
import { describeOverlap } from '../incomes/OverlapWarnings';
import { StatementContent } from './StatementContent';

interface Props {
  statement: Statement;
}

function BookingCard({
  statement,
  business,
}: Props & { business: Booking['businesses'][number] }): ReactNode {
  const booking = useAction(() =>
    mutateApi(statementRoutes.book, {
      params: { id: statement.id },
      body: { targetBusinessId: business.id },
    }),
  );
  const [overlap] = business.overlaps;
  return (
    <Card>
      {overlap && <Notice tone="caution" message={describeOverlap(overlap)} />}
      <Text variant="caption">{t('bookHint')}</Text>
      <Button
        label={t('book', { name: business.name })}
        icon="download-outline"
        variant="tinted"
        isLoading={booking.isPending}
        onPress={booking.mutate}
      />
    </Card>
  );
}

function BookingSection({ statement }: Props): ReactNode {
  const booking = useApiQuery(statementRoutes.booking, { params: { id: statement.id } }).data;
  if (!booking) return null;
  const name = booking.businesses.find(({ id }) => id === booking.bookedBusinessId)?.name;
  if (name && statement.voidedAt) return <Notice tone="caution" message={t('bookedButVoid', { name })} />;
  if (name) return <Notice tone="success" message={t('booked', { name })} />;

  const hasPay = calculateStatementTotals(statement).pay.total > 0;
  if (!hasPay || !isConfirmedStage(getStatementStage(statement, getToday()))) return null;
  return booking.businesses.map((business) => (
    <BookingCard key={business.id} statement={statement} business={business} />
  ));
}

function ReplyButtons({ statement }: Props): ReactNode {
  const navigation = useNavigation();
  const params = { id: statement.id };
  const confirmation = useAction(async () => {
    await mutateApi(statementRoutes.confirm, { params });
    showToast(t('confirmed'));
  });
  return (
    <>
      <Button label={t('confirm')} isLoading={confirmation.isPending} onPress={confirmation.mutate} />
      {statement.questionedAt === null && (
        <Button
          label={t('question')}
          variant="text"
          onPress={() => navigation.navigate('StatementQuestion', params)}
        />
      )}
    </>
  );
}

export function DriverStatementView({ statement }: Props): ReactNode {
  const canReply = statement.voidedAt === null && statement.confirmedAt === null;
  return (
    <Screen title={t('statement')} isRefreshable footer={canReply && <ReplyButtons statement={statement} />}>
      {getStatementStage(statement, getToday()) === 'awaiting' && (
        <Notice tone="info" message={t('deemedHint', { days: CONFIRMATION_DAYS })} />
      )}
      <BookingSection statement={statement} />
      <StatementContent statement={statement} />
    </Screen>
  );
}
