import { NAME_FIELDS } from '@hakobicho/domain/assistant/gaps';
import { METRIC_DIMENSIONS } from '@hakobicho/domain/assistant/metrics';
import { isFigureCall, type QueryCall } from '@hakobicho/domain/assistant/tools';
import type { ChatBlock } from '@hakobicho/domain/contract/assistant/blocks';
import { askForName, buildChoices, buildText, type ToolContext } from '../answer';
import { DIMENSION_LABELS } from '../labels';

function buildIgnoreChoices({ localize }: ToolContext, condition: string): ChatBlock[] {
  return buildChoices([
    {
      label: localize(`「${condition}」を外して調べる`, `Answer without “${condition}”`),
      text: localize('その条件を外して', 'Ignore that condition'),
    },
  ]);
}

/** The question to ask instead of running `call`, when it has a name or a condition that cannot be applied. */
export function askAboutQueryGap(context: ToolContext, call: QueryCall): ChatBlock[] | undefined {
  const { gap, localize } = context;
  const condition = gap?.field === 'groups' ? gap.unresolvedName : call.unsupportedCondition;
  if (condition) {
    const question = localize(
      `「${condition}」という条件では調べられません。指定できるのは、「12月1日から15日」のような期間と、取引先・ドライバー・車両・科目を1つずつです。`,
      `I cannot apply “${condition}”. You can give one period, such as “Dec 1 to Dec 15”, and one client, driver, vehicle or category.`,
    );
    return [buildText(question), ...buildIgnoreChoices(context, condition)];
  }

  const field = NAME_FIELDS.find((name) => name === gap?.field);
  if (!field || !gap?.unresolvedName) return undefined;
  // A breakdown also lists payers that are not registered as clients.
  const canSplit = isFigureCall(call) && METRIC_DIMENSIONS[call.metric].includes(field);
  const label = localize(...DIMENSION_LABELS[field]).toLowerCase();
  return [
    ...askForName(context, field),
    ...buildChoices(canSplit ? [localize(`${label}別に見る`, `Break it down by ${label}`)] : []),
    ...buildIgnoreChoices(context, gap.unresolvedName),
  ];
}
