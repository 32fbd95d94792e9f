import { AppStoreServerAPIClient } from '@apple/app-store-server-library';

type FetchRequest = AppStoreServerAPIClient['makeFetchRequest'];

/** Apple's client has no timeout option, so this overrides its transport. */
export class AppStoreClient extends AppStoreServerAPIClient {
  constructor(
    private readonly transport: { baseUrl: string; timeoutMs: number },
    ...credentials: ConstructorParameters<typeof AppStoreServerAPIClient>
  ) {
    super(...credentials);
  }

  protected override makeFetchRequest(
    ...[path, query, method, body, headers]: Parameters<FetchRequest>
  ) {
    const { baseUrl, timeoutMs } = this.transport;
    const response = fetch(`${baseUrl}${path}?${query}`, {
      method,
      body: body?.toString(),
      headers,
      signal: AbortSignal.timeout(timeoutMs),
    });
    // The client reads only `ok`, `status` and `json()` of its node-fetch response type.
    return response as unknown as ReturnType<FetchRequest>;
  }
}
