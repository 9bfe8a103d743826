// prettier-ignore
const KANA_ROWS: Record<string, string> = {
  '': 'あいうえお', k: 'かきくけこ', g: 'がぎぐげご', s: 'さしすせそ', z: 'ざじずぜぞ', t: 'たちつてと', d: 'だぢづでど', n: 'なにぬねの',
  h: 'はひふへほ', b: 'ばびぶべぼ', p: 'ぱぴぷぺぽ', m: 'まみむめも', y: 'や_ゆ_よ', r: 'らりるれろ', w: 'わ___を',
};

// prettier-ignore
const ROMAJI: Record<string, string> = {
  ...Object.fromEntries(
    Object.entries(KANA_ROWS).flatMap(([consonant, row]) => [...row].map((kana, index) => [kana, consonant + 'aiueo'.charAt(index)])),
  ),
  し: 'shi', じ: 'ji', ち: 'chi', つ: 'tsu', ふ: 'fu', ん: 'n', ー: '',
};

const LETTER_NAMES =
  'えー びー しー でぃー いー えふ じー えいち あい じぇー けー える えむ えぬ おー ぴー きゅー あーる えす てぃー ゆー ぶい だぶりゅー えっくす わい ぜっと'.split(
    ' ',
  );

/** Hepburn without long vowels, as names are usually spelled: さとう is `sato`. Small kana are left as they are. */
export function toRomaji(hiragana: string): string {
  return hiragana.replace(/[ぁ-んー]/g, (kana) => ROMAJI[kana] ?? kana).replace(/o[ou]/g, 'o');
}

/** Spells lower-case letters in hiragana, as a transcript may: `abc` is えーびーしー. */
export function spellLetters(text: string): string {
  return text.replace(/[a-z]/g, (letter) => LETTER_NAMES[parseInt(letter, 36) - 10] ?? letter);
}
