import { launch } from '@app/launch';
import type { Services } from '@services/Services';

const running = new Map<Services, () => void>();

afterEach(() => {
  running.forEach(stop => stop());
  running.clear();
});

/** Starts the app without its screens. A second call with the same services is a restart. */
export function launchApp(services: Services) {
  running.get(services)?.();
  const app = launch(services);
  running.set(services, app.stop);
  return app;
}
