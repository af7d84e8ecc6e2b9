// Builds requests from openapi.json, so that a test covers every route without naming it.
import { randomUUID } from 'node:crypto';
import { addDays, getCalendarDate } from '../../../domain';
import document from '../../openapi.json';

const ID_PLACEHOLDER = '<id>';
export const TOMORROW = addDays(getCalendarDate(Date.now(), 'UTC'), 1);
const PATTERN_CANDIDATES = ['0030000010402', 'sample', 'sample.webp', 'https://example.com/', 'household'];

export const OPERATIONS = Object.entries(document.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, { security, parameters = [], requestBody }]) => ({
    name: `${method.toUpperCase()} ${path}`,
    method: method.toUpperCase(),
    path,
    isPublic: security.length === 0,
    parameters,
    content: requestBody?.content,
    bodySchema: requestBody?.content['application/json']?.schema,
  })),
);

/** Whether a field such as `recipeId` accepts a UUID, even though its schema does not require one. */
function isIdField(name, schema) {
  return (
    /^id$|Id$/.test(name) &&
    schema.type === 'string' &&
    new RegExp(schema.pattern ?? '', 'u').test(randomUUID())
  );
}

function listStringSamples(schema, text) {
  if (schema.format === 'uuid') return [ID_PLACEHOLDER];
  if (schema.format === 'date') return [TOMORROW];
  if (schema.format === 'date-time') return [`${TOMORROW}T12:00:00Z`];
  const candidates = [text.padEnd(schema.minLength ?? 0, 'x'), ...PATTERN_CANDIDATES];
  const pattern = new RegExp(schema.pattern ?? '', 'u');
  return [
    candidates.find((value) => pattern.test(value) && value.length <= (schema.maxLength ?? Infinity)) ?? '',
  ];
}

/** Returns objects that together contain every sample of every property. */
function listObjectSamples(properties, text) {
  const entries = Object.entries(properties).map(([name, schema]) => [
    name,
    isIdField(name, schema) ? [ID_PLACEHOLDER] : listSamples(schema, text),
  ]);
  const sampleCount = Math.max(1, ...entries.map(([, samples]) => samples.length));
  return Array.from({ length: sampleCount }, (_, index) =>
    Object.fromEntries(entries.map(([name, samples]) => [name, samples[index % samples.length]])),
  );
}

/** Returns valid values of `schema`, at least one for each branch of a union. */
function listSamples(schema, text) {
  if (schema.examples) return [schema.examples[0]];
  if ('const' in schema) return [schema.const];
  if (schema.enum) return [schema.enum[0]];
  const branches = schema.anyOf ?? schema.oneOf;
  if (branches) return branches.flatMap((branch) => listSamples(branch, text));

  const types = [schema.type].flat();
  if (types.includes('object')) return listObjectSamples(schema.properties ?? {}, text);
  if (types.includes('array')) {
    return listSamples(schema.items, text).map((item) => Array(schema.minItems || 1).fill(item));
  }
  if (types.includes('string')) return listStringSamples(schema, text);
  if (types.includes('boolean')) return [false];
  if (types.includes('null') && types.length === 1) return [null];
  return [schema.minimum ?? (schema.exclusiveMinimum ?? 0) + 1];
}

/** Returns each sample request as JSON, with a placeholder wherever the route accepts an id. */
function listFullTemplates({ method, path, parameters, bodySchema }, text) {
  const query = {};
  let url = path;
  for (const { name, in: location, schema } of parameters) {
    const value = isIdField(name, schema) ? ID_PLACEHOLDER : listSamples(schema, text)[0];
    if (location === 'path') url = url.replace(`{${name}}`, value);
    if (location === 'query') query[name] = String(value);
  }
  const payloads = bodySchema ? listSamples(bodySchema, text) : [undefined];
  return payloads.map((payload) => JSON.stringify({ method, url, query, payload }));
}

/** A new id in an optional field such as `householdId` gets the request refused before it has an effect. */
function omitOptionalIds(operation) {
  const { parameters, bodySchema } = operation;
  const properties = Object.entries(bodySchema?.properties ?? {}).filter(
    ([name, schema]) => schema.format !== 'uuid' || bodySchema.required?.includes(name),
  );
  return {
    ...operation,
    parameters: parameters.filter(({ schema, required }) => schema.format !== 'uuid' || required),
    bodySchema: bodySchema && { ...bodySchema, properties: Object.fromEntries(properties) },
  };
}

function listTemplates(operation, text) {
  const variants = [operation, omitOptionalIds(operation)];
  return [...new Set(variants.flatMap((variant) => listFullTemplates(variant, text)))];
}

function fillTemplate(template, getId) {
  let index = 0;
  return JSON.parse(template.replaceAll(ID_PLACEHOLDER, () => getId(index++)));
}

/** Returns requests whose free text is `text` and whose ids are all new. */
export function listSampleRequests(operation, text: string) {
  return listTemplates(operation, text).map((template) => fillTemplate(template, () => randomUUID()));
}

/** Returns one request for each position that accepts an id, with `id` there and new ids elsewhere. */
export function listRequestsWithId(operation, text: string, id: string) {
  return listTemplates(operation, text).flatMap((template) =>
    Array.from({ length: template.split(ID_PLACEHOLDER).length - 1 }, (_, targetIndex) =>
      fillTemplate(template, (index) => (index === targetIndex ? id : randomUUID())),
    ),
  );
}
