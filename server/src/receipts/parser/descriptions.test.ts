import { describe, expect, test } from 'vitest';
import { parseReceipt } from './parseReceipt';

const listRawTexts = (lines: string[]) => parseReceipt(lines).map(({ raw }) => raw);

describe('descriptions', () => {
  test.each(['PERDUE', 'COUNTRY TIME'])('keeps the brand %s, which holds keywords', (brand) => {
    expect(listRawTexts([`${brand} 3.49 F`])).toEqual([brand]);
  });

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
    'BAGELS 4.56 20%',
    'BAGELS 2/$6.00 $3.00 F',
    '000000000004011 BAGELS 4.56',
    'BAGELS EUR 4.56',
    'BAGELS 1,456.00',
    'BAGELS 4.56F SAVED .50',
    'BAGELS 5.00 4.50 2 9.00',
    'BAGELS 0.5000@ $9.12 KG= $4.56',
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

  test.each(['ZRBL 98F', 'ZRBL 3. F', 'ZRBL 2 49', 'ZRBL $1199F', 'ZRBL 4053 99F', '1234567 ZRBL'])(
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

  test('takes an unknown, unpriced line for a heading on a receipt that has headings', () => {
    expect(listRawTexts(['DAIRY', 'MILK 3.89', 'XQ ZRBL', 'RICE 2.00'])).toEqual(['MILK', 'RICE']);
  });

  test('keeps a product whose price is on a row with its code', () => {
    expect(listRawTexts(['Zrbl', 'SKU 123456 $3.00'])).toEqual(['Zrbl']);
  });

  test('keeps a product whose price follows its barcode', () => {
    expect(listRawTexts(['ZRBL', 'Barcode: 6280000012345', '3.70'])).toEqual(['ZRBL']);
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
