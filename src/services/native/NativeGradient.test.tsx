import { render } from '@testing-library/react-native';
import { processColor, StyleSheet, Text } from 'react-native';
import NativeGradient from './NativeGradient';

test('paints diagonally behind its children, inside its corners', () => {
  const rounded = { borderRadius: 20 };
  const frame = render(
    <NativeGradient colors={['red', 'maroon']} style={rounded}>
      <Text>Tokyo</Text>
    </NativeGradient>,
  ).toJSON();

  expect(StyleSheet.flatten(frame.props.style)).toEqual({
    ...rounded,
    overflow: 'hidden',
  });
  expect(frame.children).toMatchObject([
    {
      type: 'BVLinearGradient',
      props: {
        colors: ['red', 'maroon'].map(processColor),
        startPoint: { x: 0, y: 0 },
        endPoint: { x: 1, y: 1 },
      },
      children: null,
    },
    { children: ['Tokyo'] },
  ]);
});
