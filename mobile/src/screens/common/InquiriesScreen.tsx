import { type Inquiry, INQUIRY_STATUSES, inquiryRoutes } from '@hakobicho/domain/contract/team/inquiries';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useApiList } from '../../api/queries';
import { Chips } from '../../components/Chips';
import { ListScreen } from '../../components/ListScreen';
import { InquiryCard } from '../../features/inquiries/InquiryCard';
import { useMemberNames } from '../../features/team/useMembers';
import { tCommon } from '../../i18n/messages/common';
import { t } from '../../i18n/messages/inquiries';
import { useIsFormerMember, useMembership } from '../../store/session';

/** A driver's tab of their own inquiries, and the operator's list of all of them. */
export function InquiriesScreen(): ReactNode {
  const navigation = useNavigation();
  const role = useMembership()?.role ?? 'driver';
  const canAdd = !useIsFormerMember() && role === 'driver';
  const getMemberName = useMemberNames();
  const [status, setStatus] = useState<Inquiry['status']>();
  const query = useApiList(inquiryRoutes.list, { query: { status } });
  return (
    <ListScreen
      title={t('title')}
      query={query}
      isFiltered={status !== undefined}
      add={canAdd ? { label: t('add'), onPress: () => navigation.navigate('InquiryForm') } : undefined}
      empty={{ icon: 'chatbubbles-outline', title: t('emptyTitle'), hint: t(`emptyHint.${role}`) }}
      renderItem={(inquiry) => (
        <InquiryCard
          inquiry={inquiry}
          driverName={role === 'admin' ? getMemberName(inquiry.driverUserId) : undefined}
        />
      )}
    >
      <Chips
        options={[
          { value: undefined, label: tCommon('all') },
          ...INQUIRY_STATUSES.map((value) => ({ value, label: t(value) })),
        ]}
        value={status}
        onChange={setStatus}
      />
    </ListScreen>
  );
}
