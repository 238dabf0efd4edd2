import type { Runtime } from '@app/store';
import { selectIsOnline, selectNow } from '@features/device';
import { ApiError } from '@services/api/ApiError';
import { stopAll } from '@utils/stopAll';
import { reportAnswered, selectNextReport } from './reportsSlice';

/** Sends queued reports in order. After a failure it tries again each minute. */
export function startReports({ store, services, watch }: Runtime) {
  let isSending = false;

  async function sendNext() {
    const report = selectNextReport(store.getState());
    if (!report || isSending || !selectIsOnline(store.getState())) {
      return;
    }
    isSending = true;
    const isAnswered = await services.catalogApi.sendReport(report).then(
      () => true,
      // A report that is refused for good would block the ones behind it.
      error => error instanceof ApiError && !error.isTemporary,
    );
    isSending = false;
    if (isAnswered) {
      store.dispatch(reportAnswered(report.id));
    }
  }

  sendNext();
  return stopAll(
    watch(selectNextReport, sendNext),
    watch(selectIsOnline, sendNext),
    watch(selectNow, sendNext),
  );
}
