import { test as base, expect } from '@playwright/test';
import { connectBackend, type Backend } from './backend.ts';
import { chromiumOptions } from './chromium.ts';
import { launchPhone, type Phone, type PhoneOptions } from './phone.ts';
import type { TestStackOptions } from './testStack.ts';

interface Fixtures {
  /** The server that the whole run shares. Leave its catalogue as it is. */
  backend: Backend;
  /** A server for this test alone: for changing the catalogue or the server's clock. */
  startBackend(options: TestStackOptions): Promise<Backend>;
  /** Each call gives another phone. An error on any of them fails the test. */
  openPhone(options?: PhoneOptions & { backend?: Backend }): Promise<Phone>;
}

export const test = base.extend<Fixtures>({
  launchOptions: ({}, provide) => provide(chromiumOptions()),

  async backend({}, provide) {
    const backend = connectBackend(JSON.parse(process.env.BROWSER_TEST_STACK!));
    await provide(backend);
    await backend.db.destroy();
  },

  async startBackend({ backend }, provide) {
    const closers: (() => Promise<void>)[] = [];
    await provide(async options => {
      // Loaded late, since few tests need a whole server in their own process.
      const { startTestStack } = await import('./testStack.ts');
      const stack = await startTestStack({
        ...options,
        buildDir: backend.buildDir,
      });
      const own = connectBackend(stack.address);
      closers.push(() => own.db.destroy().then(stack.close));
      return own;
    });
    await Promise.all(closers.map(close => close()));
  },

  // Names `startBackend` so that phones are closed before their servers are.
  async openPhone(
    { browser, backend, startBackend: _outlivesPhones },
    provide,
  ) {
    const phones: Phone[] = [];
    await provide(async (options = {}) => {
      const { previewUrl } = options.backend ?? backend;
      const phone = await launchPhone(browser, previewUrl, options);
      phones.push(phone);
      return phone;
    });
    const faults = phones.flatMap(phone => phone.faults);
    await Promise.all(phones.map(phone => phone.context.close()));
    expect(faults, 'page errors and requests to other hosts').toEqual([]);
  },
});
