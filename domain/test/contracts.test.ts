import { describe, expect, it } from 'vitest';
import { replaceClause, splitClauses } from '../src/contracts/clauses';
import { buildContractDocument } from '../src/contracts/contractDocument';
import { buildKeyTerms, formatContractText } from '../src/contracts/keyTerms';
import { buildFeeTerms, buildNewDraft, buildRoleTerms } from '../src/contracts/newDraft';
import { TEMPLATE_BODIES } from '../src/contracts/templates/bodies';
import { exceedsPaymentLimit, listMissingTerms } from '../src/contracts/terms';
import { signatureImage } from '../src/documents/signature';

const SENDER = {
  name: 'やまだ軽運送',
  address: '東京都品川区',
  phone: '',
  email: 'a@example.com',
  bankInfo: '普通 1234567',
  invoiceRegNo: null,
};
const createDraft = (template) => ({
  ...buildNewDraft(template, SENDER, '2027-01-08'),
  counterpartyName: '佐藤 健',
});

describe('the key terms', () => {
  it.each([
    [
      'services',
      [
        '甲（委託者）',
        '乙（受託者）',
        '業務委託をした日',
        '業務の内容',
        '業務の場所',
        '業務の期間',
        '検査を完了する期日',
        '報酬',
        '締日・支払期日',
        '支払方法',
      ],
    ],
    [
      'transport',
      [
        '甲（荷主）',
        '乙（運送事業者）',
        '運送の内容',
        '運賃',
        '荷役・附帯業務と料金',
        '有料道路利用料等',
        '支払方法',
        '交付年月日',
      ],
    ],
  ])('of %s have every statutory item', (template, expectedLabels) => {
    const labels = buildKeyTerms(createDraft(template), SENDER, '2027-01-08').map(([label]) => label);
    expect(labels).toEqual(expect.arrayContaining(expectedLabels));
  });

  it('name a sending carrier as 乙', () => {
    expect(buildKeyTerms(createDraft('transport'), SENDER, '2027-01-08').slice(0, 2)).toEqual([
      ['甲（荷主）', '佐藤 健'],
      ['乙（運送事業者）', 'やまだ軽運送\n東京都品川区'],
    ]);
  });

  it.each([
    ['services', 'first', false],
    ['services', 'second', true],
    ['vehicle_lease', 'first', true],
    ['vehicle_lease', 'second', false],
  ])("of %s sent as %s include the sender's bank account: %s", (template, role, expected) => {
    expect(buildRoleTerms(template, role, SENDER).paymentMethod.includes(SENDER.bankInfo)).toBe(expected);
  });
});

describe('buildFeeTerms', () => {
  const rates = [
    { from: null, billRate: 190, payRate: 0 },
    { from: '2027-04-01', billRate: 200, payRate: 170 },
  ];

  it.each([
    ['first', '2027-04-01', 170],
    ['second', '2027-04-01', 200],
    ['second', '2027-03-31', 190],
    ['first', '2027-03-31', null],
  ])('for senderRole %s and startDate %s returns a fee of %s', (senderRole, startDate, expected) => {
    expect(buildFeeTerms({ unit: 'parcel', rates }, senderRole, startDate).fee).toBe(expected);
  });
});

describe('listMissingTerms', () => {
  it('lists the blank required terms', () => {
    expect(listMissingTerms(createDraft('services'))).toEqual(['location', 'fee']);
  });

  it('accepts a formula in place of a fee', () => {
    const draft = createDraft('services');
    expect(listMissingTerms({ ...draft, terms: { ...draft.terms, feeFormula: '売上の85%' } })).toEqual([
      'location',
    ]);
  });
});

it.each([
  [31, 1, 31, false],
  [20, 1, 20, false],
  [20, 1, 31, true],
  [31, 2, 5, true],
])(
  'closing day %i, paid %i months later on day %i, exceeds the payment limit: %s',
  (closingDay, paymentMonths, paymentDay, expected) => {
    expect(exceedsPaymentLimit({ closingDay, paymentMonths, paymentDay })).toBe(expected);
  },
);

describe('clauses', () => {
  it.each(Object.entries(TEMPLATE_BODIES))('of %s survive an edit that changes nothing', (_, body) => {
    expect(replaceClause(body, 0, splitClauses(body)[0].text)).toBe(body);
  });

  it('do not start at a sentence that cites an article', () => {
    expect(splitClauses('第１条　目的\n第2条の規定による。')).toEqual([
      { heading: '第１条　目的', text: '第2条の規定による。' },
    ]);
  });

  it('start at a caption on the line above the article number', () => {
    expect(splitClauses('（目的）\n第1条　甲は委託する。\n\n（報酬）\n第2条　甲は支払う。')).toEqual([
      { heading: '（目的）', text: '第1条　甲は委託する。' },
      { heading: '（報酬）', text: '第2条　甲は支払う。' },
    ]);
  });

  it('start at an article number in kanji', () => {
    expect(splitClauses('前文\n第十二条（報酬）\n甲は支払う。')).toEqual([
      { heading: '', text: '前文' },
      { heading: '第十二条（報酬）', text: '甲は支払う。' },
    ]);
  });

  it('are removed by an empty replacement', () => {
    expect(replaceClause('第1条（甲）\nあ\n\n第2条（乙）\nい', 0, '')).toBe('第2条（乙）\nい');
  });
});

it('formats the hashed text in a fixed layout', () => {
  expect(formatContractText({ title: '覚書', keyTerms: [['甲', '山田']], body: '本文' })).toBe(
    '覚書\n\n契約要項\n\n【甲】\n山田\n\n本文\n',
  );
});

it("draws each party's signature in the document", () => {
  const signatories = ['M0 0L100 0', 'M0 0L0 100'].map((image) => [
    '当事者',
    {
      partyName: '名',
      signature: {
        image,
        name: '名',
        email: 'a@example.com',
        verification: 'account',
        ip: '',
        signedAt: '2027-01-08T00:00:00.000Z',
      },
    },
  ]);
  const { blocks } = buildContractDocument({
    title: '覚書',
    keyTerms: [],
    body: '本文',
    publicId: '',
    textHash: '',
    signatories,
  });
  const columnBlocks = blocks
    .find(({ type }) => type === 'columns')
    .columns.flatMap((column) => column.blocks);
  expect(columnBlocks.filter(({ type }) => type === 'signature').map(({ path }) => path)).toEqual([
    'M0 0L100 0',
    'M0 0L0 100',
  ]);
});

it.each([
  ['taps', 'M10 10L10 10M500 200L501 200', 'signature_empty'],
  ['strokes outside the frame', 'M700 400L999 999', 'signature_empty'],
  ['markup', 'M0 0L200 200"/><image href="x', 'invalid'],
  ['too many points', `M0 0${'L100 100L0 0'.repeat(6000)}`, 'signature_too_long'],
])('rejects a signature of %s', (_, path, expected) => {
  expect(signatureImage.safeParse(path).error.issues[0].message).toBe(expected);
});
