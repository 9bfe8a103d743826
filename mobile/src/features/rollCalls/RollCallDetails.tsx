import type { RollCall } from '@hakobicho/domain/contract/safety/rollCalls';
import { formatReading, HEALTH_PROBLEMS } from '@hakobicho/domain/safety/rollCall';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { DetailRows } from '../../components/DetailRows';
import { t } from '../../i18n/messages/rollCalls';
import { VerdictNotice } from './VerdictNotice';

export function RollCallDetails({ rollCall }: { rollCall: RollCall }): ReactNode {
  const { inspectionStatus } = rollCall;
  const problems = (['alcoholSigns', ...HEALTH_PROBLEMS] as const)
    .filter((name) => rollCall[name])
    .map((name) => t(name));
  const health = [...problems, rollCall.health].filter(Boolean).join('\n');
  return (
    <>
      <VerdictNotice check={rollCall} />
      <Card>
        <DetailRows
          rows={[
            { label: t('reading'), value: `${formatReading(rollCall.alcoholMgL)} mg/L` },
            { label: t('detector'), value: t('used') },
            { label: t('health'), value: health || t('nothingUnusual') },
            { label: t('inspectionStatus'), value: inspectionStatus && t(`inspection.${inspectionStatus}`) },
            { label: t('vehicleRoadStatus'), value: rollCall.vehicleRoadStatus },
            { label: t('method'), value: t(`method.${rollCall.method}`) },
            { label: t('methodDetail'), value: rollCall.methodDetail },
            { label: t('conductor'), value: rollCall.conductorName },
            { label: t('instructions'), value: rollCall.instructions },
            { label: t('handoverNotice'), value: rollCall.handoverNotice },
            { label: t('otherNotes'), value: rollCall.otherNotes },
          ]}
        />
      </Card>
    </>
  );
}
