import { convertToKatakana, normalizeText } from '../normalize';

/** The characters that a 全銀 file accepts in a party's name. */
export const ZENGIN_NAME_PATTERN = /^[0-9A-Z ｱ-ﾟ().-]+$/;

const ABBREVIATIONS = Object.entries({
  カ: /株式会社|\(株\)|カブシキ[ガカ]イシ[ャヤ]/,
  ユ: /有限会社|\(有\)|ユウゲン[ガカ]イシ[ャヤ]/,
  ド: /合同会社|\(同\)|ゴウドウ[ガカ]イシ[ャヤ]/,
  メ: /合名会社/,
  シ: /合資会社/,
});

const HALF_WIDTH_KANA = 'ｱｲｳｴｵｶｷｸｹｺｻｼｽｾｿﾀﾁﾂﾃﾄﾅﾆﾇﾈﾉﾊﾋﾌﾍﾎﾏﾐﾑﾒﾓﾔﾕﾖﾗﾘﾙﾚﾛﾜﾝﾞﾟ';
// The format has none of the characters in `UNSUPPORTED`; banks write the one at the same index.
const UNSUPPORTED = 'ァィゥェォヵヶッャュョヮヲヰヱ・';
const SUBSTITUTES = 'ｱｲｳｴｵｶｹﾂﾔﾕﾖﾜｵｲｴ ';
const REPLACEMENTS = new Map([
  ...Array.from(HALF_WIDTH_KANA, (kana) => [kana.normalize('NFKD'), kana] as const),
  ...Array.from(UNSUPPORTED, (kana, index) => [kana, SUBSTITUTES.charAt(index)] as const),
]);

/** 株式会社ヤマダ becomes カ)ヤマダ, and ヤマダ株式会社 becomes ヤマダ(カ. */
function abbreviateLegalForm(name: string): string {
  for (const [abbreviation, pattern] of ABBREVIATIONS) {
    const match = pattern.exec(name);
    if (!match) continue;
    const before = name.slice(0, match.index).trim();
    const after = name.slice(match.index + match[0].length).trim();
    return `${before && `${before}(`}${abbreviation}${after && `)${after}`}`;
  }
  return name;
}

/** Converts `name` to half-width upper case. Characters with no equivalent, such as kanji, stay unchanged. */
export function toZenginName(name: string): string {
  // NFKC would turn a standalone voicing mark into a space and a combining mark.
  const katakana = convertToKatakana(
    normalizeText(name.replaceAll('゛', '\u3099').replaceAll('゜', '\u309a')),
  );
  const characters = Array.from(abbreviateLegalForm(katakana).toUpperCase().normalize('NFD'));
  return characters
    .map((character) => REPLACEMENTS.get(character) ?? character)
    .join('')
    .replace(/\s+/g, ' ')
    .trim();
}
