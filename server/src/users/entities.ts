import { EntitySchema } from 'typeorm';
import type { UnitSystem } from '../../../domain';

export interface UserRow {
  id: string;
  displayName: string;
  email: string | null;
  /** E.164. */
  phone: string | null;
  passwordHash: string | null;
  unitSystem: UnitSystem | null;
  createdAt: Date;
}

export const UserEntity = new EntitySchema<UserRow>({
  name: 'User',
  tableName: 'users',
  columns: {
    id: { type: 'uuid', primary: true },
    displayName: { type: 'text' },
    email: { type: 'text', nullable: true },
    phone: { type: 'text', nullable: true },
    passwordHash: { type: 'text', nullable: true },
    unitSystem: { type: 'text', nullable: true },
    createdAt: { type: 'timestamptz' },
  },
});
