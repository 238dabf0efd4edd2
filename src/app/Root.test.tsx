import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../test/app/fakeServices';
import { renderApp } from '../../test/app/renderApp';

it('recovers from a crash in a screen', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createFakeServices();
  let isBroken = true;
  services.views.screenLayout = ({ children }) => {
    if (isBroken) {
      throw new Error('A screen crashed');
    }
    return children;
  };
  await renderApp(services);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Back to the map' }));
  expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
});
