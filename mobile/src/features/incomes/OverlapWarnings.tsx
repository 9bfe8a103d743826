import { incomeRoutes, type Overlap, type OverlapQuery } from '@hakobicho/domain/contract/incomes';
import { formatPeriod } from '@hakobicho/domain/dates';
import { formatYen } from '@hakobicho/domain/money';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useDebounce } from 'use-debounce';
import { useApiQuery } from '../../api/queries';
import { Notice } from '../../components/Notice';
import { t } from '../../i18n/messages/incomes';

const DEBOUNCE_MS = 300;
const MAX_SHOWN_OVERLAPS = 3;
const SCREEN_NAMES = { invoice: 'InvoiceDetail', income: 'IncomeForm' } as const;

export function describeOverlap(overlap: Overlap): string {
  return t(`overlap.${overlap.documentType}`, {
    period: formatPeriod(overlap),
    total: formatYen(overlap.total),
  });
}

/** Warns of income that is already booked for this payer and period. */
export function OverlapWarnings(candidate: OverlapQuery): ReactNode {
  const navigation = useNavigation();
  const [payer] = useDebounce(candidate.payer, DEBOUNCE_MS);
  const query = { ...candidate, payer };
  const enabled = incomeRoutes.overlaps.query.safeParse(query).success;
  const overlaps = useApiQuery(incomeRoutes.overlaps, { query }, { enabled }).data ?? [];
  return overlaps.slice(0, MAX_SHOWN_OVERLAPS).map((overlap) => (
    <Notice
      key={overlap.id}
      tone="caution"
      message={describeOverlap(overlap)}
      action={{
        label: t('openOverlap'),
        onPress: () =>
          navigation.dispatch(StackActions.push(SCREEN_NAMES[overlap.documentType], { id: overlap.id })),
      }}
    />
  ));
}
