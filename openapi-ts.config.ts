import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './backend/openapi.yaml',
  output: 'app/api/generated',
  logs: { file: false },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    {
      name: '@tanstack/react-query',
      queryKeys: { tags: true },
      infiniteQueryKeys: { tags: true },
    },
  ],
});
