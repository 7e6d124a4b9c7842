/** The ports that `npm run dev` listens on. */
export const PORTS = { api: 8080, metro: 8081, preview: 8082, devApi: 8090 } as const;
