import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Greeting } from '../../features/home/Greeting';
import { tCommon } from '../../i18n/messages/common';

export function DriverHomeScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen
      title={tCommon('tabHome')}
      isRefreshable
      headerLeft={
        <IconButton
          icon="person-circle-outline"
          label={tCommon('tabMenu')}
          onPress={() => navigation.navigate('AccountMenu')}
        />
      }
    >
      <Greeting />
    </Screen>
  );
}
