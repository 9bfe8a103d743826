import { IMPORT_KINDS } from '@hakobicho/domain/imports/fields';
import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { UpgradeCard } from '../../features/billing/UpgradeCard';
import { useFeatureGate } from '../../features/billing/useFeatureGate';
import { ImportWizard } from '../../features/imports/ImportWizard';
import { getImportTitle } from '../../features/imports/kinds';
import type { ScreenProps } from '../../types/navigation';
import { ImportsScreen } from './ImportsScreen';

export function ImportScreen({ route }: ScreenProps<'Import'>): ReactNode {
  const kind = IMPORT_KINDS.find((candidate) => candidate === route.params.kind);
  const feature = kind === 'drivers' ? 'drivers' : 'import';
  const { isAvailable } = useFeatureGate(feature);
  if (!kind) return <ImportsScreen />;
  if (isAvailable) return <ImportWizard key={kind} kind={kind} />;
  return (
    <Screen title={getImportTitle(kind)}>
      <UpgradeCard feature={feature} />
    </Screen>
  );
}
