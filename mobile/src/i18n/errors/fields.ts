import type { Messages } from '../defineMessages';

/** `{{value}}` is the part of the problem key after the colon. */
export const fieldErrorMessages = {
  required: ['入力してください', 'This is required'],
  invalid: ['この値は使えません', 'This value is not valid'],
  too_long: ['{{value}}文字以内で入力してください', 'Use at most {{value}} characters'],
  too_many: ['{{value}}件までです', 'The limit is {{value}} items'],
  too_big: ['{{value}}以下で入力してください', 'Enter {{value}} or less'],
  too_small: ['{{value}}以上で入力してください', 'Enter {{value}} or more'],
  too_precise: ['小数点以下は{{value}}桁までです', 'Use at most {{value}} decimal places'],
  not_whole: ['整数で入力してください', 'Enter a whole number'],
  not_number: ['数字で入力してください', 'Enter a number'],
  not_email: ['メールアドレスの形式が正しくありません', 'Enter a valid e-mail address'],
  not_date: ['正しい日付を入力してください', 'Enter a valid date'],
  not_time: ['8:30 のように入力してください', 'Enter a time such as 8:30'],
  not_code: ['6桁の数字を入力してください', 'Enter the six digits'],
  wrong_code: ['コードが違うか、有効期限が切れています', 'The code is wrong or has expired'],
  unprintable: ['使えない制御文字が含まれています', 'This contains a control character'],
  not_registration_number: ['「T」と13桁の数字で入力してください', 'Enter T followed by 13 digits'],
  before_start: ['開始より前にはできません', 'This cannot be before the start'],
  before_issue: ['発行日以降の日付にしてください', 'This cannot be before the issue date'],
  total_negative: ['値引きが同じ税率の合計を超えています', 'Discounts exceed the total at their tax rate'],
  total_too_large: ['金額は999,999,999円までです', 'The limit is ¥999,999,999'],
  client_needed: ['取引先を選択してください', 'Choose a client'],
  line_needed: ['明細を1行以上入力してください', 'Add at least one line'],
  tax_too_large: ['消費税額が金額に対して大きすぎます', 'The tax is too large for this amount'],
  parts_exceed_amount: ['内訳の合計が金額を超えています', 'The parts add up to more than the amount'],
  asset_too_small: ['固定資産にできるのは10万円以上です', 'An asset costs ¥100,000 or more'],
  deductions_exceed_gross: ['差引額の合計が総額を超えています', 'Deductions exceed the gross amount'],
  plate_taken: [
    'このナンバーは登録済みです（アーカイブを含む）',
    'This plate is already registered, perhaps in the archive',
  ],
  unknown_record: [
    '選択した項目が見つかりません。選び直してください',
    'That choice no longer exists. Choose again',
  ],
} satisfies Messages;
