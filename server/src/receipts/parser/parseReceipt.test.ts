import { describe, expect, test } from 'vitest';
import { FOODS } from '../../../../domain';
import { parseReceipt } from './parseReceipt';

const listRawTexts = (lines: string[]) => parseReceipt(lines).map(({ raw }) => raw);
const listAmounts = (lines: string[]) =>
  parseReceipt(lines).map(({ quantity, unit }) => `${quantity} ${unit}`);

describe('lines that are no product', () => {
  test.each([
    'SUBTOTAL 14.11',
    'T0TAL 14.11',
    'TAX 1 7.000 % 1.05',
    'CASH 20.00',
    'CHANGE DUE 5.89',
    'VISA ************0000 14.11',
    'DEBITTEND 14.11',
    'Card 4111111111111111 14.11',
    'MFR COUPON 0.50-',
    'YOU SAVED 0.64',
    '3 FOR 2 OFFER -1.20',
    'BAG FEE 0.10',
    'SUBIOIAL 14.11',
    'TOTA 14.11',
    'CASH TIND 20.00',
    'Tare Weight 0.01 lb',
    'Total for 23 items: $76.62',
    'FROZEN',
    'SUBTUTAL 14.11',
    'ECO FEE 0.03',
    'STORE SAUINGS 0.90',
    'Staff 10% off 0.30',
    'ACME CHIPS ($0.50)',
    'Crisps 2 for 3',
    'TVR 8080041000',
    '***** Bottom of rice *****',
    'AUTH # 004512 14.11',
    'MEAT DEPT',
    '27-PRO JUCE',
    '3.4aDr2/s 6.00',
    '12.03.27 17:42',
    '10 SUBTO[AL 14.11',
    'Salem OR.97301',
    '568m1,1 Pint',
  ])('drops "%s"', (line) => {
    expect(listRawTexts(['MILK 3.89', line])).toEqual(['MILK']);
  });

  test.each([
    'CASHEWS',
    'CARDAMOM',
    'COLGATE TOTAL',
    'BALSAMIC',
    'CRUSHED TOMATOES',
    'SAUERKRAUT',
    'BAGELS',
    'CHICKEN TENDERS',
    'CHKN TEND',
    'REF BEANS',
    'OPEN NATURE HAM',
    'CRISP RICE',
    'CARRIER BAG',
    'SPECIAL K',
  ])('keeps "%s", which only resembles a bookkeeping word', (description) => {
    expect(listRawTexts(['MILK 3.89', `${description} 2.00`])).toEqual(['MILK', description]);
  });

  test('keeps every food of the catalog', () => {
    const names = FOODS.flatMap(({ name, synonyms }) => [name, ...synonyms]);
    expect(names.filter((name) => parseReceipt([`${name.toUpperCase()} 2.00`]).length === 0)).toEqual([]);
  });

  test('drops the header above column headings', () => {
    expect(listRawTexts(['Lemon Tree', 'Item Qty Price Total', 'MILK 3.89'])).toEqual(['MILK']);
  });

  test('joins a description that wraps inside brackets', () => {
    const lines = ['MILK 3.89', 'Acme Farms Salted Duck Eggs (', 'Soft yolk)', '1 @ 7.99 7.99'];
    expect(listRawTexts(lines)).toEqual(['MILK', 'Acme Farms Salted Duck Eggs ( Soft yolk)']);
  });

  test.each(['.', ' MRJ', ' F'])('finishes on a line with a long run of "%s"', (mark) => {
    const description = `MILK${mark.repeat(Math.floor(100 / mark.length))} Q1`;
    expect(listRawTexts([`${description} 3.89`])).toEqual([description]);
  });

  test('drops a header that names a food', () => {
    expect(listRawTexts(['THE BIG APPLE', '12 Cherry Street', 'MILK 3.89'])).toEqual(['MILK']);
  });

  test('reads nothing after the total', () => {
    expect(listRawTexts(['MILK 3.89', 'TOTAL 3.89', 'TRY OUR PIZZA 5.00'])).toEqual(['MILK']);
  });

  test('keeps the products between a total and a larger total', () => {
    expect(listRawTexts(['MILK 3.89', 'TOTAL 3.89', 'EGGS 2.00', 'TOTAL 5.89'])).toEqual(['MILK', 'EGGS']);
  });

  test('keeps the products after a running total when the photo ends before the payment', () => {
    const lines = ['MILK 1.00', 'TOTAL 1.00', 'EGGS 2.00', 'TOTAL 3.00', 'RICE 4.00'];
    expect(listRawTexts(lines)).toEqual(['MILK', 'EGGS', 'RICE']);
  });

  test('reads nothing after the payment, although no total precedes it', () => {
    expect(listRawTexts(['MILK 3.89', 'DEBIT 3.89', 'TRY OUR PIZZA 5.00'])).toEqual(['MILK']);
  });

  test('drops a header line with a long number when the products have no item codes', () => {
    const lines = ['Leyton 02075550100', 'MILK 1.00', 'EGGS 2.00', 'RICE 4.00'];
    expect(listRawTexts(lines)).toEqual(['MILK', 'EGGS', 'RICE']);
  });

  test('keeps the products below a card slip', () => {
    const lines = ['TOTAL 7.00', 'EFTPOS 7.00', 'MILK 1.00', 'EGGS 2.00', 'RICE 4.00', 'TOTAL 7.00'];
    expect(listRawTexts(lines)).toEqual(['MILK', 'EGGS', 'RICE']);
  });

  test('drops an address that ends in a postal code', () => {
    expect(listRawTexts(['Cherry Orchard LN2 4SX', 'MILK 3.89'])).toEqual(['MILK']);
  });

  test('keeps unpriced foods at the top, although an unknown line is among them', () => {
    const lines = ['MILK', 'EGGS', 'XQ ZRBL', 'RICE', 'Zrblo item', 'BREAD 1.00'];
    expect(listRawTexts(lines)).toEqual(['MILK', 'EGGS', 'RICE', 'BREAD']);
  });

  test("drops a shop's name above the first department", () => {
    expect(listRawTexts(['SPROUTS', 'DAIRY', 'MILK 3.89'])).toEqual(['MILK']);
  });

  test('drops an address whose telephone number resembles an item code', () => {
    expect(listRawTexts(['MILL ROAD 0123 4567890', 'MILK 3.89'])).toEqual(['MILK']);
  });

  test('takes an unreadable line that is the sum of the prices for the total', () => {
    const lines = ['MILK 1.00', 'EGGS 2.00', 'RICE 4.00', 'XQZL 7.00', 'ZRBL 10.00'];
    expect(listRawTexts(lines)).toEqual(['MILK', 'EGGS', 'RICE']);
  });

  test('drops an offer after the subtotal, although it names a food', () => {
    expect(listRawTexts(['MILK 3.89', 'SUBTOTAL 3.89', 'YOGURT 6 FOR 3 0.30'])).toEqual(['MILK']);
  });

  test('keeps the products after a subtotal that another follows', () => {
    expect(listRawTexts(['MILK 3.89', 'SUBTOTAL 3.89', 'EGGS 2.00', 'SUBTOTAL 5.89'])).toEqual([
      'MILK',
      'EGGS',
    ]);
  });

  test('returns nothing for text that is no receipt', () => {
    expect(parseReceipt(['Dear Mia,', 'please buy milk', ''])).toEqual([]);
  });
});

