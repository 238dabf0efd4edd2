import type { SignInProvider } from '@cheap-eats/domain';
import { TEST_LOGINS } from '../../testLogins.ts';
import './accountChooser.css';

const PROVIDER_NAMES = { apple: 'Apple', google: 'Google' };

interface AccountChooserProps {
  provider: SignInProvider;
  /** Null when the user cancels. */
  onDone(email: string | null): void;
}

const AccountChooser = ({ provider, onDone }: AccountChooserProps) => (
  <dialog
    className="account-chooser"
    aria-label="Test logins"
    ref={dialog => dialog?.showModal()}
    onClose={() => onDone(null)}
  >
    <h2>Test logins for {PROVIDER_NAMES[provider]}</h2>
    <p>A phone shows {PROVIDER_NAMES[provider]}’s own sheet here.</p>
    {TEST_LOGINS[provider].map(email => (
      <button key={email} onClick={() => onDone(email)}>
        {email}
      </button>
    ))}
    <form action={form => onDone(String(form.get('email')))}>
      <input
        name="email"
        type="email"
        aria-label="Another address"
        placeholder="Another address"
        required
      />
      <button>Continue</button>
    </form>
    <button className="cancel" onClick={() => onDone(null)}>
      Cancel
    </button>
  </dialog>
);

export default AccountChooser;
