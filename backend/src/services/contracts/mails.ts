import { CODE_RULES } from '@hakobicho/domain/contract/auth';
import { formatJapaneseDay, getJstDay, getJstTime, type Instant } from '@hakobicho/domain/dates';
import type { Mail } from '../../adapters/mail';
import type { ContractRow } from '../../models/contracts';
import { getCounterpartyName } from './documents';

type MailContent = Pick<Mail, 'subject' | 'text'>;

const IGNORE_NOTE = 'お心当たりがない場合は、このメールを破棄してください。';

const buildMail = (subject: string, paragraphs: string[]): MailContent => ({
  subject: `【はこび帳】${subject}`,
  text: paragraphs.join('\n\n'),
});

export function buildSigningRequestMail(contract: ContractRow, url: string, expiresAt: Instant): MailContent {
  return buildMail(`「${contract.title}」への署名のお願い`, [
    `${getCounterpartyName(contract)} 様`,
    `${contract.senderBusinessName}（${contract.sender?.email}）から「${contract.title}」が届きました。\n次のリンクから内容を確認し、署名または辞退をしてください。登録や費用は必要ありません。`,
    url,
    `リンクの有効期限: ${formatJapaneseDay(getJstDay(expiresAt))} ${getJstTime(expiresAt)}`,
    `このアドレスではこび帳をお使いの方は、アプリのメニューの「契約」からも署名できます。\n${IGNORE_NOTE}`,
  ]);
}

export function buildSigningCodeMail(contract: ContractRow, code: string): MailContent {
  return buildMail('契約書を開くための確認コード', [
    `確認コード: ${code}`,
    `「${contract.title}」の確認ページに入力してください。${CODE_RULES.validSeconds / 60}分間有効です。\nコードは契約の相手を含め、誰にも教えないでください。${IGNORE_NOTE}`,
  ]);
}

export function buildSignedCopyMail(contract: ContractRow): MailContent {
  return buildMail(`「${contract.title}」が締結されました`, [
    `${contract.senderBusinessName}と${getCounterpartyName(contract)}の「${contract.title}」に双方が署名しました。`,
    '署名と締結の記録が入ったPDFを添付します。電子取引のデータとして、ファイルのまま保存してください。\nテキストファイルは、内容が変わっていないことを次の値で確かめるためのものです。',
    `本文のSHA-256\n${contract.textHash}`,
  ]);
}

export function buildDeclinedMail(contract: ContractRow): MailContent {
  return buildMail(`「${contract.title}」は辞退されました`, [
    `${getCounterpartyName(contract)}が「${contract.title}」への署名を辞退しました。`,
    `理由\n${contract.declineReason}`,
    '条件を変えて送り直すには、アプリでこの契約を開き、「複製して作り直す」を選んでください。',
  ]);
}

export function buildWithdrawnMail(contract: ContractRow): MailContent {
  return buildMail(`「${contract.title}」は取り下げられました`, [
    `${getCounterpartyName(contract)} 様`,
    `${contract.senderBusinessName}が「${contract.title}」への署名の依頼を取り下げました。お手続きは必要ありません。`,
  ]);
}