describe('descriptions', () => {
  test.each([
    'BAGELS 001376402801 F 4.56 O',
    'BAGELS001376402801F 4.560',
    '288072443 BAGELS NF $4.56',
    '* BAGELS £4.56',
    'BAGELS 4,56 €',
    'BAGELS €4,56',
    'BAGELS fl.45',
    'BAGELS 4011 .88FS',
    'BAGELS 4.56 F3',
    'BAGELS 4.561208',
    'BAGELS 4. 56 F',
    'BAGELS -$ 4.56 B',
    'EEE 1234567B BAGELS 4.56',
    'Laa 1234567BAGELS 4.56',
    'xBAGELS 4.56',
    'BAGELS 60580E17521 4.56',
    'E 123 456 BAGELS 4.56',
    '(2)06000000001 BAGELS HMRJ 4.56',
    'CD(2)06000000001 BAGELS HMRJ 4.56',
    'CD4087 BAGELS MRJ 4.56',
  ])('strips codes, flags and the price from "%s"', (line) => {
    expect(listRawTexts([line])).toEqual(['BAGELS']);
  });

  test('keeps a food whose price is unreadable', () => {
    expect(listRawTexts(['MILK 3.89', 'CARROTS', 'EGGS 2.00'])).toEqual(['MILK', 'CARROTS', 'EGGS']);
  });

  test('joins a name that wraps beside a quantity column', () => {
    const lines = ['1 Tesco Pure Orange 1.20', 'Juice 1 Litre', '2 Limes 0.60'];
    expect(listRawTexts(lines)).toEqual(['Tesco Pure Orange Juice 1 Litre', 'Limes']);
  });

  test('keeps a first food whose price is unreadable', () => {
    expect(listRawTexts(['CARROTS', 'MILK 3.89'])).toEqual(['CARROTS', 'MILK']);
  });

  test('keeps a run of foods when the photo misses the price column', () => {
    expect(listRawTexts(['ACME', 'MILK', 'EGGS', 'RICE'])).toEqual(['MILK', 'EGGS', 'RICE']);
  });

  test.each(['ZRBL 98F', 'ZRBL 3. F', 'ZRBL 4053 99F', '1234567 ZRBL'])(
    'keeps the unknown product "%s" for its code or the remains of its price',
    (line) => {
      expect(listRawTexts(['MILK 3.89', line])).toEqual(['MILK', 'ZRBL']);
    },
  );

  test('keeps an unknown product whose price slipped to the row above', () => {
    expect(listRawTexts(['MILK 3.89', '2.50 F', 'ZRBL'])).toEqual(['MILK', 'ZRBL']);
  });
});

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

  test('ignores a stray number that no price confirms', () => {
    expect(listAmounts(['MANGO 1.99', '21.34'])).toEqual(['1 pcs']);
  });

  test.each([
    '2.51 lb @ 1.44',
    '2.511b@1.44/1b',
    '2.51 1 lb @ 1.44',
    '1. 139 kg NEI @ 3.17/kg',
    '2.51 lb @ 1.44/lb TARE = .01',
    '2.511b 11b/1.44 3.61 N',
  ])('converts the weight in "%s"', (line) => {
    expect(listAmounts(['GRAPES 3.61', line])).toEqual(['1.139 kg']);
  });

  test.each(['2 x LIMES 0.98', 'LIMES 2 @ 0.49 0.98', '2 @ 0.49 LIMES 0.98'])(
    'reads the count in "%s"',
    (line) => {
      expect(parseReceipt([line])).toMatchObject([{ raw: 'LIMES', quantity: 2 }]);
    },
  );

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
