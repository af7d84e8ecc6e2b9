import { EntitySchema } from 'typeorm';

export interface SessionRow {
  tokenHash: string;
  userId: string;
  expiresAt: Date;
}

export const SessionEntity = new EntitySchema<SessionRow>({
  name: 'Session',
  tableName: 'sessions',
  columns: {
    tokenHash: { type: 'text', primary: true },
    userId: { type: 'uuid' },
    expiresAt: { type: 'timestamptz' },
  },
});
