import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';

const tailwindConfigPath = fileURLToPath(new URL('tailwind.config.ts', import.meta.url));

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  css: { postcss: { plugins: [tailwindcss(tailwindConfigPath)] } },
});
