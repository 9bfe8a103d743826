import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { usePendingLink } from '../../store/pendingLink';

export function PendingLinkOpener(): null {
  const linkTo = useLinkTo();
  const { path } = usePendingLink();

  useEffect(() => {
    if (path === null) return;
    usePendingLink.setState({ path: null });
    linkTo(path.startsWith('/') ? path : `/${path}`);
  }, [path, linkTo]);

  return null;
}
