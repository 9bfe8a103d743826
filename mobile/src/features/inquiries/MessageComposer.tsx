import { inquiryRoutes, MAX_MESSAGE_LENGTH } from '@hakobicho/domain/contract/team/inquiries';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { mutateApi, useAction } from '../../api/mutations';
import { Box, Row } from '../../components/Box';
import { Button } from '../../components/Button';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { Input } from '../../components/Input';
import { t } from '../../i18n/messages/inquiries';

/** Each edit gets a new id, so resending an unchanged draft is idempotent and a changed one is not dropped. */
const createDraft = (body: string): { id: string; body: string } => ({ id: randomUUID(), body });

export function MessageComposer({ inquiryId }: { inquiryId: string }): ReactNode {
  const [draft, setDraft] = useState(() => createDraft(''));
  const isEmpty = draft.body.trim() === '';
  useDiscardGuard(!isEmpty);

  const sending = useAction(async () => {
    await mutateApi(inquiryRoutes.addMessage, { params: { id: inquiryId }, body: draft });
    // Keeps the text if the user went on typing during the request.
    setDraft((current) => (current.id === draft.id ? createDraft('') : current));
  });

  return (
    <Row className="items-end gap-2">
      <Box className="flex-1">
        <Input
          multiline
          aria-label={t('message')}
          placeholder={t('message')}
          maxLength={MAX_MESSAGE_LENGTH}
          value={draft.body}
          onChangeText={(body) => setDraft(createDraft(body))}
          style={{ minHeight: 46, maxHeight: 140 }}
        />
      </Box>
      <Button
        label={t('send')}
        disabled={isEmpty}
        isLoading={sending.isPending}
        onPress={sending.mutate}
        className="min-h-12 min-w-18 rounded-xl"
      />
    </Row>
  );
}
