import { describe, expect, it } from 'vitest';
import { extractFields, mergeFields } from '../../src/receipts/extractFields';
import { groupIntoRows } from '../../src/receipts/rows';

const TODAY = '2027-01-08';

function createBox(text, { x = 0, y = 0, width = 200, slope = 0 } = {}) {
  const createCorner = (offsetX, offsetY) => ({ x: x + offsetX, y: y + offsetY + (x + offsetX) * slope });
  return {
    text,
    confidence: 0.95,
    corners: [createCorner(0, 0), createCorner(width, 0), createCorner(width, 30), createCorner(0, 30)],
  };
}

const extractFromLines = (...lines) =>
  extractFields(
    lines.map((line) => [createBox(line)]),
    TODAY,
  );

describe('the amount', () => {
  it.each([
    ['cash tendered and change', ['合計 ¥710', 'お預り ¥5,000', 'お釣 ¥4,290'], 710],
    ['a comma read as a point', ['合計 ￥1.144'], 1144],
    ['a comma read as a colon', ['合計 ¥2:596'], 2596],
    ['Chinese character forms', ['领收金额 ￥980', '预 ￥1,000'], 980],
    ['a character read as two halves', ['小計 ¥500', '合 言十 ¥550'], 550],
    ['円 read as 9', ['駐車料金 2209'], 220],
    ['円 read as 9 after a separator', ['合計 1,3209'], 1320],
    ['a total that ends in 9', ['合計 ¥1,209'], 1209],
    ['a label above its amount', ['通行料金', '¥1,070-'], 1070],
    ['a toll discount', ['割引前料金 ¥1,500', 'ETC割引 ¥450', '通行料金 ¥1,050'], 1050],
    ['a discount below the fee', ['駐車料金 1,000円', '割引 -600円', 'お支払 400円'], 400],
    ['a card balance', ['合計 ¥926', '残高 ¥3,210'], 926],
    ['tax added to a subtotal', ['小計 ¥1,000', '外税 10% ¥100', '¥1,100'], 1100],
    [
      'a misread total that the sums outvote',
      ['合計 ¥8,300', '10%対象 ¥3,300', '内消費税 ¥300', '支払 ¥3,300'],
      3300,
    ],
  ])('is found with %s', (_, lines, expected) => {
    expect(extractFromLines(...lines).amount.value).toBe(expected);
  });

  it('is empty when the only total contradicts the tax', () => {
    expect(extractFromLines('合計 ¥8,300', '内消費税 ¥300').amount).toBeUndefined();
  });

  it('is empty when only item prices were read', () => {
    expect(extractFromLines('軍手 ¥440', '緑茶 ¥162').amount).toBeUndefined();
  });

  it('is doubtful when nothing confirms it', () => {
    expect(extractFromLines('合計 ¥710').amount.isDoubtful).toBe(true);
  });

  it('takes 円 from the second engine', () => {
    const box = { ...createBox('2259'), japanese: { text: '225 円', confidence: 0.9 } };
    expect(extractFields([[createBox('合計'), box]], TODAY).amount.value).toBe(225);
  });

  it('is empty when two scans give different unconfirmed totals', () => {
    expect(mergeFields(extractFromLines('合計 ¥710'), extractFromLines('合計 ¥770')).amount).toBeUndefined();
  });
});

describe('the tax', () => {
  it('is not taken from ガソリン税', () => {
    expect(extractFromLines('(内 税 @53.8 ¥511)', '合計 ¥1,662', '支払 ¥1,662').tax).toBeUndefined();
  });

  it('treats 軽油引取税 as untaxed', () => {
    const { tax } = extractFromLines('軽油税 ¥1,284', '合計 ¥6,080', '内消費税 ¥436');
    expect(tax.value).toMatchObject({ tax: 436, untaxedAmount: 1284 });
  });

  it('adds the taxes of both rates when the bases exclude tax', () => {
    const { tax } = extractFromLines(
      '10%税抜対象 ¥2,000',
      '10%税額 ¥200',
      '8%税抜対象 ¥500',
      '8%税額 ¥40',
      '合計 ¥2,740',
    );
    expect(tax.value).toMatchObject({ tax: 240, reducedAmount: 540 });
  });

  it('treats 入湯税 as untaxed', () => {
    const { tax } = extractFromLines('入湯税 ¥150', '請求金額 ¥8,850', '消費税 ¥790');
    expect(tax.value).toMatchObject({ tax: 790, untaxedAmount: 150 });
  });

  it('adds taxes that are labelled with their rate alone', () => {
    const { tax } = extractFromLines('8%対象 ¥896', '外8% ¥71', '10%対象 ¥498', '外10% ¥49', '合計 ¥1,514');
    expect(tax.value).toMatchObject({ tax: 120, reducedAmount: 967 });
  });

  it('recognizes a receipt that is wholly at 8%', () => {
    expect(extractFromLines('合計 ¥1,080 (内消費税 ¥80)').tax.value).toMatchObject({ tax: 80, taxRate: 8 });
  });

  it('does not mistake a small added tax for a part at the other rate', () => {
    const { tax } = extractFromLines('小計(税抜8%) ¥100', '消費税等(8%) ¥8', '合計 ¥108');
    expect(tax.value).toMatchObject({ taxRate: 8, reducedAmount: null });
  });

  it('is empty when only one of two rates was read', () => {
    expect(
      extractFromLines('合計 ¥2,592', '8%対象 ¥300', '10%対象 ¥2,292', '内消費税10% ¥208').tax,
    ).toBeUndefined();
  });
});

