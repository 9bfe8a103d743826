import { randomUUID } from 'node:crypto';
import { createOwner } from '@hakobicho/dev/actors';
import { chatRoutes, MAX_REQUEST_LENGTH } from '@hakobicho/domain/contract/assistant/chat';
import { expenseRoutes } from '@hakobicho/domain/contract/expenses';
import { addMilliseconds, HOUR_MS } from '@hakobicho/domain/dates';
import { beforeEach, expect, it } from 'vitest';
import { confirmReply, findBlock, sendRequest } from '../support/assistant';
import { startTestServer } from '../support/server';

const server = await startTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server, { plan: 'personal' });
});

const listMessages = async () => (await owner.call(chatRoutes.list)).items;

it('stores the reply with its card, above the request', async () => {
  const reply = await sendRequest(owner, '駐車場800円');
  expect(await listMessages()).toMatchObject([reply, { role: 'user', content: [{ text: '駐車場800円' }] }]);
});

it('answers a repeated request id once', async () => {
  const id = randomUUID();
  await Promise.all([sendRequest(owner, '駐車場800円', { id }), sendRequest(owner, '駐車場800円', { id })]);
  expect(await listMessages()).toHaveLength(2);
});

it('no longer applies a follow-up after an hour', async () => {
  await sendRequest(owner, '2020年の売上');
  server.setTime(addMilliseconds(new Date(), 2 * HOUR_MS));
  expect(findBlock(await sendRequest(owner, '経費は？'), 'text').conditions).not.toContain('2020');
});

it('clears the conversation', async () => {
  await confirmReply(owner, await sendRequest(owner, '駐車場800円'));
  await owner.call(chatRoutes.clear);
  expect(await listMessages()).toEqual([]);
});

it('keeps the saved records when the conversation is cleared', async () => {
  await confirmReply(owner, await sendRequest(owner, '駐車場800円'));
  await owner.call(chatRoutes.clear);
  expect((await owner.call(expenseRoutes.list)).items).toHaveLength(1);
});

it('refuses a request over the length limit', async () => {
  const body = { text: 'あ'.repeat(MAX_REQUEST_LENGTH + 1) };
  expect(await owner.callForError(chatRoutes.send, { body })).toMatchObject({ status: 422 });
});
