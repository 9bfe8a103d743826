import type { ReactNode } from 'react';
import type { Tone } from '../theme/colors';
import { Box } from './Box';
import { Card } from './Card';
import { Icon, type IconName, IconTile } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface MenuRow {
  icon: IconName;
  label: string;
  hint?: string;
  tone?: Tone;
  onPress: () => void;
}

export function MenuGroup({ title, rows }: { title?: string; rows: MenuRow[] }): ReactNode {
  if (rows.length === 0) return null;
  return (
    <Box className="gap-2">
      {title !== undefined && (
        <Text variant="label" role="heading" className="mt-2 px-1">
          {title}
        </Text>
      )}
      <Card className="gap-0 py-0">
        {rows.map(({ icon, label, hint, tone, onPress }, index) => (
          <Touchable
            key={index}
            onPress={onPress}
            className={['flex-row items-center gap-3 py-3', index > 0 && 'border-t border-line']}
          >
            <IconTile name={icon} size={36} tone={tone} />
            <Box className="flex-1">
              <Text variant="strong" className={tone === 'danger' && 'text-danger'}>
                {label}
              </Text>
              {Boolean(hint) && <Text variant="caption">{hint}</Text>}
            </Box>
            <Icon name="chevron-forward" size={18} />
          </Touchable>
        ))}
      </Card>
    </Box>
  );
}
