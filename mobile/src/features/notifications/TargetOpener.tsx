import {
  notificationRoutes,
  type NotificationTarget,
} from '@hakobicho/domain/contract/notifications/notifications';
import {
  getPathFromState,
  LinkingContext,
  type LinkingOptions,
  NavigationContainerRefContext,
  type ParamListBase,
  StackActions,
  useLinkTo,
} from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { use, useEffect } from 'react';
import { callApi } from '../../api/client';
import { queryClient } from '../../api/queryClient';
import { getDeviceServices } from '../../services/device';
import { hasUnsavedForm } from '../../store/unsavedForms';
import { openTarget, showTargetMissing, usePendingTarget } from './openTarget';

type LinkingConfig = LinkingOptions<ParamListBase>['config'];

function isTabName(name: string, config: LinkingConfig): boolean {
  const tabs = config?.screens.Tabs;
  return typeof tabs === 'object' && 'screens' in tabs && Object.keys(tabs.screens ?? {}).includes(name);
}

/** Opens the target of a tapped system notification or list entry through the linking config. */
export function TargetOpener(): null {
  const navigation = use(NavigationContainerRefContext);
  const linkTo = useLinkTo();
  const config = use(LinkingContext).options?.config;
  const { target } = usePendingTarget();
  const { mutate: markTargetRead } = useMutation({
    mutationFn: (body: NotificationTarget) =>
      callApi(notificationRoutes.markTargetRead, { body }, { isBackground: true }),
    onSuccess: () => queryClient.invalidateQueries(),
  });

  useEffect(() => {
    return getDeviceServices().push.onOpen((tappedTarget) => {
      openTarget(tappedTarget);
      markTargetRead(tappedTarget);
    });
  }, [markTargetRead]);

  useEffect(() => {
    if (!target) return;
    usePendingTarget.setState({ target: null });
    const route = { name: target.targetRoute, params: target.targetId ? { id: target.targetId } : undefined };
    if (isTabName(route.name, config)) {
      linkTo(getPathFromState({ routes: [{ name: 'Tabs', state: { routes: [route] } }] }, config));
    } else if (!navigation?.getRootState()?.routeNames.includes(route.name)) {
      showTargetMissing();
    } else if (hasUnsavedForm()) {
      // A link would reuse an open form of the same name and replace what was typed.
      navigation.dispatch(StackActions.push(route.name, route.params));
    } else {
      linkTo(getPathFromState({ routes: [route] }, config));
    }
  }, [target, config, linkTo, navigation]);

  return null;
}
