// The words that mark a line as something other than a product. Recognition loses spaces, so
// each pattern that has no \b is matched against the line's letters alone.
import type { Category } from '../../../../domain';

const joinAlternatives = (words: string): string => words.trim().split(/\s+/).join('|');

/** A shorter keyword with a replaced letter is part of other words: "CRV" and "CRUST". */
const MIN_MISREAD_KEYWORD_LENGTH = 5;

const MISREADINGS = new Map(Object.entries({ G: 'GQS', I: 'ILT', M: 'HMN', N: 'HMN', O: 'DO', V: 'UV' }));

/** Extends the keywords in `pattern` to the capitals that the engine confuses on till fonts: "SAUINGS". */
const allowMisreadLetters = (pattern: string): string =>
  pattern.replace(/[A-Z]+/g, (keyword) =>
    keyword.length < MIN_MISREAD_KEYWORD_LENGTH
      ? keyword
      : keyword.replace(/[GIMNOV]/g, (letter) => `[${MISREADINGS.get(letter)}]`),
  );

/** Returns a pattern that matches any of `keywords` with misread letters, and one more replaced, added or lost. */
function allowOneError(keywords: string): string {
  function listVariants(keyword: string): string[] {
    const letters = [...keyword].map((letter) => `[${MISREADINGS.get(letter) ?? letter}]`);
    return letters.map((letter, index) => letters.with(index, `(?:.${letter}?)?`).join(''));
  }
  return `(?:${keywords.trim().split(/\s+/).flatMap(listVariants).join('|')})`;
}

/** A line made of these words alone is no product; "CASHEWS" and "FAGE TOTAL" are products. */
const BOOKKEEPING_WORDS = joinAlternatives(`
  ACCOUNT AMOUNT AMT ANY AUD BACK BAG BAGS BAL BALANCE BEFORE BETRAG BUY CAD CARD CARTE CASH CC CHANGE
  CHARGE CHECK CITY COUNTY CREDIT DEAL DEBIT DESCRIPTION DUE EA EACH EFT EUR EURO FEE FOR GBP GET GIFT GOODS
  GRAND GROSS GST HST INC INCL INCLUDED INCLUDES INCLUDING ITEM ITEMS KG LB LIMIT LMT LOCAL MANUAL MWST NET NO
  NOW NUMBER OF OFF OFFER ORDER PAID PAY PAYER PAYMENT PER POINTS PRICE PROMO PST PTS PURCHASE
  QST QTY RATE REDUCED REG ROUNDING SALE SALES SAVE SCALE SOLD STATE STORE SUB SUMME TARE TAX TAXABLE
  TAXES TEBETALEN TENDER TENDERED THE TO TOTAAL TOTAL TOTALE TPS TTC TVA TVQ UNIT USD VAT WAS WEIGHT WT YOU
  YOUR ZAHLEN ZU BONUS CIRCLE CLEAR DEP DISC MVP SC TX [AO]TY CGST SGST IGST CESS ROUND NETT NORMALLY REGULAR
  RETAIL ORIGINAL RRP MRP MSRP REFUND RETURN VALUE COMPARABLE LESS EXCL ADJ ADJUSTMENT AFTER TIP SERVICE UPI NETS
  COUNT FINAL TEMP DROP RECYCLE ENVIRO LEVY RABAIS WITH
`);
export const BOOKKEEPING_LINE = new RegExp(`^(?!PERDUE$)(?:${BOOKKEEPING_WORDS})+$`);

/** The labels on a row that holds the code and the price of the product above: "SKU 123456 3.00". */
export const PRODUCT_DETAIL = /^(?:(?:SKU|UPC|PLU|EAN|HSN|BARCODE|CODE|ITEM|QTY|PRICE|PCS)+|ITEMTOTAL)$/;

/** A faded "TOTAL", or one beside an item count with anything between them. */
export const GARBLED_TOTAL =
  /^(?:[TI]?[OUDQ][TI]AL|[TI]O[TI]A[LI]?|TO.AL|TOT.L|.?ALANCE(?:DUE)?)$|^[TI]OTAL.*ITEMS?$/;
