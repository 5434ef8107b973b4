import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@/': `${import.meta.dirname}/apps/app/` } },
  test: {
    // Screens (*.test.tsx) run under Jest's phone presets instead.
    include: ['{apps,packages,content,dev}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
