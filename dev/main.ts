import { openPmtiles } from '../server/src/features/publishing/index.ts';
import { runCommand } from '../server/src/OperatorError.ts';
import { sampleCatalog } from './sample/index.ts';
import { sketchMap } from './sketchMap/index.ts';
import { readDevSettings } from './stack/devSettings.ts';
import { startStack } from './stack/startStack.ts';

const CITIES_A_PROGRESS_LINE = 13;

// Everything runs in this one process, so Ctrl-C needs no handler.
await runCommand(async () => {
  const settings = readDevSettings();
  const tileSource = settings.BASEMAP_PATH
    ? await openPmtiles(settings.BASEMAP_PATH)
    : sketchMap;

  const { previewUrl, apiUrl, smtpUrl } = await startStack({
    databaseUrl: settings.DATABASE_URL,
    dataDir: settings.DATA_DIR,
    host: settings.HOST,
    apiPort: settings.PORT,
    previewPort: settings.PREVIEW_PORT,
    tileSource,
    sample() {
      console.log('The catalogue is empty. Filling it with invented places.');
      return sampleCatalog({ tileSource });
    },
    onProgress({ done, total }) {
      if (done % CITIES_A_PROGRESS_LINE === 0) {
        console.log(`Published ${done} of ${total} cities.`);
      }
    },
  });

  console.log(`
Cheap Eats Map is running. Ctrl-C stops it.

  Phone and inbox  ${previewUrl}/
  Bare app         ${previewUrl}/app/
  API              ${apiUrl}
  Mail catcher     ${smtpUrl}
`);
});
