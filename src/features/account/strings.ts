const en = {
  signIn: {
    title: 'Keep your places',
    body: 'Sync saved places, log meals and earn badges. Everything else works without an account.',
    email: 'Email',
    emailExample: 'you@example.com',
    send: 'Send me a code',
    or: 'or',
    apple: 'Sign in with Apple',
    google: 'Sign in with Google',
    done: 'Signed in',
  },
  code: {
    title: 'Check your email',
    body: 'We sent a 6-digit code to {{email}}. It works for 10 minutes.',
    label: 'Code',
    submit: 'Sign in',
    resend: 'Send a new code',
    resendIn: 'No email? Check spam, or resend in {{seconds}} s.',
    resent: 'A new code is on its way',
  },
  fault: {
    unreachable: 'Can’t reach the server. Check your connection and try again.',
    tooMany_one: 'Too many tries. Try again in {{count}} minute.',
    tooMany_other: 'Too many tries. Try again in {{count}} minutes.',
    tooManyForHours: 'Too many tries. Try again in {{hours}} hours.',
    mail_unavailable:
      'We can’t send email right now. Try again in a few minutes.',
    identity_refused:
      'We could not confirm that sign-in. Try again, or use your email.',
    sessionEnded: 'Your session has ended. Sign in again first.',
    other: 'That did not work. Try again in a moment.',
  },
};

const ja: typeof en = {
  signIn: {
    title: 'お店をどの端末でも',
    body: 'お店の同期、食事の記録、バッジの獲得に。そのほかの機能はアカウントなしで使えます。',
    email: 'メールアドレス',
    emailExample: 'you@example.com',
    send: 'コードを送信',
    or: 'または',
    apple: 'Appleでサインイン',
    google: 'Googleでログイン',
    done: 'サインインしました',
  },
  code: {
    title: 'メールをご確認ください',
    body: '{{email}} に6桁のコードを送りました。有効期限は10分です。',
    label: 'コード',
    submit: 'サインイン',
    resend: 'コードを再送信',
    resendIn: '迷惑メールもご確認ください。{{seconds}}秒後に再送信できます。',
    resent: '新しいコードを送りました',
  },
  fault: {
    unreachable: 'サーバーに接続できません。通信状況を確認してください。',
    tooMany_one: '試行回数が多すぎます。{{count}}分後にお試しください。',
    tooMany_other: '試行回数が多すぎます。{{count}}分後にお試しください。',
    tooManyForHours: '試行回数が多すぎます。{{hours}}時間後にお試しください。',
    mail_unavailable: '現在メールを送信できません。数分後にお試しください。',
    identity_refused:
      'サインインを確認できませんでした。やり直すか、メールアドレスをお使いください。',
    sessionEnded: 'セッションが終了しました。もう一度サインインしてください。',
    other: 'うまくいきませんでした。しばらくしてからお試しください。',
  },
};

export const accountStrings = { en, ja };