describe('the date', () => {
  it.each([
    ['令和8年12月9日', '2026-12-09'],
    ['令和元年5月7日', '2019-05-07'],
    ['R8.12.9', '2026-12-09'],
    ['08年12月09日', '2026-12-09'],
    ['26年12月 3日14時25分', '2026-12-03'],
    ['26/12/03 14:25', '2026-12-03'],
    ['2026.-8.26', '2026-08-26'],
    ['2026/12/0314:25', '2026-12-03'],
  ])('is read from %s', (line, expected) => {
    expect(extractFromLines(line).date.value).toBe(expected);
  });

  it.each(['2027年1月9日', '2026年2月30日', '有効期限 2026/12/31', '港区芝浦23-4-5', 'TEL 0126-12-2218'])(
    'is not read from %s',
    (line) => {
      expect(extractFromLines(line).date).toBeUndefined();
    },
  );

  it('is the day of exit after overnight parking', () => {
    expect(extractFromLines('入庫 2026/12/09 22:10', '出庫 2026/12/10 06:35').date.value).toBe('2026-12-10');
  });

  it('is doubtful when the printed weekday disagrees', () => {
    expect(extractFromLines('2026年12月18日(月)').date.isDoubtful).toBe(true);
  });
});

describe('the registration number', () => {
  it.each(['登録番号 T7123456789012', 'T7-1234-5678-9012', '登绿番号:17123456789012'])(
    'is read from %s',
    (line) => {
      expect(extractFromLines(line).registrationNumber).toBe('T7123456789012');
    },
  );

  it.each(['登録番号 T7123456789013', '7123456789012'])('is not read from %s', (line) => {
    expect(extractFromLines(line).registrationNumber).toBeUndefined();
  });
});

describe('the vendor', () => {
  it.each([
    ['EMEOS', 'ENEOS'],
    ['コスモ有石油', 'コスモ石油'],
    ['セフンーイルブン', 'セブン-イレブン'],
    ['西日本旅客鉄道株式会社', '西日本旅客鉄道'],
    ['ローソン品川店', 'LAWSON'],
    ['加盟店名 みなと商店', 'みなと商店'],
    ['ライオン商店', 'ライオン商店'],
  ])('%s is %s', (line, expected) => {
    expect(extractFromLines(line).vendor.value).toBe(expected);
  });

  it('is not the issuer of a point card', () => {
    expect(extractFromLines('みなと食堂', 'ENEOSカード').vendor.value).toBe('みなと食堂');
  });

  it.each(['さとう運送 様', '但 タイヤ交換代として'])('is not the line %s', (line) => {
    expect(extractFromLines(line, '¥48,400', '山下工業').vendor.value).toBe('山下工業');
  });

  it('is not a chain that merely shares its wording', () => {
    const { vendor } = extractFromLines(
      'みなと商店',
      '事業者登録番号T7123456789012',
      'お買上明細は上記のとおりです',
    );
    expect(vendor.value).toBe('みなと商店');
  });

  it('has a doubtful category when a petrol station charges for a wash', () => {
    expect(extractFromLines('ENEOS', '洗車 ¥800').category.isDoubtful).toBe(true);
  });

  it('gives its category to a chain', () => {
    expect(extractFromLines('三井のリパーク').category.value).toBe('parking');
  });
});

it('realigns amounts that a crease has shifted against their labels', () => {
  const boxes = [
    ['小計', '¥1,000'],
    ['消費税', '¥100'],
    ['合計', '¥1,100'],
    ['お預り', '¥5,000'],
  ].flatMap(([label, amount], index) => [
    createBox(label, { y: index * 40 }),
    createBox(amount, { x: 500, y: index * 40 - 28 }),
  ]);
  expect(extractFields(groupIntoRows(boxes), TODAY).amount).toEqual({ value: 1100, isDoubtful: false });
});

it('keeps a label and its amount in one row on a tilted photo', () => {
  const slope = 0.12;
  const boxes = [
    createBox('合計', { y: 0, slope }),
    createBox('¥710', { x: 400, y: 0, slope }),
    createBox('お預り', { y: 40, slope }),
    createBox('¥1,000', { x: 400, y: 40, slope }),
  ];
  expect(groupIntoRows(boxes).map((row) => row.map(({ text }) => text))).toEqual([
    ['合計', '¥710'],
    ['お預り', '¥1,000'],
  ]);
});
