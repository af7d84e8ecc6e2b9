import { EntitySchema } from 'typeorm';

export interface ReceiptCorrectionRow {
  householdId: string;
  /** The printed text, as `createDescriptionKey` returns it. */
  descriptionKey: string;
  name: string;
  updatedAt: Date;
}

export const ReceiptCorrectionEntity = new EntitySchema<ReceiptCorrectionRow>({
  name: 'ReceiptCorrection',
  tableName: 'receipt_corrections',
  columns: {
    householdId: { type: 'uuid', primary: true },
    descriptionKey: { type: 'text', primary: true },
    name: { type: 'text' },
    updatedAt: { type: 'timestamptz' },
  },
});
