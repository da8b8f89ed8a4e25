import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';

const tailwindConfigPath = fileURLToPath(new URL('tailwind.config.ts', import.meta.url));

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  build: {
    rolldownOptions: {
      // Separate chunks download in parallel and stay cached when only the console's code changes.
      output: {
        codeSplitting: {
          groups: [
            {
              name: 'react',
              test: /node_modules[\\/](react|react-dom|react-router|scheduler)[\\/]/,
            },
            { name: 'core', test: /[\\/]core[\\/]src[\\/]/ },
          ],
        },
      },
    },
  },
  css: { postcss: { plugins: [tailwindcss(tailwindConfigPath)] } },
});
