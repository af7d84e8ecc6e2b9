import { expect, test } from 'vitest';
import { parseReceipt } from './parseReceipt';

const listRawTexts = (lines: string[]) => parseReceipt(lines).map(({ raw }) => raw);

const PRODUCT_NAMES = ['MILK', 'EGGS', 'RICE', 'BREAD', 'LIMES'];
const PRODUCT_LINES = PRODUCT_NAMES.map((name) => `${name} 2.00`);

test.each(['TOTAL 9.00', 'SUBTOTAL 3.89', 'VISA 25.00', 'TOTAL NUMBER OF SCANNED ITEMS= 1'])(
  'keeps several new foods below "%s"',
  (line) => {
    expect(listRawTexts(['MILK 3.89', line, 'EGGS 2.00', 'RICE 1.00', 'TOTAL 6.89'])).toEqual([
      'MILK',
      'EGGS',
      'RICE',
    ]);
  },
);

test('keeps several new coded products below a total', () => {
  const lines = ['1234567 MILK 3.89', 'TOTAL', '2345678 ZRBL 2.00', '3456789 XQZL 1.00'];
  expect(listRawTexts(lines)).toEqual(['MILK', 'ZRBL', 'XQZL']);
});

test('drops a list of savings that repeats the products below the total', () => {
  const lines = ['MILK 3.89', 'EGGS 2.00', 'TOTAL 5.89', 'MILK 0.20', 'EGGS 0.30'];
  expect(parseReceipt(lines)).toMatchObject([{ quantity: 1 }, { quantity: 1 }]);
});

test('drops the offers between a subtotal and a smaller total', () => {
  const lines = ['MILK 3.89', 'SUBTOTAL 3.89', 'PIZZA 0.50', 'CRISPS 0.20', 'TOTAL 3.19'];
  expect(listRawTexts(lines)).toEqual(['MILK']);
});

test('takes an unreadable line that is close to the sum of many prices for the total', () => {
  expect(listRawTexts([...PRODUCT_LINES, 'XQZL 10.70', 'ZRBL 20.00'])).toEqual(PRODUCT_NAMES);
});

test('keeps the new foods below a price that is close to the sum by chance', () => {
  const lines = [...PRODUCT_LINES, 'XQZL 10.70', 'HAM 3.00', 'BUTTER 2.00'];
  expect(listRawTexts(lines).slice(-2)).toEqual(['HAM', 'BUTTER']);
});

test('keeps a price that is close to the sum when the total is readable', () => {
  expect(listRawTexts([...PRODUCT_LINES, 'XQZL 10.70', 'TOTAL 20.70'])).toContain('XQZL');
});

test('drops an address that ends in a misread price', () => {
  expect(listRawTexts(['20 MILL ROAD 0.02', 'MILK 3.89'])).toEqual(['MILK']);
});

test('drops an address that names foods above the opening hours', () => {
  const header = ['THE OLIVE', 'CHEDDAR', 'SANDWICH', 'OPENING HOURS'];
  expect(listRawTexts([...header, ...PRODUCT_LINES])).toEqual(PRODUCT_NAMES);
});

test('does not take a street number for the price of the shop', () => {
  expect(listRawTexts(['FERNHILL MARKET', '20 W.18th St.', ...PRODUCT_LINES])).toEqual(PRODUCT_NAMES);
});

test.each(['Items: 5 Qty: 5', 'Het Anount 30.00'])('ends the products at "%s"', (line) => {
  expect(listRawTexts([...PRODUCT_LINES, line, 'Zrbl Xq 4.00'])).toEqual(PRODUCT_NAMES);
});

test('takes the letters on a price row for a code', () => {
  const lines = ['MILK', '$2.00', 'EGGS', '$2.00', 'RICE', '$2.00', 'LIMES', 'xqz $0.50 $2.00'];
  expect(listRawTexts(lines)).toEqual(['MILK', 'EGGS', 'RICE', 'LIMES']);
});

test.each(['TAX 0.40', 'TAK 0.40', '03/14/26 10:15'])(
  'drops the unknown lines below "%s" when the total is unreadable',
  (line) => {
    expect(listRawTexts(['MILK 3.89', 'EGGS 2.00', line, 'XQZL 6.29', 'ZRBL 20.00'])).toEqual([
      'MILK',
      'EGGS',
    ]);
  },
);

test('keeps an unknown product between a tax and a later food', () => {
  expect(listRawTexts(['MILK 3.89', 'TAX 0.40', 'XQZL 6.29', 'EGGS 2.00'])).toEqual(['MILK', 'XQZL', 'EGGS']);
});

test('drops an unreadable line that has the price of the total', () => {
  expect(listRawTexts([...PRODUCT_LINES, 'XQZL 10.70', 'TOTAL 10.70'])).toEqual(PRODUCT_NAMES);
});

test('keeps a single unknown product that has the price of the total', () => {
  expect(listRawTexts(['XQZL 10.70', 'TOTAL 10.70'])).toEqual(['XQZL']);
});

test('starts at a food with a garbled price above the first heading', () => {
  expect(listRawTexts(['CHEDDAR 599 F', 'DAIRY', 'MILK 3.89'])).toEqual(['CHEDDAR', 'MILK']);
});
