// Plain JavaScript, because a worker thread loads this file without a TypeScript loader.
import bcrypt from 'bcryptjs';

export function hashSecret({ secret, cost }) {
  return bcrypt.hashSync(secret, cost);
}

export function compareSecret({ secret, hash }) {
  return bcrypt.compareSync(secret, hash);
}
