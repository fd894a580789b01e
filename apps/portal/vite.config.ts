import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// React changes less often than the portal, so browsers keep it from release to release.
const REACT_CHUNK = { name: 'react', test: /node_modules[\\/]react(-dom|-router)?[\\/]/ };

export default defineConfig({
  plugins: [react()],
  build: { rolldownOptions: { output: { codeSplitting: { groups: [REACT_CHUNK] } } } },
});
