import { json } from 'node:stream/consumers';
import { createOwner } from '@hakobicho/dev/actors';
import { TOOL_SCHEMAS } from '@hakobicho/domain/assistant/tools';
import { beforeEach, describe, expect, it } from 'vitest';
import { ASSISTANT_NOW, findBlock, sendRequest } from '../support/assistant';
import { createIssuedInvoice } from '../support/invoices';
import { startLoopbackServer } from '../support/loopbackServer';
import { startTestServer } from '../support/server';

let respond;
let lastRequest;
const modelUrl = await startLoopbackServer(async (request, response) => {
  lastRequest = await json(request);
  respond(response);
});
const server = await startTestServer({
  environment: { LANGUAGE_MODEL_URL: `${modelUrl}/v1`, LANGUAGE_MODEL_TIMEOUT_MS: '3000' },
});
const owner = await createOwner(server, { plan: 'personal' });
await createIssuedInvoice(owner);
beforeEach(() => server.setTime(ASSISTANT_NOW));

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

function replyWithMessage(message) {
  const completion = { choices: [{ finish_reason: 'stop', message: { role: 'assistant', ...message } }] };
  return (response) => response.setHeader('content-type', 'application/json').end(JSON.stringify(completion));
}

function replyWithToolCall(name, input) {
  return replyWithMessage({
    tool_calls: [{ id: 'call', type: 'function', function: { name, arguments: JSON.stringify(input) } }],
  });
}

describe('a configured language model', () => {
  it('is offered every tool', async () => {
    respond = replyWithToolCall('help', { reason: 'greeting' });
    await sendRequest(owner, 'やあ');
    expect(lastRequest.tools.map((tool) => tool.function.name)).toEqual(Object.keys(TOOL_SCHEMAS));
  });

  it('receives the argument schema of a tool', async () => {
    respond = replyWithToolCall('help', { reason: 'greeting' });
    await sendRequest(owner, 'やあ');
    expect(lastRequest.tools[0].function.parameters).toMatchObject({
      required: ['metric', 'from', 'to'],
      properties: { from: { format: 'date' } },
    });
  });

  it('chooses the tool, while the ledger gives the figure', async () => {
    respond = replyWithToolCall('total', { metric: 'sales', client: 'サクラ', ...JANUARY });
    expect(findBlock(await sendRequest(owner, '例のところの景気'), 'numbers').figures[0].value).toBe(14_240);
  });

  it('only proposes a write', async () => {
    respond = replyWithToolCall('add_expense', { amount: 15_000, category: 'fuel', date: '2027-01-07' });
    expect((await sendRequest(owner, 'いつもの1万5千円')).action).toMatchObject({
      status: 'proposed',
      payload: { amount: 15_000 },
    });
  });

  it('cannot propose an amount that the user did not state', async () => {
    respond = replyWithToolCall('add_expense', { amount: 5500, category: 'fuel', date: '2027-01-07' });
    expect((await sendRequest(owner, 'ガソリン代5000円')).action.payload.amount).toBe(5000);
  });

  it('cannot propose an invoice to an unknown client', async () => {
    respond = replyWithToolCall('draft_invoice', {
      client: '北斗商会',
      lines: [{ description: '配送料', qty: 1, unitPrice: 20_000 }],
    });
    expect((await sendRequest(owner, '北斗商会に2万円')).action.isComplete).toBe(false);
  });
});

describe('the built-in interpreter', () => {
  it.each([
    ['fails', (response) => response.writeHead(500).end()],
    ['does not answer in time', () => undefined],
    ['answers in prose', replyWithMessage({ content: '売上は100万円です' })],
    ['calls an unknown tool', replyWithToolCall('delete_everything', {})],
    ['omits an argument', replyWithToolCall('total', JANUARY)],
    [
      'reverses the period',
      replyWithToolCall('total', { metric: 'sales', from: JANUARY.to, to: JANUARY.from }),
    ],
  ])('answers when the model %s', async (_, behavior) => {
    respond = behavior;
    expect(findBlock(await sendRequest(owner, '今月の売上'), 'numbers').figures[0].value).toBe(14_240);
  });
});
