/** Creates a function that calls the API at `serverUrl` and throws unless the status is 2xx. */
export function createApiCaller(serverUrl: string, token?: string) {
  return async function callApi<Reply>(method: string, path: string, body?: object) {
    const headers = new Headers(token ? { Authorization: `Bearer ${token}` } : {});
    const isUpload = body instanceof FormData;
    if (!isUpload) headers.set('Content-Type', 'application/json');

    const response = await fetch(serverUrl + path, {
      method,
      headers,
      body: isUpload ? body : JSON.stringify(body),
    }).catch((cause: unknown) => {
      throw new Error(`No server answers at ${serverUrl}; is "npm run dev" running?`, { cause });
    });
    if (!response.ok) {
      throw new Error(`${method} ${path} answered ${response.status} ${await response.text()}`);
    }
    return (await response.json()) as Reply;
  };
}

export type ApiCaller = ReturnType<typeof createApiCaller>;
