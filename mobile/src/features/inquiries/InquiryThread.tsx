import { type Inquiry, inquiryRoutes } from '@hakobicho/domain/contract/team/inquiries';
import { useNavigation } from '@react-navigation/native';
import { type ComponentRef, type ReactNode, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { mutateApi, useAction } from '../../api/mutations';
import { useConfirmedAction } from '../../api/useConfirmedAction';
import { Box, Row } from '../../components/Box';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { tCommon } from '../../i18n/messages/common';
import { t } from '../../i18n/messages/inquiries';
import { useAccount, useIsFormerMember, useMembership } from '../../store/session';
import { showToast } from '../../store/toast';
import { useMemberNames } from '../team/useMembers';
import { InquiryBadge } from './InquiryBadge';
import { MessageBubble } from './MessageBubble';
import { MessageComposer } from './MessageComposer';

function CloseInquiryButton({ id }: { id: string }): ReactNode {
  const closing = useAction(async () => {
    await mutateApi(inquiryRoutes.close, { params: { id } });
    showToast(t('closeDone'));
  });
  return (
    <Button
      label={t('close')}
      icon="checkmark-circle-outline"
      variant="tinted"
      isLoading={closing.isPending}
      onPress={closing.mutate}
      className="mt-2 self-center rounded-full px-5"
    />
  );
}

function DeleteInquiryButton({ id }: { id: string }): ReactNode {
  const navigation = useNavigation();
  const { onPress, isLoading } = useConfirmedAction(
    { title: tCommon('deleteTitle'), message: t('deleteMessage'), confirmLabel: tCommon('delete') },
    async () => {
      await mutateApi(inquiryRoutes.remove, { params: { id } });
      showToast(tCommon('deleted'));
      navigation.goBack();
    },
  );
  return <IconButton icon="trash-outline" label={tCommon('delete')} disabled={isLoading} onPress={onPress} />;
}

export function InquiryThread({ inquiry }: { inquiry: Inquiry }): ReactNode {
  const { id, subject, status, messages, driverUserId } = inquiry;
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const getMemberName = useMemberNames();
  const isAdmin = useMembership()?.role === 'admin';
  const isOwn = useAccount()?.id === driverUserId;
  const canWrite = !useIsFormerMember();
  return (
    <Screen
      title={t('detailTitle')}
      scrollRef={scrollRef}
      headerRight={isOwn && canWrite && <DeleteInquiryButton id={id} />}
      footer={canWrite && <MessageComposer inquiryId={id} />}
    >
      <Card>
        <Row className="items-start">
          <Text variant="heading" role="heading" className="flex-1">
            {subject}
          </Text>
          <InquiryBadge inquiry={inquiry} />
        </Row>
      </Card>
      <Box className="gap-3" onLayout={() => scrollRef.current?.scrollToEnd({ animated: false })}>
        {messages.map((message) => (
          <MessageBubble key={message.id} message={message} senderName={getMemberName(message.userId)} />
        ))}
      </Box>
      {status === 'open' && isAdmin && <CloseInquiryButton id={id} />}
      {status === 'closed' && canWrite && (
        <Text variant="caption" className="mt-2 text-center">
          {t('reopenHint')}
        </Text>
      )}
    </Screen>
  );
}
