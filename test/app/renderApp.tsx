import { act, render } from '@testing-library/react-native';
import Root from '@app/Root';
import type { Services } from '@services/Services';

/** Opens the whole app. To restart it, unmount and call again with the same services. */
export async function renderApp(services: Services) {
  const app = render(<Root services={services} />);
  await act(async () => {});
  return app;
}
