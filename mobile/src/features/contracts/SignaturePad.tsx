import { SIGNATURE_BOX } from '@hakobicho/domain/documents/signature';
import { type ReactNode, useRef, useState } from 'react';
import { GestureDetector, type PanGestureEvent, usePanGesture } from 'react-native-gesture-handler';
import { Box } from '../../components/Box';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { t } from '../../i18n/messages/contracts';
import { SignatureImage } from './SignatureImage';

const clampCoordinate = (value: number, max: number): number => Math.round(Math.min(Math.max(value, 0), max));

/** Calls `onChange` with the whole path after each stroke, so the form does not render on every move. */
export function SignaturePad({ onChange }: { onChange: (path: string) => void }): ReactNode {
  const [path, setPath] = useState('');
  const [scale, setScale] = useState(1);
  // Several touch events can arrive between two renders.
  const latestPath = useRef('');

  function updatePath(nextPath: string): void {
    latestPath.current = nextPath;
    setPath(nextPath);
  }

  function appendCommand(command: 'M' | 'L', { x, y }: PanGestureEvent): void {
    const point = `${clampCoordinate(x * scale, SIGNATURE_BOX.width)} ${clampCoordinate(y * scale, SIGNATURE_BOX.height)}`;
    updatePath(latestPath.current + command + point);
  }

  function clearPath(): void {
    updatePath('');
    onChange('');
  }

  const gesture = usePanGesture({
    testID: 'signature-pad',
    runOnJS: true,
    // Activates on the first move, before an enclosing scroll view reaches its own threshold.
    minDistance: 0,
    maxPointers: 1,
    onBegin(event) {
      // A zero-length line draws a dot.
      appendCommand('M', event);
      appendCommand('L', event);
    },
    onUpdate: (event) => appendCommand('L', event),
    onFinalize: () => onChange(latestPath.current),
  });

  return (
    <Box>
      <GestureDetector gesture={gesture}>
        <SignatureImage
          path={path}
          label={t('signaturePad')}
          className="border border-dashed border-accent"
          onLayout={({ nativeEvent }) => setScale(SIGNATURE_BOX.width / nativeEvent.layout.width)}
        >
          <Box className="absolute inset-0 items-center justify-center" style={{ pointerEvents: 'none' }}>
            {path === '' && <Text variant="caption">{t('signaturePlaceholder')}</Text>}
          </Box>
        </SignatureImage>
      </GestureDetector>
      <Button
        label={t('clearSignature')}
        icon="refresh-outline"
        variant="text"
        onPress={clearPath}
        className="self-end"
      />
    </Box>
  );
}
