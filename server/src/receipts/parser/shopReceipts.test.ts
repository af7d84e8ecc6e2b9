// Model-written receipts in the layouts of shops that are not in the evaluation set.
import { expect, test } from 'vitest';
import { parseReceipt } from './parseReceipt';

function listItems(receiptText: string) {
  return parseReceipt(receiptText.trim().split('\n')).map(
    ({ name, quantity, unit, selected }) => `${name}, ${quantity} ${unit}${selected ? '' : ', unchecked'}`,
  );
}

test('reads a Tesco receipt: a quantity column, wrapped names and Clubcard prices', () => {
  const items = listItems(`
    TESCO
    Leyton Superstore
    Any questions please visit www.tesco.com
    VAT Number: GB 220 4302 31
    1 Tesco British Semi Skimmed Milk £1.45
    2.272L, 4 Pints
    2 Tesco Chopped Tomatoes 400g £0.94
    £0.47 each
    1 Cathedral City Mature Cheddar 350g £3.75
    Cc £2.75 -£1.00
    1 Courgettes Loose £0.93
    0.412 kg @ £2.25/kg
    1 Fairy Washing Up Liquid 320ml £1.00
    Subtotal: £8.07
    Savings: -£1.00
    TOTAL: £7.07
    Card £7.07`);
  expect(items).toEqual([
    'Semi-skimmed milk, 2.272 l',
    'Chopped tomatoes, 800 g',
    'Cheddar, 350 g',
    'Courgettes, 412 g',
    'Washing-up liquid, 320 ml, unchecked',
  ]);
});

test("reads a Sainsbury's receipt: a cancelled item and a counted balance", () => {
  const items = listItems(`
    Sainsbury's
    Good food for all of us
    Vat Number : 660 4548 36
    JS S/SKIM MLK 4PT £1.45
    JS FR EGGS X12 £2.85
    *JS ORANGE JUICE 1L £1.60
    Nectar Price Saving -£0.35
    JS BASMATI RICE 1KG £1.85
    ITEM CANCELLED
    JS BASMATI RICE 1KG -£1.85
    WARBURTONS TOASTIE £1.40
    4 BALANCE DUE £6.95
    Visa DEBIT £6.95
    CHANGE £0.00`);
  expect(items).toEqual([
    'Semi-skimmed milk, 2.273 l',
    'Eggs, 12 pcs',
    'Orange juice, 1 l',
    'White bread, 1 pack',
  ]);
});

test('reads an Aldi receipt: leading item codes and counts above the product', () => {
  const items = listItems(`
    ALDI STORES
    GBP
    2 x 0.69
    44012 CUCUMBER 1.38 A
    60988 YOGURT GREEK 500G 0.95 A
    3 x 0.45
    82114 BEANS BAKED 1.35 A
    701233 TOILET TISSUE 9PK 3.29 B
    Subtotal 6.97
    Total 6.97
    7 Items`);
  expect(items).toEqual([
    'Cucumber, 2 pcs',
    'Greek yogurt, 500 g',
    'Baked beans, 3 pack',
    'Toilet tissue, 9 pcs, unchecked',
  ]);
});

test('reads a Lidl receipt: counts on the product line, and £ misread as a letter', () => {
  const items = listItems(`
    LiDL
    VAT NO. GB350396892
    Red Onions 1kg 0.95 A
    Mozzarella 2 x f0.69 1.38 A
    Lidl Plus Coupon -0.20
    Bananas Loose 0.77 A
    0.856 kg @ f0.90/kg
    Cashew Nuts 200g 1.49 A
    TOTAL 4.39
    CARD 4.39`);
  expect(items).toEqual(['Red onions, 1 kg', 'Mozzarella, 2 pack', 'Bananas, 856 g', 'Cashew nuts, 200 g']);
});

