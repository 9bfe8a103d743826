/** A caption followed by its paragraphs. Articles never cite each other's numbers, so any can be removed. */
type Article = [caption: string, ...paragraphs: string[]];

export const CONFIDENTIALITY: Article = [
  '秘密保持・個人情報',
  '甲及び乙は、本契約を通じて知った相手方の営業上の情報を、法令に基づく場合を除き、相手方の承諾なく第三者に開示せず、本契約の履行以外に使用しない。',
  '乙は、届け先の氏名、住所、電話番号その他の個人情報を配送に必要な範囲でのみ取り扱い、漏えい又は紛失があったときは直ちに甲に報告する。',
  '本条の義務は、本契約の終了後も存続する。',
];

export const TERMINATION_FOR_CAUSE: Article = [
  '契約の解除',
  '甲又は乙は、相手方が本契約に違反し、14日以上の期間を定めて催告しても是正しないときは、本契約を解除できる。',
  '相手方が支払を停止したとき、破産その他の倒産手続の申立てがあったとき、又は本契約の履行に必要な免許若しくは届出の効力を失ったときは、催告を要しない。ただし、法令が予告を義務付ける場合は、これに従う。',
];

export const ANTISOCIAL_FORCES: Article = [
  '反社会的勢力の排除',
  '甲及び乙は、自己及びその役員が暴力団、暴力団員その他の反社会的勢力に該当せず、これらを利用せず、これらに利益を供与しないことを、将来にわたり確約する。',
  '相手方が前項に違反したときは、催告なく本契約を解除できる。解除した者は、解除により相手方に生じた損害を賠償する責任を負わない。',
];

export const NO_ASSIGNMENT: Article = [
  '権利義務の譲渡禁止',
  '甲及び乙は、相手方の事前の承諾なく、本契約上の地位又は権利義務を第三者に譲渡し、又は担保に供してはならない。',
];

export const JURISDICTION: Article = [
  '協議・合意管轄',
  '本契約に定めのない事項及び解釈に疑義のある事項は、甲乙が誠実に協議して定める。本契約の変更は、書面又は電磁的記録による合意によって行う。',
  '本契約は日本法に準拠し、本契約に関する訴えは、被告の住所地を管轄する地方裁判所又は簡易裁判所を第一審の専属的合意管轄裁判所とする。',
];

export const ELECTRONIC_CONTRACT: Article = [
  '電子契約',
  '甲及び乙は、本契約を電磁的記録により締結すること、及び法令に基づき交付すべき書面の記載事項を電子メールその他の電磁的方法により受け取ることを承諾する。',
  '本契約は、甲乙双方の署名が記録された時に成立し、各自がその電磁的記録を保管する。相手方から書面の交付を求められたときは、遅滞なく交付する。',
];

function formatArticle([caption, ...paragraphs]: Article, articleIndex: number): string {
  const lines = paragraphs.map((text, index) => (paragraphs.length > 1 ? `${index + 1}. ${text}` : text));
  return [`第${articleIndex + 1}条（${caption}）`, ...lines].join('\n');
}

export function buildBody(preamble: string, articles: Article[]): string {
  return [preamble, ...articles.map(formatArticle)].join('\n\n');
}
