import { CODE_RULES, type Language } from '@hakobicho/domain/contract/auth';
import type { Mail } from '../../adapters/mail';

type LocalizedMail = Record<Language, Omit<Mail, 'to'>>;

const MINUTES = CODE_RULES.validSeconds / 60;

export const buildCodeMail = (code: string): LocalizedMail => ({
  ja: {
    subject: '【はこび帳】確認コードのお知らせ',
    text: `確認コード: ${code}\n\nはこび帳の画面に入力してください。${MINUTES}分間有効です。\nコードは誰にも教えないでください。お心当たりがない場合は、このメールを破棄してください。`,
  },
  en: {
    subject: 'Your Hakobicho code',
    text: `Your code: ${code}\n\nEnter it in Hakobicho within ${MINUTES} minutes.\nNever share it. If you did not ask for it, ignore this mail.`,
  },
});

export const unknownAddressMail: LocalizedMail = {
  ja: {
    subject: '【はこび帳】このメールアドレスは未登録です',
    text: 'ログインのご依頼を受け付けましたが、このメールアドレスのアカウントはありません。\nはこび帳の最初の画面で「新規登録」を選んでください。お心当たりがない場合は、このメールを破棄してください。',
  },
  en: {
    subject: 'This address has no Hakobicho account',
    text: 'Someone asked to sign in with this address, but it has no account.\nChoose "Register" on the first screen of Hakobicho. If it was not you, ignore this mail.',
  },
};
