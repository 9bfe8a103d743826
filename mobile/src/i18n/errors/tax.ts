import type { Messages } from '../defineMessages';

export const taxErrorMessages = {
  tax_year_unsupported: [
    '作成できるのは2025年分から2027年分までです。',
    'Only the tax years 2025 to 2027 are supported.',
  ],
  tax_interview_incomplete: ['先に5つの質問に答えてください。', 'Answer the five questions first.'],
  tax_etax_unavailable: [
    'この年分のe-Taxの様式は、まだ公開されていません。',
    'The e-Tax format for this year has not been published.',
  ],
  tax_method_unconfirmed: [
    '消費税の申告書が下書きです。消費税の質問で計算方法を選んでください。',
    'The consumption tax return is a draft. Choose a method in the consumption tax question.',
  ],
  tax_journal_too_large: [
    '仕訳が多すぎるためPDFにできません。CSVをお使いください。',
    'The journal is too long for a PDF. Use the CSV.',
  ],
  tax_asset_from_expense: [
    '経費から登録された資産です。元の経費で固定資産のチェックを外してください。',
    'This asset comes from an expense. Clear the asset checkbox on that expense.',
  ],
  tax_method_not_open: [
    '2年前の売上が1,000万円を超える方や、ほかの理由で課税事業者の方は選べません',
    'This is not open if sales two years earlier passed ¥10 million or you are taxable for another reason',
  ],
  tax_base_sales_mismatch: [
    '「1,000万円を超えたか」の答えと合っていません',
    'This contradicts your answer about ¥10 million',
  ],
  tax_choice: ['どれかを選んでください。「わからない」でも進めます', 'Choose one. “Don’t know” is fine'],
  tax_one_spouse: ['配偶者は1人だけ入力できます', 'Enter only one spouse'],
  tax_family_worker_limit: [
    '事業専従者は{{value}}人まで入力できます',
    'Enter at most {{value}} family workers',
  ],
  tax_withheld_exceeds_pay: ['源泉徴収税額が支払金額を超えています', 'The tax withheld exceeds the pay'],
  tax_character: [
    'e-Taxで使えない文字があります。「𠮷」は「吉」のように置き換えてください',
    'e-Tax does not accept one of these characters. Use its common form, such as 吉 for 𠮷',
  ],
  tax_user_number: [
    '16桁の数字で入力してください（マイナンバーではありません）',
    'Enter 16 digits. This is not your My Number',
  ],
  tax_katakana: ['カタカナで入力してください', 'Use katakana'],
  tax_postal_code: ['7桁の数字で入力してください', 'Enter 7 digits'],
  tax_account_incomplete: [
    '金融機関・支店・口座番号をすべて入力してください',
    'Enter the bank, the branch and the account number',
  ],
  tax_confirmation: ['確認してチェックを入れてください', 'Check these points and tick the box'],
  tax_before_acquisition: [
    '購入日や使い始めた日より前にはできません',
    'This cannot be before the purchase or the start of use',
  ],
  tax_pool_limit: ['3年均等にできるのは20万円未満です', 'Equal thirds need a cost under ¥200,000'],
  tax_small_asset_limit: [
    '全額を経費にできるのは30万円未満（2026年4月以降の購入は40万円未満）です',
    'A full write-off needs a cost under ¥300,000, or under ¥400,000 from April 2026',
  ],
  tax_converted_method: [
    '自家用から転用した資産は定額法を選んでください',
    'Use straight line for an asset that was private',
  ],
  tax_month_taken: ['この月の合計は入力済みです', 'This month already has totals'],
} satisfies Messages;
