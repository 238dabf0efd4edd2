import { browserConnection } from './browserConnection.ts';

/**
 * Makes every request to the API fail while the phone is offline, those under
 * way included. The page's own files still load, as an installed app's would.
 */
export function cutRequestsWhenOffline(apiUrl: string) {
  let radio = new AbortController();
  browserConnection.watch(state => {
    if (state === 'offline') {
      radio.abort(new TypeError('Network request failed'));
    } else if (radio.signal.aborted) {
      radio = new AbortController();
    }
  });

  const browserFetch = window.fetch;
  window.fetch = (input: RequestInfo | URL, init?: RequestInit) => {
    const request = new Request(input, init);
    const signals = request.url.startsWith(apiUrl) ? [radio.signal] : [];
    return browserFetch(request, {
      signal: AbortSignal.any([init?.signal ?? request.signal, ...signals]),
    });
  };
}
