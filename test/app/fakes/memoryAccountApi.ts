import {
  emailSchema,
  type PlaceSummary,
  type Session,
} from '@cheap-eats/domain';
import type {
  AccountApi,
  SessionApi,
} from '../../../src/services/api/accountApi.ts';
import { ApiError } from '../../../src/services/api/ApiError.ts';
import { MemoryAccount, refusal } from './memoryAccount.ts';

type Place = PlaceSummary & { id: string };
type CallName = keyof AccountApi | keyof SessionApi;

/** What several phones share: the catalogue, the accounts and their sessions. */
export function createMemoryAccountServer(now = () => Date.now()) {
  const places = new Map<string, Place>();
  const accounts = new Map<string | null, MemoryAccount>();
  const sessions = new Map<string, MemoryAccount>();
  let serial = 0;

  const accountOf = (email: string) => {
    const account =
      accounts.get(email) ??
      new MemoryAccount({ id: `user-${++serial}`, email }, places, now);
    accounts.set(email, account);
    return account;
  };

  return {
    accounts,
    /** Clear this, and every signed-in call answers 401. */
    sessions,
    /** The code last mailed to each address. */
    codes: new Map<string, string>(),
    accountOf,
    addPlaces: (list: Place[]) => list.forEach(one => places.set(one.id, one)),
    newCode: () => String(++serial).padStart(6, '0'),
    startSession(email: string): Session {
      const token = `token-${++serial}`;
      sessions.set(token, accountOf(email));
      return { token, user: accountOf(email).user };
    },
  };
}

/** The state of one phone's line to the server. Tests change it at any time. */
interface Line {
  /** Requests fail with this, and never arrive. */
  failure: ApiError | null;
  /** Requests arrive and take effect, but those named here get no reply. */
  lostReplies: CallName[];
  /** Each reply waits for this. */
  delay: ((name: CallName) => Promise<unknown>) | null;
  /** Every request made so far. */
  calls: CallName[];
}

/** A provider's identity token is simply the address that it vouches for. */
export function createMemoryAccountApi(server = createMemoryAccountServer()) {
  const line: Line = { failure: null, lostReplies: [], delay: null, calls: [] };
  const providers = { apple: true, google: true };

  async function call<Answer>(name: CallName, answer: () => Answer) {
    line.calls.push(name);
    if (line.failure) {
      throw line.failure;
    }
    const [reply] = await Promise.allSettled([
      Promise.resolve().then(() => JSON.stringify({ body: answer() })),
    ]);
    await line.delay?.(name);
    if (line.lostReplies.includes(name)) {
      throw ApiError.unreachable('The reply was lost');
    }
    if (reply.status === 'rejected') {
      throw reply.reason;
    }
    return JSON.parse(reply.value).body as Answer;
  }

  function withToken(token: string): SessionApi {
    const mine = <Answer>(name: CallName, act: (me: MemoryAccount) => Answer) =>
      call(name, () => {
        const account = server.sessions.get(token);
        if (!account || server.accounts.get(account.user.email) !== account) {
          throw refusal(401, 'unauthorized');
        }
        return act(account);
      });
    return {
      readSaved: () => mine('readSaved', me => me.readSaved()),
      save: (id, at) =>
        mine('save', me => me.changeSave(id, { saved: true, at })),
      unsave: (id, at) =>
        mine('unsave', me => me.changeSave(id, { saved: false, at })),
      listMeals: () => mine('listMeals', me => me.listMeals()),
      addMeal: meal => mine('addMeal', me => me.addMeal(meal)),
      editMeal: (id, edit) => mine('editMeal', me => me.editMeal(id, edit)),
      deleteMeal: id => mine('deleteMeal', me => me.deleteMeal(id)),
      listBadges: () => mine('listBadges', me => me.listBadges()),
      signOut: () =>
        mine('signOut', () => {
          server.sessions.delete(token);
        }),
      deleteAccount: () =>
        mine('deleteAccount', me => {
          server.accounts.delete(me.user.email);
        }),
    };
  }

  const api: AccountApi = {
    listProviders: () => call('listProviders', () => providers),
    requestCode: typedEmail =>
      call('requestCode', () => {
        server.codes.set(readEmail(typedEmail), server.newCode());
      }),
    verifyCode: (typedEmail, code) =>
      call('verifyCode', () => {
        const email = readEmail(typedEmail);
        if (server.codes.get(email) !== code) {
          const fault = server.codes.has(email) ? 'code_wrong' : 'code_expired';
          throw refusal(422, 'invalid', { code: fault });
        }
        server.codes.delete(email);
        return server.startSession(email);
      }),
    signInWith: (_provider, { identityToken }) =>
      call('signInWith', () => {
        const email = emailSchema.safeParse(identityToken).data;
        if (!email) {
          throw refusal(401, 'identity_refused');
        }
        return server.startSession(email);
      }),
    withToken,
  };
  return { ...api, server, line, providers };
}

function readEmail(typed: string) {
  const email = emailSchema.safeParse(typed).data;
  if (!email) {
    throw refusal(422, 'invalid', { email: 'email_invalid' });
  }
  return email;
}
