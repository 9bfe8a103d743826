import { buildNotice, formatNoticeText } from '@hakobicho/domain/assistant/notices';
import { NOTICE_KINDS, type NoticeKind, type ToolCall } from '@hakobicho/domain/assistant/tools';
import type { ChatBlock } from '@hakobicho/domain/contract/assistant/blocks';
import type { BusinessInput } from '@hakobicho/domain/contract/businesses';
import type { InvoiceSummary } from '@hakobicho/domain/contract/invoices';
import { formatAddressee } from '@hakobicho/domain/invoicing/honorific';
import { getAmountDue, isOverdue } from '@hakobicho/domain/invoicing/status';
import { sumBy } from '@hakobicho/domain/money';
import { isFeatureInPlan } from '@hakobicho/domain/plans';
import { listUnpaidInvoices } from '../../../repositories/assistantExports';
import { getBusiness } from '../../../repositories/businesses';
import { clientRepository } from '../../../repositories/clients';
import { type Answer, askForName, buildChoices, buildText, type ToolContext } from '../answer';
import { findIdByName } from '../directory';
import { type Label, NOTICE_LABELS } from '../labels';

type NoticeCall = ToolCall<'draft_notice'>;

const DATE_QUESTIONS: Partial<Record<NoticeKind, Label>> = {
  closure: [
    '休業はいつですか？例：「8月13日から16日」',
    'When are you closed? For example “Aug 13 to Aug 16”.',
  ],
  price_change: [
    'いつから、どのように改定しますか？例：「4月1日から10%値上げ」',
    'From when, and by how much? For example “up 10% from April 1”.',
  ],
  bank_change: [
    '変更日はいつですか？口座は発行者情報のものを記載します。',
    'When does it change? The letter gives the account in your issuer details.',
  ],
  address_change: [
    '移転日はいつですか？住所は発行者情報のものを記載します。',
    'When do you move? The letter gives the address in your issuer details.',
  ],
};

function findOpenQuestion(kind: NoticeKind, call: NoticeCall, issuer: BusinessInput): Label | undefined {
  if ((kind === 'bank_change' && !issuer.bankInfo) || (kind === 'address_change' && !issuer.address))
    return [
      '先にメニューの発行者情報へ、新しい内容を登録してください。',
      'First enter the new details under Issuer details in the menu.',
    ];
  return call.from ? undefined : DATE_QUESTIONS[kind];
}

function askForDebtor({ directory, localize }: ToolContext, unpaid: InvoiceSummary[]): ChatBlock[] {
  if (unpaid.length === 0)
    return [
      buildText(
        localize(
          '未入金の請求書がないため、催促は必要ありません。',
          'No invoice is unpaid, so no reminder is needed.',
        ),
      ),
    ];
  const clientIds = [...new Set(unpaid.map(({ clientId }) => clientId))];
  const names = clientIds.flatMap(
    (clientId) => directory.client.find(({ id }) => id === clientId)?.name ?? [],
  );
  return [
    buildText(localize('どの取引先に送りますか？', 'Which client should get it?')),
    ...buildChoices(names),
  ];
}

async function draftLetter(
  context: ToolContext,
  call: NoticeCall,
  kind: NoticeKind,
  unpaid: InvoiceSummary[],
): Promise<Answer> {
  const { localize, today } = context;
  const clientId = findIdByName(context.directory.client, call.client);
  const client = clientId ? await clientRepository.get(context, clientId) : undefined;
  const issuer = await getBusiness(context);
  const overdue = unpaid.filter((invoice) => isOverdue(invoice, today));
  const addressee = client && formatAddressee(client.name, client.honorific);
  const notice = buildNotice(kind, {
    ...call,
    today,
    issuer,
    addressee,
    invoices: overdue.length > 0 ? overdue : unpaid,
  });
  const letter = { subject: `${notice.subject}｜${issuer.name}`, body: formatNoticeText(notice) };

  const question = findOpenQuestion(kind, call, issuer);
  if (question) return { blocks: [{ type: 'letter', ...letter }, buildText(localize(...question))] };

  const file: ChatBlock = { type: 'file', name: `${notice.subject}.pdf`, format: 'pdf' };
  if (client?.email && isFeatureInPlan(context.plan, 'assistant_writes')) {
    const unpaidBalance = kind === 'payment_reminder' ? sumBy(unpaid, getAmountDue) : null;
    const text = localize(
      '文面をご用意しました。「確定」を押すとメールで送ります。',
      'Here is the letter. Confirm to send it by mail.',
    );
    return {
      blocks: [buildText(text), file],
      fileSource: { notice },
      proposal: {
        kind: 'draft_notice',
        payload: { ...letter, clientId: client.id, to: client.email, unpaidBalance },
        isComplete: true,
      },
    };
  }
  const text = localize(
    '文面をご用意しました。コピーするか、PDFを共有してお使いください。',
    'Here is the letter. Copy it, or share the PDF.',
  );
  const mailHint = localize(
    'メールアドレスを登録した取引先を指定すると、ここから送ることもできます。',
    'To mail it from here, name a client that has an e-mail address.',
  );
  return {
    blocks: [
      buildText(text),
      { type: 'letter', ...letter },
      file,
      client?.email ? { type: 'upgrade' } : buildText(mailHint),
    ],
    fileSource: { notice },
  };
}

export async function answerDraftNotice(context: ToolContext, call: NoticeCall): Promise<Answer> {
  const { localize, gap, directory } = context;
  if (gap?.field === 'client') return { blocks: askForName(context, 'client') };
  if (!call.kind) {
    const choices = buildChoices(NOTICE_KINDS.map((kind) => localize(...NOTICE_LABELS[kind])));
    return {
      blocks: [buildText(localize('どのようなお知らせですか？', 'What kind of notice?')), ...choices],
    };
  }
  if (call.kind !== 'payment_reminder') return draftLetter(context, call, call.kind, []);
  const unpaid = await listUnpaidInvoices(context, findIdByName(directory.client, call.client));
  if (!call.client || unpaid.length === 0) return { blocks: askForDebtor(context, unpaid) };
  return draftLetter(context, call, call.kind, unpaid);
}
