import { describe, expect, test } from 'vitest';
import { parseReceipt } from './parseReceipt';

const listRawTexts = (lines: string[]) => parseReceipt(lines).map(({ raw }) => raw);
const listAmounts = (lines: string[]) =>
  parseReceipt(lines).map(({ quantity, unit }) => `${quantity} ${unit}`);

describe('quantities', () => {
  test('reads a count in brackets', () => {
    expect(listAmounts(['(3)4048 LIMES MRJ 1.47'])).toEqual(['3 pcs']);
  });

  test('does not take line numbers for counts', () => {
    expect(listAmounts(['1 LIMES 0.49', '2 LEMONS 0.79', '3 KIWI 0.50'])).toEqual([
      '1 pcs',
      '1 pcs',
      '1 pcs',
    ]);
  });

  test('gives a count to the product above when that price matches', () => {
    expect(listAmounts(['LIMES 0.98', '2 @ 0.49', 'LEMONS 0.79'])).toEqual(['2 pcs', '1 pcs']);
  });

  test('gives a count to the product below when that price matches', () => {
    expect(listAmounts(['LEMONS 0.79', '2 @ 0.49', 'LIMES 0.98'])).toEqual(['1 pcs', '2 pcs']);
  });

  test("follows the receipt's usual side when no price matches", () => {
    const lines = ['2 @ 0.49', 'LIMES 0.98', 'KIWI 0.50', '3 @ 0.79', 'LEMONS 9.37'];
    expect(listAmounts(lines)).toEqual(['2 pcs', '1 pcs', '3 pcs']);
  });

  test.each(['201.34', '21.34'])('reads "%s" as 2 @ 1.34 when the price confirms it', (line) => {
    expect(listAmounts(['MANGO 2.68', line])).toEqual(['2 pcs']);
  });

  test('reads a count whose @ is missing', () => {
    expect(listAmounts(['AVOCADO', '3 $1.99 ea $5.97 F'])).toEqual(['3 pcs']);
  });

  test.each(['4 AT 1 FOR 0.44 1.76 R', '4AT FOR 0.44 1.76R'])('reads the count and price in "%s"', (line) => {
    expect(listAmounts(['AVOCADO', line])).toEqual(['4 pcs']);
  });

  test('reads a unit price times a count below the name', () => {
    expect(listAmounts(['LEMONS', '4000123456 0.60*3 1.80Z'])).toEqual(['3 pcs']);
  });

  test('reads a weight after the long barcode of a scale', () => {
    expect(listAmounts(['GINGER', '200012300150002500 6.00*0.250 1.50Z'])).toEqual(['250 g']);
  });

  test('reads "k9" after a weight as kg', () => {
    expect(listAmounts(['PLUMS', '1.250 k9 $4.00/k9 $5.00'])).toEqual(['1.25 kg']);
  });

  test('ignores a stray number that no price confirms', () => {
    expect(listAmounts(['MANGO 1.99', '21.34'])).toEqual(['1 pcs']);
  });

  test.each([
    '2.51 lb @ 1.44',
    '2.511b@1.44/1b',
    '2.51 1 lb @ 1.44',
    '1.139 k9 @ 3.17/kg',
    '1. 139 kg NEI @ 3.17/kg',
    '2.51 lb @ 1.44/lb TARE = .01',
    '2.511b 11b/1.44 3.61 N',
  ])('converts the weight in "%s"', (line) => {
    expect(listAmounts(['GRAPES 3.61', line])).toEqual(['1.139 kg']);
  });

  test.each([
    '2 x LIMES 0.98',
    'LIMES 2 @ 0.49 0.98',
    '2 @ 0.49 LIMES 0.98',
    'LIMES 2 0.49 0.98',
    'LIMES 0.49 2 0.98',
    'LIMES 2 40 80',
  ])('reads the count in "%s"', (line) => {
    expect(parseReceipt([line])).toMatchObject([{ raw: 'LIMES', quantity: 2 }]);
  });

  test('does not take a number in a name for a count', () => {
    expect(parseReceipt(['5 SPICE POWDER 1.20', 'LIMES 0.49'])[0]).toMatchObject({ quantity: 1 });
  });

  test('merges repeats', () => {
    expect(listAmounts(['RICE 500G 1.00', 'LIMES 0.49', 'RICE500G 1.00'])).toEqual(['1 kg', '1 pcs']);
  });

  test.each([
    ['MILK 1GAL', '3.785 l'],
    ['MILK 1/2 GAL', '1.893 l'],
    ['MILK GALLON', '3.785 l'],
    ['ORANGE JUICE 52OZ', '1.538 l'],
    ['QUINOA 12Z', '340 g'],
    ['QUINOA 10Z', '283 g'],
    ['QUINOA 160Z', '454 g'],
    ['QUINOA 5O0G', '500 g'],
    ['POTATOES 5LB', '2.268 kg'],
    ['POTATOES 2.5KG', '2.5 kg'],
    ['COLA 1.25L', '1.25 l'],
    ['COLA 6X330ML', '1.98 l'],
    ['RED WINE 75CL', '750 ml'],
    ['EGGS DOZEN', '12 pcs'],
    ['LARGE EGGS 18', '18 pcs'],
    ['EGGS 12PK 700G', '12 pcs'],
    ['EGGS', '1 pack'],
  ])('reads the size of "%s" as %s', (description, expected) => {
    expect(listAmounts([`${description} 3.00`])).toEqual([expected]);
  });
});

describe('voids', () => {
  test.each([
    [['** VOIDED ENTRY **', 'LIMES 0.49-']],
    [['VOIDED ENTRY', 'LIMES 0.49']],
    [['VOID LIMES -0.49']],
    [['VOID LAST ITEM -0.49']],
    [['LIMES -0.49']],
  ])('removes one purchase for %j', (voidLines) => {
    expect(listAmounts(['LIMES 0.49', 'LIMES 0.49', ...voidLines])).toEqual(['1 pcs']);
  });

  test('keeps a product that is only discounted', () => {
    expect(listRawTexts(['LIMES 0.49', 'LIMES -0.10'])).toEqual(['LIMES']);
  });
});
