import type { Page, Request } from '@playwright/test';

/** Notes all that the app sends out or gets wrong. The lists outlive a restart. */
export async function recordPhone(page: Page, previewUrl: string) {
  const record = {
    /** Every call to the API. */
    requests: [] as Request[],
    openedLinks: [] as string[],
    sharedTexts: [] as string[],
    /** The notices that stand in for the system's settings and share sheet. */
    systemDialogs: [] as string[],
    /** Uncaught errors, and requests to other hosts. */
    faults: [] as string[],
  };

  page.on('pageerror', error =>
    record.faults.push(error.stack || String(error)),
  );
  page.on('dialog', dialog => {
    record.systemDialogs.push(dialog.message());
    // The test may end before the dialog does.
    dialog.dismiss().catch(() => {});
  });
  page.context().on('request', request => {
    const { protocol, origin, pathname, href } = new URL(request.url());
    if (protocol.startsWith('http') && origin !== previewUrl) {
      record.faults.push(`Request to another host: ${href}`);
    } else if (pathname.startsWith('/api/')) {
      record.requests.push(request);
    }
  });

  await page.exposeFunction('recordLink', (url: string) =>
    record.openedLinks.push(url),
  );
  await page.exposeFunction('recordShare', (text: string) =>
    record.sharedTexts.push(text),
  );
  await page.addInitScript(`
    window.open = url => void recordLink(url);
    if (isSecureContext) navigator.clipboard.writeText = text => recordShare(text);
  `);
  return record;
}
