// Generates requests from openapi.json: values of each schema, and the same values with one part broken.
import fc from 'fast-check';
import { addDays } from '../../../domain';
import { FAKE_OVEN_ADDRESS } from '../../dev/fakeOvens';
import { createSchemaOrgRecipe, toJsonBytes } from './recipeFiles';
import { TOMORROW } from './sampleRequests';

/** Few enough that operations repeat an id and refer to each other's rows. */
export const ROW_IDS = [1, 2, 3, 4].map((digit) => `00000000-0000-4000-8000-00000000000${digit}`);

const NAMES = ['milk', 'Milk', 'eggs', 'Home', 'shakshuka', 'household', '2 kg potatoes', 'mia@example.com'];
const UNUSUAL_TEXTS = [
  ...['', ' ', '\n', '\u0301', '\u202e', '🥕', '👩‍👩‍👧', 'İß', '__proto__', 'constructor', 'null', 'NULL'],
  ...[
    "'); --",
    '%',
    '\\',
    '\\u0000',
    '{a,"b"}',
    '$1',
    '../..',
    '<b>',
    '0030000010402',
    '123456',
    '+12025550100',
  ],
];
const DATES = [TOMORROW, TOMORROW, addDays(TOMORROW, 1), '1000-01-01', '2028-02-29', '2999-12-31'];
const NUMBERS = [0, 1, 2, 3, 0.5, 0.001, 0.0004, 1e-320, 0.1 + 0.2, 999_999.999, 2 ** 31, 2 ** 53 - 1, 1e308];

/** JSON texts, because `JSON.stringify` can write neither an overflowing number nor a `__proto__` key. */
const BROKEN_JSON_VALUES = [
  ...['"a\\u0000b"', '"\\ud800"', '"2027-02-30"', '"0000-01-01"', '""', `"${'🥕'.repeat(3000)}"`],
  ...['1e999', '-1', '-0', '1e-999', '1.5', '9007199254740993', 'null', 'true', '[]', '[null]', '{}'],
  ...['{"__proto__":{"isPublic":true}}', '{"toString":1}', '['.repeat(5000) + ']'.repeat(5000), '{"a":'],
];
const BROKEN_URL_VALUES = [
  '%00',
  '%ED%A0%80',
  '%',
  '2027-02-30',
  '1e999',
  '-1',
  '__proto__',
  'x'.repeat(3000),
];
const BROKEN_VALUE_MARKER = '<broken>';

function generateText(name, { format, pattern = '', minLength = 0, maxLength = 2000 }) {
  if (name === 'mutationId') return fc.noShrink(fc.noBias(fc.uuid()));
  if (name === 'address') return fc.constantFrom(FAKE_OVEN_ADDRESS, ...UNUSUAL_TEXTS);
  if (format === 'uuid') return fc.constantFrom(...ROW_IDS);
  if (format === 'date') return fc.constantFrom(...DATES);

  const isValid = (text) =>
    new RegExp(pattern, 'u').test(text) && [...text].length >= minLength && [...text].length <= maxLength;
  const usualTexts = /^id$|Ids?$/.test(name) ? [...ROW_IDS, 'shakshuka', 'household'] : NAMES;
  const unusualTexts = [
    ...UNUSUAL_TEXTS,
    ...['x', '🥕', '한'].map((character) => character.repeat(maxLength)),
  ];
  const choices = [usualTexts, usualTexts, usualTexts, unusualTexts]
    .map((texts) => texts.map((text) => text.padEnd(minLength, 'x')).filter(isValid))
    .filter((texts) => texts.length > 0)
    .map((texts) => fc.constantFrom(...texts));
  return choices.length > 0 ? fc.oneof(...choices) : fc.string();
}

function generateNumber(isInteger, { minimum = -1e308, exclusiveMinimum = -Infinity, maximum = 1e308 }) {
  const numbers = [...NUMBERS, minimum, maximum].filter(
    (value) =>
      value >= minimum &&
      value > exclusiveMinimum &&
      value <= maximum &&
      (!isInteger || Number.isInteger(value)),
  );
  return fc.oneof(fc.constantFrom(...numbers.slice(0, 2)), fc.constantFrom(...numbers));
}

function generateObject({ properties = {}, required = [] }) {
  // A generated householdId would get most requests refused before they reach the database.
  const entries = Object.entries(properties)
    .filter(([name]) => name !== 'householdId')
    .map(([name, schema]) => [name, generateValue(name, schema)]);
  return fc.record(Object.fromEntries(entries), { requiredKeys: required });
}

/** Generates values that satisfy `schema`. `name` is that of the enclosing property. */
function generateValue(name, schema) {
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  const branches =
    schema.anyOf ??
    schema.oneOf ??
    (Array.isArray(schema.type) && schema.type.map((type) => ({ ...schema, type })));
  if (branches) return fc.oneof(...branches.map((branch) => generateValue(name, branch)));

  switch (schema.type) {
    case 'object':
      return generateObject(schema);
    case 'array':
      return fc.array(generateValue(name, schema.items), {
        minLength: schema.minItems ?? 0,
        maxLength: Math.min(schema.maxItems ?? 3, 3),
      });
    case 'string':
      return fc.oneof(
        generateText(name, schema),
        ...(schema.examples ?? []).map((text) => fc.constant(text)),
      );
    case 'integer':
    case 'number':
      return generateNumber(schema.type === 'integer', schema);
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return fc.jsonValue({ maxDepth: 2 });
  }
}

