import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFault } from '../describeFault';

/** Runs one request at a time, and puts its failure into words. */
export function useAccountRequest() {
  const { t } = useTranslation(['account', 'common']);
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<string>();
  // Autofill and the return key can both submit before the next render.
  const isRunning = useRef(false);

  async function run(request: () => Promise<void>) {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsBusy(true);
    setError(undefined);
    try {
      await request();
    } catch (cause) {
      setError(describeFault(cause, t));
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return { run, isBusy, error, clearError: () => setError(undefined) };
}
