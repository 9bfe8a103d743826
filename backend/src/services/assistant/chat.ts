import { findGap } from '@hakobicho/domain/assistant/gaps';
import { isDraftCall, type ToolCall } from '@hakobicho/domain/assistant/tools';
import type { ChatMessage, ChatRequest } from '@hakobicho/domain/contract/assistant/chat';
import { addMilliseconds, getJstDay, HOUR_MS } from '@hakobicho/domain/dates';
import type { BusinessContext } from '../../core/context';
import { withBusinessLock } from '../../database/scope';
import {
  chatMessageRepository,
  findLatestToolCall,
  type LatestToolCall,
  pendingActionRepository,
  toPendingAction,
} from '../../repositories/chat';
import type { Answer, ToolContext } from './answer';
import { getKnownNames, loadDirectory } from './directory';
import { LOCALIZERS } from './format';
import { getReplyTo } from './history';
import { chooseToolCall } from './interpreters';
import { cancelAction } from './pendingActions';
import { runTool } from './tools';

const FOLLOW_UP_WINDOW_MS = HOUR_MS;

/** A follow-up can refer to a card while it is open, and to any other answer for `FOLLOW_UP_WINDOW_MS`. */
async function findFollowUpTarget(context: BusinessContext): Promise<LatestToolCall | undefined> {
  const latest = await findLatestToolCall(context, context.user.id);
  if (!latest) return undefined;
  if (latest.action) return latest.action.status === 'proposed' ? latest : undefined;
  return latest.createdAt > addMilliseconds(context.now(), -FOLLOW_UP_WINDOW_MS) ? latest : undefined;
}

function replacesOpenCard(call: ToolCall, previous: ToolCall | undefined): boolean {
  if (call.intent === 'help') return call.reason === 'declined';
  return isDraftCall(call) && call.isRevision === true && call.intent === previous?.intent;
}

async function saveExchange(
  context: BusinessContext,
  { id, text }: ChatRequest,
  call: ToolCall,
  answer: Answer,
): Promise<ChatMessage> {
  const userId = context.user.id;
  const request = await chatMessageRepository.insert(context, {
    id,
    userId,
    role: 'user',
    content: [{ type: 'text', text }],
  });
  const reply = await chatMessageRepository.insert(context, {
    userId,
    role: 'assistant',
    requestId: request.id,
    content: answer.blocks,
    toolCall: call.intent === 'help' ? null : call,
    fileSource: answer.fileSource,
  });
  if (!answer.proposal) return { ...reply, action: null };
  const action = await pendingActionRepository.insert(context, { ...answer.proposal, messageId: reply.id });
  return { ...reply, action: toPendingAction(action) };
}

/** Answers one request and stores both messages. Repeating `request.id` returns the first reply. */
export async function sendChatMessage(context: BusinessContext, request: ChatRequest): Promise<ChatMessage> {
  const [directory, target] = await Promise.all([loadDirectory(context), findFollowUpTarget(context)]);
  const today = getJstDay(context.now());
  const knownNames = getKnownNames(directory);
  const previous = target?.toolCall ?? undefined;
  const userName = directory.driver.find(({ id }) => id === context.user.id)?.name;
  const call = await chooseToolCall(context, request.text, { today, knownNames, userName, previous });
  const toolContext: ToolContext = {
    ...context,
    today,
    directory,
    gap: findGap(call, knownNames),
    ...LOCALIZERS[request.language],
  };
  const answer = await runTool(toolContext, call);

  return withBusinessLock(context, async (lockedContext) => {
    if (request.id && (await chatMessageRepository.find(lockedContext, request.id)))
      return getReplyTo(lockedContext, request.id);
    if (target?.action && replacesOpenCard(call, previous))
      await cancelAction(lockedContext, target.action.id);
    return saveExchange(lockedContext, request, call, answer);
  });
}