/** Serializes `value` with `brokenJson` in place of one nested value. */
function serializeBroken(value, nodeIndex: number, brokenJson: string): string {
  let nodeCount = 0;
  JSON.stringify(value, (_key, node) => (nodeCount++, node));
  let remainingCount = nodeIndex % nodeCount;
  return JSON.stringify(value, (_key, node) => (remainingCount-- === 0 ? BROKEN_VALUE_MARKER : node)).replace(
    `"${BROKEN_VALUE_MARKER}"`,
    () => brokenJson,
  );
}

function generateJson(schema, isBroken: boolean) {
  const values = generateValue('', schema);
  if (!isBroken) return values.map((value) => JSON.stringify(value));
  return fc
    .tuple(values, fc.nat(1000), fc.constantFrom(...BROKEN_JSON_VALUES))
    .map((parts) => serializeBroken(...parts));
}

function generateUrlValue(name, schema, isBroken: boolean) {
  // A valid wait would only slow the test down.
  const encodedValues =
    name === 'waitMs' ? fc.constant('1') : generateValue(name, schema).map(encodeURIComponent);
  return isBroken ? fc.oneof(encodedValues, fc.constantFrom(...BROKEN_URL_VALUES)) : encodedValues;
}

/** Generates `name=value` pairs. A broken form also omits and repeats names. */
function generateForm(fields: { name: string; schema: object; required?: boolean }[], isBroken: boolean) {
  const pairs = fields.map(({ name, schema, required }) =>
    fc.array(
      generateUrlValue(name, schema, isBroken).map((value) => `${name}=${value}`),
      {
        minLength: required && !isBroken ? 1 : 0,
        maxLength: isBroken ? 2 : 1,
      },
    ),
  );
  return fc.tuple(...pairs).map((lists) => lists.flat().join('&'));
}

function generateUrl({ path, parameters }, isBroken: boolean) {
  const segments = path.split('/').map((segment) => {
    const parameter = parameters.find(({ name }) => segment === `{${name}}`);
    return parameter ? generateUrlValue(parameter.name, parameter.schema, isBroken) : fc.constant(segment);
  });
  const query = generateForm(
    parameters.filter((parameter) => parameter.in === 'query'),
    isBroken,
  );
  return fc.tuple(fc.tuple(...segments), query).map(([parts, search]) => `${parts.join('/')}?${search}`);
}

function generateUpload({ properties }, isBroken: boolean, image: Buffer) {
  const recipeFile = toJsonBytes(
    createSchemaOrgRecipe({ name: 'Leek\0 soup \ud800', totalTime: 'PT1e999M' }),
  );
  const files = fc.oneof(
    fc.constantFrom(image, recipeFile, image.subarray(0, 300), Buffer.alloc(0)),
    fc.uint8Array(),
  );
  const fieldNames = fc.constantFrom(...Object.keys(properties), ...(isBroken ? ['__proto__'] : []));
  const endings = fc.constantFrom('\r\n--boundary--\r\n', ...(isBroken ? ['', '\r\n--boundary\r\n'] : []));
  return fc.tuple(fieldNames, files, endings).map(([fieldName, bytes, ending]) => {
    const head = `--boundary\r\nContent-Disposition: form-data; name="${fieldName}"; filename="🥕"\r\n\r\n`;
    return Buffer.concat([Buffer.from(head), bytes, Buffer.from(ending)]);
  });
}

function generateBody({ method, content }, isBroken: boolean, image: Buffer) {
  if (method === 'GET') return fc.constant({});
  const [mediaType, { schema }] = Object.entries(content ?? {})[0] ?? ['application/json', { schema: {} }];
  const withType = (payloads, contentType = mediaType) =>
    payloads.map((payload) => ({ payload, headers: { 'content-type': contentType } }));

  if (mediaType === 'application/json') return withType(generateJson(schema, isBroken));
  if (mediaType === 'multipart/form-data') {
    return withType(generateUpload(schema, isBroken, image), `${mediaType}; boundary=boundary`);
  }
  const fields = Object.entries(schema.properties ?? {}).map(([name, fieldSchema]) => ({
    name,
    schema: fieldSchema,
    required: true,
  }));
  return withType(generateForm(fields, isBroken));
}

/** Generates `inject` options for `operation`, one of `OPERATIONS`. `image` is a valid upload. */
export function generateRequest(operation, isBroken: boolean, image: Buffer) {
  return fc
    .tuple(generateUrl(operation, isBroken), generateBody(operation, isBroken, image))
    .map(([url, body]) => ({ method: operation.method, url, ...body }));
}
