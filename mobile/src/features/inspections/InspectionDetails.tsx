import type { Inspection } from '@hakobicho/domain/contract/safety/inspections';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { Box, Row } from '../../components/Box';
import { Card } from '../../components/Card';
import { DetailRows } from '../../components/DetailRows';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { getItemText, t } from '../../i18n/messages/inspections';

export function InspectionDetails({
  inspection: { items, passed, repairNote },
}: {
  inspection: Inspection;
}): ReactNode {
  return (
    <>
      {!passed && repairNote === '' && <Notice tone="danger" message={t('repairFirst')} />}
      <Card>
        {items.map(({ key, ok, note }) => (
          <Row key={key}>
            <Box className="flex-1">
              <Text>{getItemText(key).label}</Text>
              {note !== '' && <Text variant="caption">{note}</Text>}
            </Box>
            <Badge tone={ok ? 'success' : 'danger'} label={t(ok ? 'ok' : 'ng')} />
          </Row>
        ))}
      </Card>
      {repairNote !== '' && (
        <Card>
          <DetailRows rows={[{ label: t('repairNote'), value: repairNote }]} />
        </Card>
      )}
    </>
  );
}
