import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { Box, Row } from '../../components/Box';
import { Card } from '../../components/Card';
import { Spinner } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { t } from '../../i18n/messages/receipts';
import { useTheme } from '../../theme/useTheme';
import { ReceiptArt } from './ReceiptArt';

/** Explains how to photograph a receipt, or shows the photo that is being read. */
export function CaptureGuide({ uploadingUri }: { uploadingUri: string | undefined }): ReactNode {
  const { toStyle } = useTheme();
  return (
    <Card className="rounded-3xl pb-6">
      <Box className="h-68 items-center justify-center overflow-hidden rounded-2xl bg-quiet">
        {uploadingUri ? (
          <Image
            source={{ uri: uploadingUri }}
            accessibilityLabel={t('photo')}
            contentFit="contain"
            style={toStyle('h-full w-full')}
          />
        ) : (
          <ReceiptArt />
        )}
      </Box>
      <Row aria-live="polite" className="mt-1 justify-center gap-2">
        {uploadingUri !== undefined && <Spinner />}
        <Text variant="heading" className="shrink text-center">
          {t(uploadingUri ? 'reading' : 'guideTitle')}
        </Text>
      </Row>
      <Text variant="caption" className="text-center">
        {t(uploadingUri ? 'readingHint' : 'guideHint')}
      </Text>
    </Card>
  );
}
