import { Type, type Static, type TProperties, type TSchema, type TSchemaOptions } from 'typebox';
import { LIMITS } from '../../../domain';

/** A string that is one of `values`. */
export function StringEnum<const Values extends readonly string[]>(values: Values, options?: TSchemaOptions) {
  return Type.Unsafe<Values[number]>({ ...options, type: 'string', enum: [...values] });
}

/** `schema` or null. A list of types serializes several times faster than the equivalent `anyOf`. */
export function Nullable<Schema extends TSchema>(schema: Schema) {
  const { type, enum: values } = schema as { type?: string; enum?: unknown[] };
  return Type.Unsafe<Static<Schema> | null>(
    type === undefined
      ? { anyOf: [schema, { type: 'null' }] }
      : { ...schema, type: [type, 'null'], ...(values && { enum: [...values, null] }) },
  );
}

/** An object that refuses unknown properties. */
export function ClosedObject<Properties extends TProperties>(properties: Properties) {
  return Type.Object(properties, { additionalProperties: false });
}

/** A response of bytes. `Body` is the type that the handler sends. */
export function BinaryResponse<Body>(mediaType: string, description: string) {
  return {
    description,
    content: { [mediaType]: { schema: Type.Unsafe<Body>({ type: 'string', format: 'binary' }) } },
  };
}

export const NameSchema = Type.String({ minLength: 1, maxLength: LIMITS.nameLength });

/** A library recipe's slug or an own recipe's UUID. */
export const RecipeIdSchema = NameSchema;

/** A lowercase UUID. The format alone also accepts a `urn:uuid:` prefix, which PostgreSQL rejects. */
export const UuidSchema = Type.String({ format: 'uuid', pattern: '^[0-9a-f-]{36}$' });

/** `YYYY-MM-DD`. The format alone also accepts the year 0000, which PostgreSQL rejects. */
export const CalendarDateSchema = Type.String({ format: 'date', pattern: '^[12]' });

/** A `Date` in a response, serialized as ISO 8601. */
export const TimestampSchema = Type.Unsafe<Date | string>({ type: 'string', format: 'date-time' });

export const NoContentSchema = Type.Null({ description: 'No content' });

export const ErrorSchema = Type.Object({ code: Type.String(), message: Type.String() });
