import type { PropsWithChildren, ReactNode } from 'react';
import { IconButton } from './IconButton';
import { PagedList, type PagedListProps } from './PagedList';
import { Screen } from './Screen';

export interface ListScreenProps<Item> extends Omit<PagedListProps<Item>, 'header'> {
  title: string;
  /** Shown as the header's plus button and as the empty state's action. */
  add?: { label: string; onPress: () => void };
  footer?: ReactNode;
}

/** A screen that is one `PagedList`. `children` are shown above the rows. */
export function ListScreen<Item extends { id: string }>({
  title,
  add,
  footer,
  empty,
  children,
  ...list
}: PropsWithChildren<ListScreenProps<Item>>): ReactNode {
  return (
    <Screen
      title={title}
      isScrollable={false}
      footer={footer}
      headerRight={add && <IconButton icon="add" color="accent" {...add} />}
    >
      <PagedList {...list} header={children} empty={{ action: add, ...empty }} />
    </Screen>
  );
}