export const SUBTOTAL =
  /SU[BER][TI].[TI]A|UBTOTA|SUB[TI][OD][TIL]?AL|SUBTOT|SU.TOT+A|ZWISCHENSUMME|SOUSTOTAL/;
export const TOTAL = /TOTAL|TOTAAL|BAL|SUMME|TOPAY|AMOUNTDUE|ZUZAHLEN|PAYER|TEBETALEN/;

export const PAYMENT_WORD =
  /\b(?:CASH|(?<!(?:BIRTHDAY|BDAY|GREETINGS?|XMAS|CHRISTMAS) )CARD|VISA|AMEX|DISCOVER|MAESTRO|DEBIT|CREDIT|EBT|APPR|ACCT|ACCOUNT|TERMINAL|MERCHANT)\b|\b(?:AUTH|REF|SEQ)\W*(?:\w?\d|NO\b|CODE|$)|[*X#]{4,} ?\d{3,}|\bAID\W*A\d|(?<!\d)[1-9]\d{14}/;

/** A means of payment alone on its line. With an amount, it ends the products. */
export const TENDER =
  /^(?:US|EFT)?(?:CASH|DEBIT|CREDIT|[UV]ISA|MASTER|AMEX|DISCOVER|EFTPOS|INTERAC)(?:DEBIT|CREDIT)?(?:CARD)?(?:TEND|TENDER|TENDERED|PAYMENT)?$/;

/** The fields of a chip card transaction: "TVR 0000008000". */
export const CARD_FIELD = /^(?:TVR|IAD|TSI|ARQC|AAC|ARC|TC|MID|TID|RRN|STAN)[ :#]{0,3}(?=[A-F]?\d)[\dA-F]{4}/;

export const PAYMENT_OR_ADJUSTMENT = new RegExp(
  allowMisreadLetters(
    joinAlternatives(`
    MASTERCARD AMERICANEXPRESS EFTPOS CONTACTLESS GIROCARD KARTENZAHLUNG PAYPAL APPLEPAY GOOGLEPAY APPROV
    CARDHOLDER PAYMENT CHANGEDUE CASHTEND DEBITTEND CARDTEND CHECKTEND ^TEND$ SALESTAX TOTALTAX FOODTAX
    SAVING SAVED YOUSAVE YOUPAY COUPON DISCOUNT PROMOTION VOUCHER MULTIBUY MARKDOWN RABATT REMISE KORTING
    (?<!CRIS|SMART)PRICE$ SMARTSHOPPER XTRASAVE FUELSAVER PRICEEA REGULARPRIC PRICECUT PRICEREDUC CLUBCARD NECTARPRICE
    NECTARCARD LIDLPLUS FLYBUYS REWARD LOYALTY FUELPOINTS BONUSBUY PRIMEEXTRA BUYGET DONATION
    DEPOSIT PFAND REDEMPTION BAGFEE BAGCHARGE BAGREFUND ^CRV ^CAREDEMP ^TAX ^TARE ^MFRCPN
    ECPN ^CPN MPERKS ^INSTSV ^TPD ^ARCP ^EHC ^(?:..)?CRF$ ECOFEE ECOLOGYFEE ENVIROFEE ENVIRONMENTFEE RECYCLINGFEE BOTTLEDEP
    BTLDEP SURCHARGE MEALDEAL ^SPECIALOFFER ^ONSALE ROLLBACK ^ROUNDUP AIRMILES OPTIMUM POINTSEARNED STAMPEARN BONUSPOINTS
    TARGETCIRCLE REDCARD CARTWHEEL MORECARD MYWAITROSE INTERAC AGERESTRICT AGEVERIF CONFIRMED VERIFIED ^EAOR ^SAVE(?!RS|LOY|MART|ALOT)
    ^SPECIALS$ BAGCHR?G BAGTAX BUYSAVE MEGAEVENT FOODSTAMP INSTSV HANDLING POINTS$ REDUCEDITEM PRICEMATCH
    MEMBERPRIC STORECPN MFGCPN VENDORCPN DIGITALCPN FORUSAV FORUSTORE PERSONALIZED STAFFDISC COLLEAGUEDISC TEAMDISC
    MIXMATCH MIXANDMATCH LINKSAVE CONTAINERFEE BEVERAGEFEE CHECKOUTBAG BOTTLERETURN ORIGINALPRIC PRICEPLUS THANKYOU ^..DEP(?:PK)?$
  `),
  ),
);

/** These two apply only to a line that names no food and has no item code. */
export const MISREAD_TOTAL = new RegExp(
  `^.{0,2}${allowOneError(`
    BALANCE BALANCEDUE BALANCETOPAY TOTALTOPAY TOTALDUE TOTALAMOUNT AMOUNTDUE AMOUNTPAID NETAMOUNT GRANDTOTAL
  `)}.?$`,
);
export const MISREAD_ADJUSTMENT = new RegExp(
  allowOneError(`
    SAVINGS YOUSAVED REGULARPRICE PRICEYOUPAY DISCOUNT DEPOSIT PROMOTION TAREWEIGHT SALESTAX SUBTOTAL NORMALLY
    INCLUDES CUSTOMER DESCRIPTION
  `),
);

/** Dates, times, telephone numbers, web addresses and registration numbers. */
export const STORE_DETAILS =
  /\d{1,2}([/.-])\d{1,2}\1\d{2,4}|\d:\d\d(?!\d{3})|\d\.\d\d ?(?:[AP]M\b|- ?\d\d?\.\d\d$)|\d ?PTS$|\d{3}[-.)] ?\d{3}[-.]\d{4}|\bGB ?\d{3}|WWW\.|\.COM\b|\.CO\.UK|TELEPHONE|^ST\W?\d.*(?:TE|TR)\W{0,2}\d|^TIME ?\d|TIME ?:|\b(?:TEL|PHONE|FAX|ABN|[UV]AT|CASHIER|[MHN]E[MHN]BER(?!'?S)|[MHN]A[MHN]AGER|OPEN(?! NAT| SAND)|HOURS|HRS|GSTIN|RECEIPT|INVOICE|TRANS|TRANSACTION)\b/;

/** Marks a street address, which may name a food or end in a number that resembles an item code. */
export const STREET =
  /\b(?:STREET|ST|R[O0]AD|RD|AVENUE|AVE|BLVD|DRIVE|LANE|WAY|HIGHWAY|HWY|PKWY|PARKWAY|TURNPIKE|TPKE|FREEWAY|BOULEVARD|BROADWAY|TERRACE|PARADE|SUITE|PLAZA|MALL|CENTER|CENTRE)\b/i;

/** A whole address line, whose street number may resemble a price: "20 W.18th St.". */
export const NUMBERED_STREET = new RegExp(String.raw`^\d+\W.*${STREET.source}\W*$`, 'i');

/** A state and a ZIP code, which resembles a price or an item code: "Salem OR 97301". */
export const STATE_AND_ZIP_CODE =
  /\b(?:A[KLRZ]|C[AOT]|D[CE]|FL|GA|HI|I[ADLN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|O[HKR]|PA|RI|S[CD]|T[NX]|UT|V[AT]|W[AIVY])[., ]{1,2}\d{5}(?:-\d{4})?(?: [^.,]{1,4})?$/;

/** A British or Canadian postal code at the end of an address. */
export const POSTAL_CODE =
  /\b(?:[A-Z]{1,2}\d[A-Z\d]? \d(?!PK|LB|PT|QT|DZ)[ABD-HJLNP-UW-Y]{2}|[A-Z]\d[A-Z] ?\d[A-Z]\d)$/;

/** A notice between rows of stars: "***** Bottom of basket *****". */
export const BANNER = /^[*+=#]{4}.*[*+=#]{4}$/;

/** The sales tax, which follows the products. */
export const TAX = /^(?:SALES|TOTAL|STATE|FOOD)?(?:[IT]AX(?:ES)?|GST|HST|VAT)$/;

/** "TAX" with one misread letter. It applies only to a line that names no food and has no item code. */
export const MISREAD_TAX = /^(?:T.X|TA[^BGNP])$/;

/** A weight and its unit price, with a misread digit or mark: "0.41/ kg NEI @ $2.50/kg". */
export const PRICE_PER_WEIGHT_LINE = /^\d[^A-Z]*(?:KG|[L1I]B) ?[A-Z]{0,3} ?@/;

/** A tax rate that heads a group of products: "CGST @9.00%". */
export const TAX_RATE = /@ ?\d\d?(?:\.\d\d?)?%/;

/** The count of the products, which follows them: "Items: 13 Qty: 15". */
export const ITEM_COUNT = /^(?:NO\.? ?OF ?|TOTAL ?)?ITE[MN](?:S| ?COUNT)\W{0,3}\d/;

/** A discount that has no minus sign: "Staff 10% off 0.30". */
export const PERCENT_OFF = /\d ?% ?[O0]FF\b/;

/** An offer that the till prints below the products that qualify: "Crisps 2 for 3". */
export const MULTIBUY_OFFER = /\d ?FOR ?[$£]?\d[\d.]{0,4}$/;

/** The headings of a table of products: "Item Qty Price Total". */
export const COLUMN_HEADINGS =
  /^(?:PRODUCT|ITEM|DESCRIPTION|NAME|UNIT|QTY|QUANTITY|RATE|PRICE|AMOUNT|TOTAL){3}/;

/** A department heading with its number: "27-PRODUCE". */
export const NUMBERED_HEADING = /^\d\d-[^\d]+$/;

export const VOID_MARKER =
  /\b(?:(?:ITEM|LINE) ?)?(?:VOID(?:ED)?|CA\wCELL?ED|CANCEL|STORNO|CORRECTION)(?: ?(?:LAST|PREVIOUS))?(?: ?(?:ENTRY|ITEM|LINE))?\b/i;

const DEPARTMENT_WORDS: [Category | null, string][] = [
  ['produce', 'PRODUCE FRUITVEG FRUITANDVEG FRUITS?(?:AND)?VEGETABLES'],
  ['dairy', 'DAIRY'],
  ['meat', 'MEAT MEATS POULTRY'],
  ['seafood', 'SEAFOOD SEAFOODFISH'],
  ['bakery', 'BAKERY BAKESHOP BAKEDGOODS COMMERCIAL INSTORE'],
  ['frozen', '[EF]ROZEN FROZENFOOD FROZENFOODS'],
  ['beverages', 'BEVERAGES SOFTDRINKS LIQUOR BEERWINE WINESPIRITS'],
  [
    'household',
    `GM HBA HBC GENERAL GEN MERCHANDISE PHARMACY HEALTH BEAUTY COSMETICS HOME HOUSEHOLD CLEANING
     SUPPLIES APPAREL CLOTHING ELECTRONICS TOYS PET PETS NONFOOD FLORAL STATIONERY LAUNDRY KITCHEN BABY SEASONAL
     BODYCARE PERSONALCARE PAPERGOODS PAPERPRODUCTS VITAMINS NONEDIBLE GROCNONEDIBLE`,
  ],
  [
    null,
    `GROCERY GROCERIES DELI DELICATESSEN CHEESESHOP CHILLED REFRIG REFRIGERATED MISCELLANEOUS BULK NATURALFOODS
     PREPAREDFOODS HOMEMEALREPLACEMENT SERVICEDELI SPECIALTY AMBIENT SNACKS PANTRY CANNEDGOODS DRYGOODS
     NONTAXABLE TAXABLE`,
  ],
];

const HEADING_WORDS = joinAlternatives(
  `AND CARE CLOSET EGGS FISH FOODS? DEPT DEPARTMENT ${DEPARTMENT_WORDS.map(([, words]) => words).join(' ')}`,
);

/** The total of one department: "PRODUCE TOTAL". */
export const DEPARTMENT_TOTAL = new RegExp(`^(?:(?:${HEADING_WORDS})+TOTAL|TOTAL(?:${HEADING_WORDS})+)$`);

/** Department headings, with the category of the products beneath them. */
export const DEPARTMENTS = DEPARTMENT_WORDS.map(([category, words]) => ({
  category,
  pattern: new RegExp(`^(?:FRESH|AND)?(?:${joinAlternatives(words)})(?:${HEADING_WORDS})*$`),
}));
