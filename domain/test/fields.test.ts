import { describe, expect, it } from 'vitest';
import { day, email, instant, signedYen, text, time } from '../src/contract/fields';
import { hasValidCheckDigit, registrationNumber } from '../src/invoicing/registrationNumber';
import { normalizePlate } from '../src/vehicles/plate';

describe('field schemas', () => {
  it.each([
    ['１２，０００円', 12_000, signedYen],
    ['▲500', -500, signedYen],
    ['2027/1/7', '2027-01-07', day],
    ['令和９年１月７日', '2027-01-07', day],
    ['830', '08:30', time],
    ['１８：０５', '18:05', time],
    ['18', '18:00', time],
    ['2027-01-07T09:00:00+09:00', '2027-01-07T00:00:00.000Z', instant],
    [' Taro@Example.com ', 'taro@example.com', email],
    ['ｔ７１２３-４５６７-８９０１２', 'T7123456789012', registrationNumber],
  ])('parses %s as %s', (input, expected, schema) => {
    expect(schema.parse(input)).toBe(expected);
  });

  it.each([
    ['1,5', 'not_number', signedYen],
    ['10.5', 'not_whole', signedYen],
    ['', 'required', signedYen],
    ['2027-02-30', 'not_date', day],
    ['25:00', 'not_time', time],
    ['a\u0000b', 'unprintable', text(10)],
    ['T123', 'not_registration_number', registrationNumber],
  ])('rejects %j with %s', (input, expected, schema) => {
    expect(schema.safeParse(input).error.issues[0].message).toBe(expected);
  });
});

describe('hasValidCheckDigit', () => {
  it('accepts the National Tax Agency’s own number', () => {
    expect(hasValidCheckDigit('T7000012050002')).toBe(true);
  });

  it('detects one changed digit', () => {
    expect(hasValidCheckDigit('T7000012050003')).toBe(false);
  });
});

describe('normalizePlate', () => {
  it.each(['品川480り1234', '品川　４８０　り　１２−３４', ' 品川 480 り 12ー34'])(
    'normalizes %s',
    (input) => {
      expect(normalizePlate(input)).toBe('品川 480 り 12-34');
    },
  );

  it('keeps an unrecognized format', () => {
    expect(normalizePlate('代車1号')).toBe('代車1号');
  });
});
