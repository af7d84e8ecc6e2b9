import { describe, expect, test } from 'vitest';
import { FOODS } from '../../../../domain';
import { parseReceipt } from './parseReceipt';

const listRawTexts = (lines: string[]) => parseReceipt(lines).map(({ raw }) => raw);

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
    'Salem OR 97301 x0',
    'Regulor Price 4.99',
    'ACME SAVIINGS 0.50',
    'Normally 4.99',
    'CGST 2.5% 0.10',
    'Tomatoes 400 Pts',
    'Mon-Sat 8.00 - 22.00',
    'CHIP CARD 3.89',
    'DAIRY TOTAL 3.89',
    '11 BALONCE DUE 3.89',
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
    'OPEN CUP MUSHROOMS',
    'MERCHANT GOURMET LENTILS',
    'BIRTHDAY CARD',
    'HAM SHAVINGS',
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
    expect(listRawTexts(lines)).toEqual(['MILK', 'EGGS', 'XQ ZRBL', 'RICE', 'BREAD']);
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
    'EEEE 1234567 BAGELS 4.56',
    'BAGELS R45.60',
    'BAGELS EUR 4.56',
    'BAGELS 1,456.00',
    'BAGELS 4.56F SAVED .50',
    'BAGELS 5.00 4.50 2 9.00',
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

  test.each(['ZRBL 98F', 'ZRBL 3. F', 'ZRBL 2 49', 'ZRBL 4053 99F', '1234567 ZRBL'])(
    'keeps the unknown product "%s" for its code or the remains of its price',
    (line) => {
      expect(listRawTexts(['MILK 3.89', line])).toEqual(['MILK', 'ZRBL']);
    },
  );

  test('does not join long names when the photo misses the price column', () => {
    const names = ['Acme Standard Whole Milk 1L', 'Acme Free Range Large Eggs', 'Basmati Rice'];
    expect(listRawTexts(names)).toEqual(names);
  });

  test('does not join a long name whose price is unreadable to the name above', () => {
    const lines = ['Acme Standard Whole Milk 1L 2.00', 'Acme Free Range Large Eggs'];
    expect(listRawTexts(lines)).toHaveLength(2);
  });

  test('keeps a food whose misread price resembles a time', () => {
    expect(listRawTexts(['MILK 3.89', 'CARROTS 2:58 F'])).toEqual(['MILK', 'CARROTS']);
  });

  test('keeps an unknown, unpriced line that is printed like the products around it', () => {
    expect(listRawTexts(['MILK 3.89', 'XQ ZRBL', 'EGGS 2.00'])).toEqual(['MILK', 'XQ ZRBL', 'EGGS']);
  });

  test('drops an unknown, unpriced line that is printed unlike the products around it', () => {
    expect(listRawTexts(['MILK 3.89', 'Xq zrbl', 'EGGS 2.00'])).toEqual(['MILK', 'EGGS']);
  });

  test('keeps a product whose price is on a row with its code', () => {
    expect(listRawTexts(['Zrbl', 'SKU 123456 $3.00'])).toEqual(['Zrbl']);
  });

  test('keeps a product whose price follows a note', () => {
    expect(listRawTexts(['ZRBL', '(Normally $5.00)', '$3.70 X1 $3.70'])).toEqual(['ZRBL']);
  });

  test('joins a wrapped name although a unit price follows it', () => {
    const lines = ['2 Acme Toastie Sliced White 2.80', 'Bread 800g', '1.40 each', '1 Limes 0.30'];
    expect(listRawTexts(lines)).toEqual(['Acme Toastie Sliced White Bread 800g', 'Limes']);
  });

  test("keeps a coded food that received a neighboring row's discount", () => {
    expect(listRawTexts(['1234567 MILK 3.89', '7654321 EGGS 0.50-'])).toEqual(['MILK', 'EGGS']);
  });

  test('keeps an unknown product whose price slipped to the row above', () => {
    expect(listRawTexts(['MILK 3.89', '2.50 F', 'ZRBL'])).toEqual(['MILK', 'ZRBL']);
  });
});
