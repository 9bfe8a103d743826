import { pendingActionRoutes } from '@hakobicho/domain/contract/assistant/actions';
import { chatRoutes } from '@hakobicho/domain/contract/assistant/chat';
import { speechRoutes } from '@hakobicho/domain/contract/assistant/speech';
import { sendChatMessage } from '../../services/assistant/chat';
import { clearChatHistory, getMessageFile, listChatMessages } from '../../services/assistant/history';
import { cancelAction, confirmAction, getAction } from '../../services/assistant/pendingActions';
import { transcribeRecording } from '../../services/assistant/speech';
import { defineEndpoint, type Endpoint } from '../endpoint';

export const assistantEndpoints: Endpoint[] = [
  defineEndpoint(chatRoutes.list, (context, { query }) => listChatMessages(context, query)),
  defineEndpoint(chatRoutes.send, (context, { body }) => sendChatMessage(context, body)),
  defineEndpoint(chatRoutes.clear, clearChatHistory),
  defineEndpoint(chatRoutes.file, (context, { params }) => getMessageFile(context, params.id)),
  defineEndpoint(pendingActionRoutes.get, (context, { params }) => getAction(context, params.id)),
  defineEndpoint(pendingActionRoutes.confirm, (context, { params }) => confirmAction(context, params.id)),
  defineEndpoint(pendingActionRoutes.cancel, (context, { params }) => cancelAction(context, params.id)),
  defineEndpoint(speechRoutes.status, ({ transcriber }) => ({ isAvailable: transcriber.isAvailable() })),
  defineEndpoint(speechRoutes.transcribe, (context, { file }) => transcribeRecording(context, file)),
];
