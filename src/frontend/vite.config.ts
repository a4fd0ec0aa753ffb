import react from '@vitejs/plugin-react'
import { defineConfig } from 'vite'

const apiUrl = process.env.SCORELARK_API_URL ?? 'http://127.0.0.1:8000'

export default defineConfig({
  base: '/app/',
  plugins: [react()],
  resolve: { tsconfigPaths: true },
  server: {
    strictPort: true,
    // In production the API serves this app, so the session cookie is same-origin here too.
    proxy: { '^/(?!app\\b)\\w': { target: apiUrl, ws: true } },
  },
  // The notation renderer is one large chunk that only the viewer loads.
  build: { chunkSizeWarningLimit: 3000 },
})
