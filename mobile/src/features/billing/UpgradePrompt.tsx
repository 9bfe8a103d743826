import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { t } from '../../i18n/messages/plans';
import { closeUpgradePrompt, useUpgradePrompt } from '../../store/upgradePrompt';
import { UpgradeCard } from './UpgradeCard';

/** Shows the upgrade card above any screen after a plan gate refuses. */
export function UpgradePrompt(): ReactNode {
  const { feature } = useUpgradePrompt();
  if (!feature) return null;
  return (
    <Sheet title={t('upgradeTitle')} onClose={closeUpgradePrompt}>
      <UpgradeCard feature={feature} />
      <Button label={t('notNow')} variant="text" onPress={closeUpgradePrompt} />
    </Sheet>
  );
}
