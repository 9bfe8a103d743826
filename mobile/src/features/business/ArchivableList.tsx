import type { clientRoutes } from '@hakobicho/domain/contract/clients';
import type { assignmentRoutes } from '@hakobicho/domain/contract/monthEnd/assignments';
import type { vehicleRoutes } from '@hakobicho/domain/contract/vehicles';
import { type ReactElement, type ReactNode, useState } from 'react';
import type { ApiRequest } from '../../api/client';
import { type ItemOf, useApiList } from '../../api/queries';
import { Chips } from '../../components/Chips';
import { ListScreen, type ListScreenProps } from '../../components/ListScreen';
import { SearchInput } from '../../components/SearchInput';
import { t } from '../../i18n/messages/business';

type ListRoute = typeof clientRoutes.list | typeof vehicleRoutes.list | typeof assignmentRoutes.list;

interface Props<R extends ListRoute> extends Pick<
  ListScreenProps<never>,
  'title' | 'empty' | 'add' | 'footer'
> {
  route: R;
  searchPlaceholder: string;
  renderItem: (item: ItemOf<R>) => ReactElement;
}

/** A searchable list screen with a filter for archived records. */
export function ArchivableList<R extends ListRoute>({
  route,
  searchPlaceholder,
  renderItem,
  ...screen
}: Props<R>): ReactNode {
  const [search, setSearch] = useState('');
  const [archived, setArchived] = useState(false);
  const query = useApiList<ListRoute>(route, { query: { search, archived } } satisfies ApiRequest<ListRoute>);
  const options = [
    { value: false, label: t('active') },
    { value: true, label: t('archived') },
  ];
  return (
    <ListScreen
      {...screen}
      query={query}
      isFiltered={search !== '' || archived}
      renderItem={(item) => renderItem(item as ItemOf<R>)}
    >
      <SearchInput placeholder={searchPlaceholder} onSearch={setSearch} />
      <Chips options={options} value={archived} onChange={setArchived} />
    </ListScreen>
  );
}
