import { Stream } from 'node:stream';
import { Ajv } from 'ajv';
import addFormats from 'ajv-formats';
import type { FastifyInstance } from 'fastify';
import { isStorableText } from '../database/text';
import { createInvalidTextError } from './errors';

/** Checks every key and string in `root`. Iterative, so deep nesting cannot overflow the call stack. */
function containsInvalidText(root: unknown): boolean {
  const pendingValues = [root];
  while (pendingValues.length > 0) {
    const value = pendingValues.pop();
    if (typeof value === 'string' && !isStorableText(value)) return true;
    if (typeof value !== 'object' || value === null) continue;
    if (Buffer.isBuffer(value) || value instanceof Stream) continue;
    for (const [key, child] of Object.entries(value)) pendingValues.push(key, child);
  }
  return false;
}

function createAjv(coerceTypes: 'array' | false): Ajv {
  const ajv = new Ajv({ coerceTypes, useDefaults: true, allowUnionTypes: true, discriminator: true });
  addFormats(ajv);
  return ajv;
}

export function registerValidation(app: FastifyInstance): void {
  const strictAjv = createAjv(false);
  const coercingAjv = createAjv('array');
  app.setValidatorCompiler(({ schema, httpPart }) => {
    // Coercion would turn null into 0 or '' in a body. The other request parts arrive as strings and need it.
    const validate = strictAjv.compile(schema);
    if (httpPart === 'body') return validate;

    // Ajv coerces "1e999" to Infinity and then skips its range, so the coerced values are validated again.
    const coerce = coercingAjv.compile(schema);
    return (data) => {
      coerce(data);
      return validate(data) || { error: validate.errors ?? [] };
    };
  });

  app.addHook('preValidation', async ({ params, query, body }) => {
    if (containsInvalidText([params, query, body])) throw createInvalidTextError();
  });
}
