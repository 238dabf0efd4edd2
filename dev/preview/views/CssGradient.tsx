import type { GradientProps } from '@services/views';
import { View, type ViewStyle } from 'react-native';

const CssGradient = ({ colors, style, children }: GradientProps) => {
  // react-native-web passes CSS through that React Native's types lack.
  const gradient: ViewStyle & { backgroundImage: string } = {
    backgroundImage: `linear-gradient(to bottom right, ${colors.join(', ')})`,
  };
  return <View style={[style, gradient]}>{children}</View>;
};

export default CssGradient;
