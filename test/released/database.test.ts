import { readFile } from 'node:fs/promises';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../support/server.ts';
import answers from './1.0.0/databaseAnswers.json';

test('a database of 1.0.0 migrates, and gives the answers that it gave then', async () => {
  const server = await startTestServer({
    dump: await readFile(
      new URL('1.0.0/database.sql', import.meta.url),
      'utf8',
    ),
    now: answers['/saved/state'].serverTime,
  });
  onTestFinished(server.close);
  const user = await server.signIn('hana@example.com');
  for (const [path, answer] of Object.entries(answers)) {
    expect((await user.call('GET', path)).body).toEqual(answer);
  }
});
