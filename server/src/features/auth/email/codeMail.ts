import type { Language } from '@cheap-eats/domain';
import type { Mail } from '../../../mailer.ts';
import { CODE_LIFE_MINUTES } from './codes.ts';

type Wording = (code: string) => Omit<Mail, 'to'>;

export const codeMail: Record<Language, Wording> = {
  en: code => ({
    subject: `${code} is your Cheap Eats Map code`,
    text: [
      `Your sign-in code is ${code}`,
      `Enter it in Cheap Eats Map within ${CODE_LIFE_MINUTES} minutes. It works once. Do not share it.`,
      'If you did not ask for it, you can ignore this message.',
    ].join('\n\n'),
  }),
  ja: code => ({
    subject: `【Cheap Eats Map】確認コード ${code}`,
    text: [
      `確認コード: ${code}`,
      `${CODE_LIFE_MINUTES}分以内に Cheap Eats Map に入力してください。コードは1回のみ有効です。他の人には教えないでください。`,
      'お心当たりがない場合は、このメールを破棄してください。',
    ].join('\n\n'),
  }),
};