test('reads a Costco receipt: instant savings and a void', () => {
  const items = listItems(`
    COSTCO WHOLESALE
    Member 111800000000
    E 1068083 KS ORG EGGS 24CT 7.99
    E 27003 STRAWBERRIES 5.99
    0000312345 /27003 1.50-
    E 1058619 KS EVOO 2L 18.99
    E 55992 BNLS CHKN THIGH 22.41
    VOID
    E 55992 BNLS CHKN THIGH 22.41-
    512599 KS PAPER TOWEL 19.99 A
    SUBTOTAL 51.46
    TAX 1.80
    **** TOTAL 53.26
    XXXXXXXXXXXX0000 CHIP Read
    AMOUNT: $53.26`);
  expect(items).toEqual([
    'Eggs, 24 pcs',
    'Strawberries, 1 pack',
    'Extra-virgin olive oil, 2 l',
    'Paper towels, 1 pack, unchecked',
  ]);
});

test('reads a Kroger receipt: bundle prices and weights above the product', () => {
  const items = listItems(`
    Kroger
    Your cashier was CHEC 502
    KROGER PLUS CUSTOMER *******0000
    KRO SR CREAM 16OZ PC 1.99 F
    SC KROGER SAVINGS 0.50
    1 @ 3/5.00
    KRO SHRD MOZZ 1.67 F
    1.84 lb @ 1.49 /lb
    WT TOMATO ROMA 2.74 F
    2 @ 0.49
    LIMES 0.98 F
    TAX 0.00
    **** BALANCE 7.38
    MASTERCARD 7.38`);
  expect(items).toEqual(['Sour cream, 473 ml', 'Mozzarella, 1 pack', 'Roma tomatoes, 835 g', 'Limes, 2 pcs']);
});

test('reads a Safeway receipt: departments and two price columns', () => {
  const items = listItems(`
    SAFEWAY
    Store 1490 Dir Pat Doe
    GROCERY
    2113030000 SIG BLK BEANS 1.49 0.99 S
    Member Savings -0.50
    CRV SFTDK SNGL NTX 0.05 S
    REFRIG/FROZEN
    LUCERNE BTR UNSLTD 4.99 S
    Regular Price 5.99
    PRODUCE
    3 QTY AVOCADOS 4.50 S
    GEN MERCHANDISE
    BIC CLASSIC 2.49 T
    TAX 0.22
    **** BALANCE 13.24`);
  expect(items).toEqual([
    'Black beans, 1 pack',
    'Unsalted butter, 1 pack',
    'Avocados, 3 pcs',
    'Razors, 1 pack, unchecked',
  ]);
});

test('reads a Publix receipt: prices on the line below the name', () => {
  const items = listItems(`
    Publix
    Store Manager: Pat Doe
    PEPPERS GREEN BELL
    0.62 lb @ 2.49/ lb 1.54 F
    BARILLA PENNE
    2 @ 2 FOR 3.00 3.00 F
    You Saved 0.98
    PUB HLF GAL WHL MLK 2.79 F
    FAGE TOTAL 0% 1.50 F
    Promotion -1.50 F
    Order Total 7.33
    Sales Tax 0.00
    Grand Total 7.33`);
  expect(items).toEqual([
    'Green bell peppers, 281 g',
    'Penne, 2 pack',
    'Whole milk, 1.893 l',
    'Greek yogurt, 1 pack',
  ]);
});

test('reads a Woolworths receipt: marks before the name and Qty lines', () => {
  const items = listItems(`
    Woolworths
    TAX INVOICE - ABN 88 000 000 000
    Description $
    Capsicum Red
    0.284 kg NET @ $9.90/kg 2.81
    ^WW Beef Mince 500g 7.00
    #Arnotts Tim Tam Original 200g
    Qty 2 @ $4.50 each 9.00
    4 SUBTOTAL $18.81
    TOTAL $18.81
    EFT $18.81`);
  expect(items).toEqual(['Red capsicum, 284 g', 'Beef mince, 500 g', 'Chocolate biscuits, 400 g']);
});

test('reads a German receipt: decimal commas and a deposit', () => {
  const items = listItems(`
    MARKT AM RING
    Tel. 030 000000
    EUR
    VOLLMILCH 1L 2,18 B
    2 Stk x 1,09
    BANANEN 1,47 B
    0,738 kg x 1,99 EUR/kg
    PFAND 0,25 A
    BUTTER 250G 2,29 € B
    LAUGENECKE 0,79 B
    SUMME EUR 6,98
    Geg. BAR EUR 10,00`);
  expect(items).toEqual(['Whole milk, 2 l', 'Bananas, 738 g', 'Butter, 250 g', 'Soft pretzels, 1 pack']);
});
