import { NavigationContainerRefContext } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, use, useEffect } from 'react';
import { Keyboard, Modal, Platform, Pressable, ScrollView } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { Box } from '../../components/Box';
import { Button } from '../../components/Button';
import { t } from '../../i18n/messages/plans';
import { closeUpgradePrompt, useUpgradePrompt } from '../../store/upgradePrompt';
import { useTheme } from '../../theme/useTheme';
import { UpgradeCard } from './UpgradeCard';

/** A 403 can arrive while another modal is open or closing, when iOS cannot present a second one. */
function Overlay({ children }: PropsWithChildren): ReactNode {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t('upgradeTitle')}
      onRequestClose={closeUpgradePrompt}
    >
      {children}
    </Modal>
  );
}

/** Shows the upgrade card above any screen after a plan gate refuses. */
export function UpgradePrompt(): ReactNode {
  const { feature } = useUpgradePrompt();
  const { toStyle } = useTheme();
  const navigation = use(NavigationContainerRefContext);
  // A gated screen lower in the stack can refetch, and be refused again, while the user is choosing a plan.
  const isRedundant = feature !== null && navigation?.getCurrentRoute()?.name === 'Plan';

  useEffect(() => {
    if (isRedundant) closeUpgradePrompt();
    else if (feature) Keyboard.dismiss();
  }, [feature, isRedundant]);

  // Closes on unmount, so that the next user to sign in does not see it.
  useEffect(() => closeUpgradePrompt, []);

  if (!feature || isRedundant) return null;
  return (
    <Overlay>
      <ScrollView
        style={toStyle('flex-1 bg-scrim')}
        contentContainerStyle={toStyle('grow justify-center px-4 py-16')}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={closeUpgradePrompt}
          style={toStyle('absolute inset-0')}
        />
        <Box className="w-full max-w-100 self-center">
          <UpgradeCard feature={feature}>
            <Button
              label={t('notNow')}
              variant="text"
              onPress={closeUpgradePrompt}
              className="-my-1 self-stretch"
            />
          </UpgradeCard>
        </Box>
      </ScrollView>
    </Overlay>
  );
}
