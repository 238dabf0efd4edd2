import { FIELD_FAULTS } from '@cheap-eats/domain';
import { secondsInHour, secondsInMinute } from 'date-fns/constants';
import type { TFunction } from 'i18next';
import { ZodError } from 'zod';
import { ApiError } from '@services/api/ApiError';
import { SessionOver } from './openSession';

const EXPLAINED_CODES = [
  'unreachable',
  'mail_unavailable',
  'identity_refused',
] as const;

function codeOf(error: unknown) {
  if (error instanceof ApiError) {
    return Object.values(error.fields)[0] ?? error.code;
  }
  return error instanceof ZodError ? error.issues[0]?.message : undefined;
}

/** A field's fault reads the same whether the phone or the server found it. */
export function describeFault(
  error: unknown,
  t: TFunction<['account', 'common']>,
): string {
  if (error instanceof SessionOver) {
    return t('fault.sessionEnded');
  }
  if (error instanceof ApiError && error.status === 429) {
    const seconds = error.retryAfterSeconds ?? secondsInMinute;
    return seconds > secondsInHour
      ? t('fault.tooManyForHours', {
          hours: Math.ceil(seconds / secondsInHour),
        })
      : t('fault.tooMany', { count: Math.ceil(seconds / secondsInMinute) });
  }
  const fieldFault = FIELD_FAULTS.find(known => known === codeOf(error));
  if (fieldFault) {
    return t(`common:fault.${fieldFault}`);
  }
  const code = EXPLAINED_CODES.find(known => known === codeOf(error));
  return t(`fault.${code ?? 'other'}`);
}
