import type { Messages } from '../defineMessages';

export const importErrorMessages = {
  import_unreadable: [
    'このファイルは開けません。Excel（.xlsx・.xls）かCSVで、パスワードを付けずに保存してください。',
    'That file cannot be opened. Save it as Excel (.xlsx, .xls) or CSV, without a password.',
  ],
  import_empty: ['このファイルにはデータがありません。', 'That file holds no data.'],
  import_unclosed_quote: [
    '閉じられていない引用符（"）があります。Excelで開いて確認し、保存し直してください。',
    'A quotation mark (") is never closed. Check the file in Excel and save it again.',
  ],
  import_too_large: [
    'ファイルが大きすぎます。5MB・10,000行・100列までに分けてください。',
    'That file is too large. Split it into parts of up to 5 MB, 10,000 rows and 100 columns.',
  ],
  import_column_needed: ['この項目の列を選んでください', 'Choose a column for this field'],
  import_repeated: ['{{value}}行目と重複しています', 'This repeats row {{value}}'],
  import_exists: ['すでに登録されています', 'This is already registered'],
  import_year_missing: [
    '年がありません。2026/1/5 のように入力してください',
    'The year is missing. Write it as 2026/1/5',
  ],
  import_date_ambiguous: [
    '年・月・日の順序を判別できません。2026/1/5 のように入力してください',
    'The order of year, month and day is unclear. Write it as 2026/1/5',
  ],
  import_number_ambiguous: [
    'ピリオドが桁区切りか小数点か判別できません。数字だけで入力してください',
    'The point may be a thousands separator or a decimal point. Use digits only',
  ],
  import_unknown_category: [
    '科目を判別できません。「燃料費」「消耗品費」などに直してください',
    'This category is not known. Use one such as Fuel or Supplies',
  ],
} satisfies Messages;
