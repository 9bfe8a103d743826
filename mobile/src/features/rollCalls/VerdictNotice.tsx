import {
  ALCOHOL_FLAG_MG_L,
  assessRollCall,
  hasAlcohol,
  type RollCallCheck,
} from '@hakobicho/domain/safety/rollCall';
import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { t } from '../../i18n/messages/rollCalls';

/** Why the driver must not drive. Renders nothing for a passing roll-call. */
export function VerdictNotice({ check }: { check: RollCallCheck }): ReactNode {
  const { passed, flagged } = assessRollCall(check);
  if (passed) return null;
  if (flagged) return <Notice tone="danger" message={t('verdict.flagged', { limit: ALCOHOL_FLAG_MG_L })} />;
  return <Notice tone="caution" message={t(hasAlcohol(check) ? 'verdict.alcohol' : 'verdict.health')} />;
}
