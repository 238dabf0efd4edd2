import type { Restaurant } from '@cheap-eats/domain';
import { expect } from '@playwright/test';
import type { CaughtMail } from '../../../dev/mailCatcher.ts';
import { sketchMap } from '../../../dev/sketchMap/index.ts';
import { connectDatabase } from '../../../server/src/database/connect.ts';
import { importRestaurants } from '../../../server/src/features/catalog/index.ts';
import { publishCatalog } from '../../../server/src/features/publishing/index.ts';
import { apiClient } from '../../support/apiClient.ts';
import { runCatalogCommand } from '../../support/catalog.ts';
import type { StackAddress } from './testStack.ts';

/** The operator's side of a running stack. */
export function connectBackend(address: StackAddress) {
  const { previewUrl, apiUrl, databaseUrl, dataDir } = address;
  const db = connectDatabase(databaseUrl);
  const readCounts = new Map<string, number>();

  async function mailTo(email: string) {
    const inbox: CaughtMail[] = await (
      await fetch(`${previewUrl}/inbox`)
    ).json();
    return inbox.filter(mail => mail.to === email);
  }

  /** Waits for mail that this test has not read yet, and gives the newest code. */
  async function mailCode(email: string) {
    await expect
      .poll(async () => (await mailTo(email)).length, `new mail for ${email}`)
      .toBeGreaterThan(readCounts.get(email) ?? 0);
    const mails = await mailTo(email);
    readCounts.set(email, mails.length);
    return mails.at(-1)!.code!;
  }

  return {
    ...address,
    ...apiClient(apiUrl, { lastCodeFor: mailCode }),
    db,
    mailTo,
    mailCode,
    /** Runs `npm run catalog`. */
    catalog: (...args: string[]) =>
      runCatalogCommand(args, {
        DATABASE_URL: databaseUrl,
        DATA_DIR: dataDir,
        BASEMAP_PATH: '',
      }),
    /** Imports any places given and publishes on the sketch map, which the command lacks. */
    async publish(restaurants: Restaurant[] = []) {
      await importRestaurants(db, restaurants);
      await publishCatalog({
        db,
        dataDir,
        tileSource: sketchMap,
        allowDrop: true,
      });
    },
  };
}

export type Backend = ReturnType<typeof connectBackend>;
