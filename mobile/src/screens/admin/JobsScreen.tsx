import { type ReactNode, useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { JobFilterBar, NO_FILTERS } from '../../features/jobs/JobFilterBar';
import { BoardList, PostedJobList, SentApplicationList } from '../../features/jobs/JobLists';
import { t } from '../../i18n/messages/jobs';
import type { ScreenProps } from '../../types/navigation';

const TABS = ['board', 'posts', 'applications'] as const;

export function JobsScreen({ navigation, route }: ScreenProps<'Jobs'>): ReactNode {
  const [filters, setFilters] = useState(NO_FILTERS);
  const tab = TABS.find((name) => name === route.params?.tab) ?? 'board';
  const postAction = { label: t('add'), onPress: () => navigation.navigate('JobForm') };
  const browseAction = { label: t('browse'), onPress: () => navigation.setParams({ tab: 'board' }) };
  const listProps = {
    onOpenJob: (id: string) => navigation.navigate('JobDetail', { id }),
    header: (
      <>
        <SegmentedControl
          label={t('title')}
          options={TABS.map((value) => ({ value, label: t(`tab.${value}`) }))}
          value={tab}
          onChange={(selected) => navigation.setParams({ tab: selected })}
        />
        {tab === 'board' && <JobFilterBar filters={filters} onChange={setFilters} />}
      </>
    ),
  };
  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      headerRight={<IconButton icon="add" color="accent" {...postAction} />}
    >
      {tab === 'board' && <BoardList {...listProps} emptyAction={postAction} filters={filters} />}
      {tab === 'posts' && <PostedJobList {...listProps} emptyAction={postAction} />}
      {tab === 'applications' && <SentApplicationList {...listProps} emptyAction={browseAction} />}
    </Screen>
  );
}
