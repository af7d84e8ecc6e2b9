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
    '2) CGST@5.00%,5GSI@5.00% 0.40',
    'Norma1ly 4.00',
    '2 X P1.50/Unit 3.00',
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
    'SOFT DRINKS',
    'DAIRY & EGGS',
    'Item count: 3',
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
    'M&M',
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
