import type { Messages } from '../defineMessages';

export const monthEndErrorMessages = {
  work_locked: [
    'この稼働は請求書か支払明細に含まれているため、変更できません。',
    'This work is on an invoice or a statement, so it cannot change.',
  ],
  no_unbilled_work: ['未請求の稼働がありません。', 'There is no unbilled work.'],
  draft_too_large: [
    '1通の上限（500行・999,999,999円）を超えます。案件の単価と稼働の数量をご確認ください。',
    'A document would exceed 500 lines or ¥999,999,999. Check the rates and quantities.',
  ],
  statement_locked: [
    '送付済みの支払明細は変更できません。訂正して再発行してください。',
    'A sent statement cannot change. Correct and reissue it.',
  ],
  statement_paid: [
    '支払済みのため無効にできません。先に支払を取り消してください。',
    'Reverse its payment before voiding it.',
  ],
  statement_negative: [
    '控除が報酬を上回っています。控除を減らしてから送付してください。',
    'Deductions exceed the pay. Reduce them before sending.',
  ],
  statement_unconfirmed: [
    '帳簿に取り込めるのは確認済みの明細だけです。',
    'Only a confirmed statement can go into your books.',
  ],
  remitter_missing: ['先に振込元の口座を登録してください。', 'Enter the account that you pay from first.'],

  work_linked: [
    '稼働記録から作成した下書きでは変更できません',
    'This cannot change on a draft made from work records',
  ],
  assignment_in_use: [
    '請求や支払に使った案件では変更できません。新しい案件を追加してください',
    'This cannot change once work is billed or paid. Add a new assignment',
  ],
  rate_date_repeated: ['改定ごとに別の適用開始日を選んでください', 'Give each change its own start date'],
  deduction_is_bank_fee: [
    '振込手数料は、合意があっても報酬から差し引けません',
    'The law bars deducting the transfer fee, even by agreement',
  ],
  deduction_repeated: [
    '同じ種類の控除があります。メモで区別してください',
    'Add a note that tells this from the other one of its kind',
  ],
  bank_digit_count: ['{{value}}桁の数字で入力してください', 'Enter {{value}} digits'],
  bank_account_number: [
    '7桁以内の数字で入力してください（ゆうちょ銀行は振込用の口座番号）',
    'Enter up to 7 digits (for Japan Post Bank, the number for transfers)',
  ],
  bank_name_not_kana: [
    '通帳のとおりカナ・英数字で入力してください。漢字と、( ) - . 以外の記号は使えません',
    'Use kana, letters and digits as in the passbook. The only symbols allowed are ( ) - .',
  ],
  bank_name_too_long: [
    '濁点も1文字と数えて、先頭から{{value}}文字までを入力してください',
    'Enter the first {{value}} characters, counting each voicing mark as one',
  ],
  bank_closed: ['今日以降の銀行営業日を選んでください', 'Choose a banking day from today on'],
  bank_account_missing: ['振込先の口座が未登録です', 'No bank account has been entered'],
} satisfies Messages;
