import type { FileReply } from '@hakobicho/domain/contract/route';
import type { ReactNode } from 'react';
import { useAction } from '../api/mutations';
import { tCommon } from '../i18n/messages/common';
import { getDeviceServices } from '../services/device';
import { Row } from './Box';
import { Button } from './Button';

const ACTIONS = [
  { method: 'viewFile', labelKey: 'view', icon: 'eye-outline' },
  { method: 'shareFile', labelKey: 'share', icon: 'share-outline' },
  { method: 'printFile', labelKey: 'print', icon: 'print-outline' },
] as const;

interface Props {
  fetchFile: () => Promise<FileReply>;
  /** Pass false for a file that is not a PDF. */
  isPrintable?: boolean;
}

export function FileActions({ fetchFile, isPrintable = true }: Props): ReactNode {
  const openFile = useAction(async (method: (typeof ACTIONS)[number]['method']) =>
    getDeviceServices().files[method](await fetchFile()),
  );
  return (
    <Row className="gap-2">
      {ACTIONS.filter(({ method }) => isPrintable || method !== 'printFile').map(
        ({ method, labelKey, icon }) => (
          <Button
            key={method}
            label={tCommon(labelKey)}
            icon={icon}
            variant="tinted"
            isLoading={openFile.isPending && openFile.variables === method}
            onPress={() => openFile.mutate(method)}
            className="flex-1 px-1"
          />
        ),
      )}
    </Row>
  );
}
