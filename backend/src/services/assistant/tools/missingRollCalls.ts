import { countDays } from '@hakobicho/domain/assistant/periods';
import type { ToolCall } from '@hakobicho/domain/assistant/tools';
import { type Day, formatSlashedDay } from '@hakobicho/domain/dates';
import { rollCalls } from '../../../models/dutyRecords';
import { listInPeriod } from '../../../repositories/dutyRecords';
import { listMissingRollCalls } from '../../safety/duties';
import { type Answer, buildTable, buildText, type ToolContext } from '../answer';
import type { Label } from '../labels';
import { resolveConditions } from './conditions';

const MAX_DAY_COUNT = 366;

const KIND_LABELS = {
  pre: ['業務前', 'Pre-duty'],
  post: ['業務後', 'Post-duty'],
  notYet: ['本日まだ', 'None yet today'],
} satisfies Record<string, Label>;

interface MissingRollCall {
  day: Day;
  driverUserId: string;
  kind: keyof typeof KIND_LABELS;
}

/** Active members with no roll-call today, who may simply not have started. */
async function listNotYetCalled(
  context: ToolContext,
  missing: MissingRollCall[],
): Promise<MissingRollCall[]> {
  const { today, directory } = context;
  const recorded = await listInPeriod(context, rollCalls, { from: today, to: today });
  const accountedFor = new Set([...recorded, ...missing].map(({ driverUserId }) => driverUserId));
  return directory.driver
    .filter(({ id, isActive }) => isActive && !accountedFor.has(id))
    .map(({ id }) => ({ day: today, driverUserId: id, kind: 'notYet' }));
}

export async function answerMissingRollCalls(
  context: ToolContext,
  call: ToolCall<'missing_roll_calls'>,
): Promise<Answer> {
  const { localize, today, directory } = context;
  if (countDays(call) > MAX_DAY_COUNT)
    return {
      blocks: [
        buildText(
          localize(
            '点呼漏れは、1年以内の期間でお尋ねください。',
            'Ask about missing roll-calls for up to a year at a time.',
          ),
        ),
      ],
    };

  const { query, description } = resolveConditions(context, call, ['driver']);
  const missing = await listMissingRollCalls(context, query, context.now());
  const notYetCalled =
    call.from === today && call.to === today ? await listNotYetCalled(context, missing) : [];
  const rows = [...missing, ...notYetCalled]
    .filter(({ driverUserId }) => !query.driverUserId || driverUserId === query.driverUserId)
    .map(({ day, driverUserId, kind }) => ({
      cells: [
        directory.driver.find(({ id }) => id === driverUserId)?.name ?? '',
        localize(...KIND_LABELS[kind]),
      ],
      note: formatSlashedDay(day),
    }));
  if (rows.length === 0)
    return {
      blocks: [buildText(localize('点呼漏れはありません。', 'No roll-call is missing.'), description)],
    };

  const summary = localize(
    `記録のない点呼が${rows.length}件あります。`,
    `Roll-calls without a record: ${rows.length}.`,
  );
  const caveat =
    notYetCalled.length > 0
      ? localize('「本日まだ」にはお休みの方も含まれます。', ' “None yet today” includes anyone who is off.')
      : '';
  const columns = [localize('ドライバー', 'Driver'), localize('点呼', 'Roll-call')];
  return { blocks: [buildText(summary + caveat, description), ...buildTable(context, columns, rows)] };
}
