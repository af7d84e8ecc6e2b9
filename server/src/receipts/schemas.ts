import { Type, type Static } from 'typebox';
import { CATEGORIES, LIMITS, UNITS } from '../../../domain';
import { NameSchema, StringEnum } from '../http/schemas';

const ReceiptItemSchema = Type.Object({
  raw: Type.String({ description: 'The printed description, without item code and price' }),
  name: Type.String(),
  quantity: Type.Number(),
  unit: StringEnum(UNITS),
  selected: Type.Boolean(),
  category: StringEnum(CATEGORIES),
  isFood: Type.Boolean(),
});
export type ReceiptItem = Static<typeof ReceiptItemSchema>;

export const ParsedReceiptSchema = Type.Object({ lines: Type.Array(ReceiptItemSchema) });

const CorrectionSchema = Type.Object({ raw: NameSchema, name: NameSchema });
export type Correction = Static<typeof CorrectionSchema>;

export const CorrectionsSchema = Type.Object({
  corrections: Type.Array(CorrectionSchema, { maxItems: LIMITS.operationsPerMutation }),
});
