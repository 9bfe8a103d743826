import type { ReactNode } from 'react';
import { SegmentedControl } from '../../components/SegmentedControl';
import { CreatedContractList } from '../../features/contracts/CreatedContractList';
import { ReceivedContractList } from '../../features/contracts/ReceivedContractList';
import { t } from '../../i18n/messages/contracts';
import { useMembership } from '../../store/session';
import type { ScreenProps } from '../../types/navigation';

const TABS = ['created', 'received'] as const;

export function ContractsScreen({ navigation, route }: ScreenProps<'Contracts'>): ReactNode {
  const isAdmin = useMembership()?.role === 'admin';
  if (!isAdmin) return <ReceivedContractList />;
  const tab = TABS.find((name) => name === route.params?.tab) ?? 'created';
  const List = tab === 'created' ? CreatedContractList : ReceivedContractList;
  return (
    <List>
      <SegmentedControl
        label={t('title')}
        options={TABS.map((value) => ({ value, label: t(value) }))}
        value={tab}
        onChange={(selected) => navigation.setParams({ tab: selected })}
      />
    </List>
  );
}
