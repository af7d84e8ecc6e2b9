const { existsSync } = require('node:fs');
const { join } = require('node:path');

if (!existsSync(join(__dirname, '../server/node_modules/fastify'))) {
  console.error("The server's packages are not installed. Run `npm ci --prefix server` first.");
  process.exit(1);
}
