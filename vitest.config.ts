import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@/': `${import.meta.dirname}/apps/app/` } },
  test: {
    // Screens (*.test.tsx) run under Jest's phone presets instead.
    include: ['{apps,packages,content,dev}/**/*.test.ts'],
    // Tests often wait for an engine or the database, so no core is kept free.
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
