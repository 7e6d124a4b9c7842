export interface ServerUrls {
  previewUrl: string;
  apiUrl: string;
  devApiUrl: string;
  databaseUrl: string;
}

/** Passes `urls` to the test workers, which inherit the environment. */
export function setServerUrls(urls: ServerUrls): void {
  process.env.LINTEL_E2E_URLS = JSON.stringify(urls);
}

export function getServerUrls(): ServerUrls {
  const urls = process.env.LINTEL_E2E_URLS;
  if (urls === undefined) throw new Error('LINTEL_E2E_URLS is not set: startServers has not run');
  return JSON.parse(urls);
}
