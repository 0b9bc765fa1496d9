import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  driver: 'expo',
  schema: './src/lib/database/tables.ts',
  out: './src/lib/database/migrations',
});
