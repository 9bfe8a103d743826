import { inquiryRoutes } from '@hakobicho/domain/contract/team/inquiries';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { QueryScreen } from '../../components/QueryView';
import { InquiryThread } from '../../features/inquiries/InquiryThread';
import { t } from '../../i18n/messages/inquiries';
import type { ScreenProps } from '../../types/navigation';

const POLL_INTERVAL_MS = 10_000;

export function InquiryDetailScreen({ route }: ScreenProps<'InquiryDetail'>): ReactNode {
  const { id } = route.params;
  const query = useApiQuery(inquiryRoutes.get, { params: { id } }, { refetchInterval: POLL_INTERVAL_MS });
  return (
    <QueryScreen title={t('detailTitle')} query={query}>
      {(inquiry) => <InquiryThread key={id} inquiry={inquiry} />}
    </QueryScreen>
  );
}
