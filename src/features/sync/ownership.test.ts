import { deleteAccount, selectAccountUser } from '@features/account';
import { BEN, pass, twoSignedInPhones } from '../../../test/app/syncedPhones';

/** Holds back the replies to one kind of request until the returned function is called. */
function holdReplies(phone, heldCall) {
  let release;
  const released = new Promise(done => (release = done));
  phone.line.delay = async call => call === heldCall && released;
  return () => {
    release();
    return pass();
  };
}

/** A has ramen in the account, and curry and a meal waiting, when its session ends. */
async function afterSessionEnded() {
  const world = await twoSignedInPhones();
  const { a, server } = world;
  await a.save('ramen');
  await a.goOffline();
  await a.save('curry');
  await a.log();
  server.sessions.clear();
  await a.goOnline();
  return world;
}

test('the token is kept in the secret store alone', async () => {
  const { a } = await twoSignedInPhones();
  await a.save('ramen');
  const token = await a.services.secretStore.read();

  expect(token).toEqual(expect.any(String));
  expect(a.storedText()).not.toContain(token);
  expect(a.select(JSON.stringify)).not.toContain(token);
});

test('a token left by an earlier install is dropped', async () => {
  const { a } = await twoSignedInPhones();
  a.services.keyValueStore.entries.clear();
  await a.restart();

  expect(a.status().phase).toBe('off');
  expect(await a.services.secretStore.read()).toBeNull();
});

test('a phone restored without its keychain keeps the saves and asks for a sign-in', async () => {
  const { a } = await twoSignedInPhones();
  await a.save('ramen');
  await a.services.secretStore.clear();
  await a.restart();

  expect(a.status().phase).toBe('ended');
  expect(a.saved()).toEqual(['ramen']);
});

describe('signing out', () => {
  test('ends the session and takes the account’s data off the phone', async () => {
    const { a, server, onServer } = await twoSignedInPhones();
    await a.save('ramen');
    await a.log();
    await a.signOut();

    expect(a.storedText()).not.toMatch(/Ramen|aiko|first_meal|user-/);
    expect(await a.services.secretStore.read()).toBeNull();
    expect(server.sessions.size).toBe(1);
    expect(onServer.saved()).toEqual(['ramen']);
  });

  test('ignores a reply that arrives afterwards', async () => {
    const { a } = await twoSignedInPhones();
    await a.log();
    const release = holdReplies(a, 'listMeals');
    await a.refresh();
    await a.signOut();
    a.line.delay = null;
    await a.signIn(BEN);
    await release();

    expect(a.meals()).toEqual([]);
    expect(a.status().phase).toBe('idle');
  });
});

describe('after a 401', () => {
  test('sync stops, and saves and the outbox stay', async () => {
    const { a } = await afterSessionEnded();
    a.line.calls.length = 0;
    await a.restart();
    await a.refresh();
    await pass(600_000);

    expect(a.line.calls).toEqual([]);
    expect(a.saved()).toEqual(['curry', 'ramen']);
    expect(a.status()).toMatchObject({
      phase: 'ended',
      waiting: 2,
      isRefreshing: false,
    });
    expect(await a.services.secretStore.read()).toBeNull();
  });

  test('the same user’s next sign-in sends everything', async () => {
    const { a, onServer } = await afterSessionEnded();
    await a.save('udon');
    await a.remove('ramen');
    await a.signIn();

    expect(onServer.saved()).toEqual(['curry', 'udon']);
    expect(onServer.meals()).toHaveLength(1);
  });

  test('another user gets only the saves made since, and the rest waits for its owner', async () => {
    const { a, onServer } = await afterSessionEnded();
    await a.save('udon');
    await a.signIn(BEN);
    expect([a.saved(), onServer.saved(BEN)]).toEqual([['udon'], ['udon']]);
    expect([a.meals(), onServer.meals(BEN)]).toEqual([[], []]);
    expect(a.status().waiting).toBe(0);

    await a.signOut();
    await a.signIn();
    expect(onServer.saved()).toEqual(['curry', 'ramen']);
    expect(onServer.meals()).toHaveLength(1);
  });

  test('a late 401 for the last session does not end the next', async () => {
    const { a, server } = await twoSignedInPhones();
    server.sessions.clear();
    const release = holdReplies(a, 'readSaved');
    await a.refresh();
    await a.signOut();
    await a.signIn();
    await release();

    expect(a.status().phase).toBe('idle');
  });
});

describe('deleting the account', () => {
  test('leaves the other phone with a new, empty account and nothing to upload', async () => {
    const { a, b, onServer } = await twoSignedInPhones();
    const deletedUser = a.select(selectAccountUser);
    await b.save('ramen');
    await b.log();
    await b.goOffline();
    await b.save('curry');
    await b.log();
    await a.act(deleteAccount(deletedUser));
    await b.goOnline();
    await b.signIn();

    expect(a.status().phase).toBe('off');
    expect(b.select(selectAccountUser).id).not.toBe(deletedUser.id);
    expect([b.saved(), b.meals()]).toEqual([[], []]);
    expect([onServer.saved(), onServer.meals()]).toEqual([[], []]);
    expect(b.storedText()).not.toContain(deletedUser.id);
  });

  test('clears the phone even when a sync meets the 401 first', async () => {
    const { a } = await twoSignedInPhones();
    await a.save('ramen');
    const release = holdReplies(a, 'deleteAccount');
    await a.act(deleteAccount(a.select(selectAccountUser)));
    await a.refresh();
    await release();

    expect(a.status().phase).toBe('off');
    expect(a.saved()).toEqual([]);
  });
});
