import { type ReactNode, useState } from 'react';
import { Box, Row } from './Box';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SelectableRow {
  id: string;
  title: string;
  caption: string;
  value: string;
  warnings: string[];
  isSelectedByDefault: boolean;
  /** A disabled row is never selected. */
  isDisabled?: boolean;
  /** Without it, pressing the row toggles its checkbox. */
  onOpen?: () => void;
}

export interface Selection {
  isSelected: (row: SelectableRow) => boolean;
  toggleRow: (row: SelectableRow) => void;
}

/** Stores only the user's changes, so rows that load later start from their default. */
export function useSelection(): Selection {
  const [overrides, setOverrides] = useState<Record<string, boolean>>({});
  const isSelected = (row: SelectableRow): boolean =>
    !row.isDisabled && (overrides[row.id] ?? row.isSelectedByDefault);
  return { isSelected, toggleRow: (row) => setOverrides({ ...overrides, [row.id]: !isSelected(row) }) };
}

function RowContent({ title, caption, value, warnings }: SelectableRow): ReactNode {
  return (
    <Box className="flex-1">
      <Row className="flex-wrap justify-between gap-x-2 gap-y-0">
        <Text variant="strong" className="shrink">
          {title}
        </Text>
        <Text variant="strong" className="grow text-right">
          {value}
        </Text>
      </Row>
      <Text variant="caption">{caption}</Text>
      {warnings.map((warning) => (
        <Text key={warning} className="text-sm text-caution">
          {warning}
        </Text>
      ))}
    </Box>
  );
}

export function SelectableList({
  rows,
  selection,
}: {
  rows: SelectableRow[];
  selection: Selection;
}): ReactNode {
  return (
    <Card className="gap-0 py-0 pl-1 pr-3">
      {rows.map((row, index) => {
        const isSelected = selection.isSelected(row);
        const toggleRow = (): void => selection.toggleRow(row);
        return (
          <Row key={row.id} className={['items-stretch gap-0', index > 0 && 'border-t border-line']}>
            <Touchable
              role="checkbox"
              aria-label={row.title}
              aria-checked={isSelected}
              disabled={row.isDisabled}
              onPress={toggleRow}
              className="items-center"
            >
              <Icon
                name={isSelected ? 'checkbox' : 'square-outline'}
                size={26}
                color={isSelected ? 'accent' : 'muted'}
              />
            </Touchable>
            <Touchable onPress={row.onOpen ?? toggleRow} className="flex-1 flex-row items-center gap-1 py-3">
              <RowContent {...row} />
              {row.onOpen && <Icon name="chevron-forward" size={18} />}
            </Touchable>
          </Row>
        );
      })}
    </Card>
  );
}
