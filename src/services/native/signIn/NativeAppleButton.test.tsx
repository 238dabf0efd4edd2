import { fireEvent, render, screen } from '@testing-library/react-native';
import NativeAppleButton from './NativeAppleButton';

it('draws the system’s black sign-in button, with the height that it needs to show', () => {
  const onPress = jest.fn();
  render(<NativeAppleButton onPress={onPress} />);
  expect(screen.root.type).toBe('RNAppleAuthButtonViewManagerBlackSignIn');
  expect(screen.root).toHaveStyle({ height: 50 });

  fireEvent.press(screen.root);
  expect(onPress).toHaveBeenCalledTimes(1);
});
