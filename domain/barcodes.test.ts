import { findBarcodeProblem, normalizeBarcode } from './barcodes';

describe('normalizeBarcode', () => {
  test.each(['042100005264', '0042100005264', '00042100005264', ' 042100005264\n', '0 42100-00526 4'])(
    'gives %j the key of its product',
    (text) => expect(normalizeBarcode(text)).toBe('0042100005264'),
  );

  test('keeps an EAN-13', () => expect(normalizeBarcode('4006381333931')).toBe('4006381333931'));

  test('pads an EAN-8', () => expect(normalizeBarcode('96385074')).toBe('0000096385074'));

  test.each([
    ['04252614', '0042100005264'],
    ['01234531', '0012300000451'],
    ['01234543', '0012340000053'],
    ['01234565', '0012345000065'],
  ])('expands the UPC-E %s to %s', (text, expected) => expect(normalizeBarcode(text)).toBe(expected));

  test('reads 8 digits that start with 0 as EAN-8 if they are not a valid UPC-E', () => {
    expect(normalizeBarcode('01234510')).toBe('0000001234510');
  });

  test('reads 8 digits that start with 1 and pass both checks as EAN-8', () => {
    expect(normalizeBarcode('12345670')).toBe('0000012345670');
  });

  test.each(['04252614', '96385074', '01234510'])('maps the key of %s to itself', (text) => {
    const key = normalizeBarcode(text);
    expect(normalizeBarcode(key)).toBe(key);
  });
});

describe('findBarcodeProblem', () => {
  test('finds none in a valid code', () => expect(findBarcodeProblem('042100005264')).toBeNull());

  test.each(['042100005265', '96385075'])('reports the check digit of %s', (text) =>
    expect(findBarcodeProblem(text)).toBe('wrong_check_digit'),
  );

  test.each(['', '12345', '04210000526x', '10042100005261'])('reports the format of %j', (text) =>
    expect(findBarcodeProblem(text)).toBe('wrong_format'),
  );
});
