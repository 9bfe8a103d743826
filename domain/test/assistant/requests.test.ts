import { readdirSync, readFileSync } from 'node:fs';
import { describeOutcome } from '@hakobicho/dev/assistantOutcome';
import { describe, expect, it } from 'vitest';
import { getMonthPeriod } from '../../src/dates';

const REQUESTS_DIRECTORY = new URL('requests/', import.meta.url);

const CONVERSATION = {
  // A Thursday.
  today: '2027-01-07',
  knownNames: {
    client: ['株式会社田中運送', '田村運輸', 'ミドリ物流株式会社', 'ＫＹＣ商事', '若葉フーズ'],
    driver: ['伊藤 健', '渡邊', '小林 翔太'],
    vehicle: ['品川 480 り 12-34（スズキ エブリイ）', '品川 480 り 56-78（ハイゼット）'],
  },
};

/** Reads `2026`, `2026-12`, `2026-12-01`, or two of them joined by `..`. */
function parsePeriod(value) {
  const [first, last = first] = value.split('..').map((part) => {
    if (part.length === 4) return { from: `${part}-01-01`, to: `${part}-12-31` };
    return part.length === 7 ? getMonthPeriod(part) : { from: part, to: part };
  });
  return { from: first.from, to: last.to };
}

function parseField(field) {
  const [name, value] = field.split('=');
  if (name === 'period') return parsePeriod(value);
  if (name === 'against') return { againstFrom: parsePeriod(value).from, againstTo: parsePeriod(value).to };
  if (name in CONVERSATION.knownNames)
    return { [name]: CONVERSATION.knownNames[name].find((known) => known.includes(value)) };
  return { [name]: /^(-?\d+|true)$/.test(value) ? JSON.parse(value) : value };
}

/** A line is `earlier request >> request | intent field=value …`. The labels are model-written. */
function parseCase(line) {
  const [conversation, label] = line.split(' | ');
  const [intent, ...fields] = label.split(' ');
  return { conversation, expected: Object.assign({ intent }, ...fields.map(parseField)) };
}

describe.each(readdirSync(REQUESTS_DIRECTORY))('the built-in interpreter on %s', (fileName) => {
  const lines = readFileSync(new URL(fileName, REQUESTS_DIRECTORY), 'utf8').trim().split('\n');

  it.each(lines.map(parseCase))('reads $conversation', ({ conversation, expected }) => {
    expect(describeOutcome(conversation.split(' >> '), CONVERSATION)).toMatchObject(expected);
  });
});
