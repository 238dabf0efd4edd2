import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '../views';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** The library's view predates the New Architecture, so it only paints: layout and children stay out of it. */
const NativeGradient = ({ colors, style, children }: GradientProps) => (
  <View style={[styles.frame, style]}>
    <LinearGradient
      colors={[...colors]}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={styles.paint}
    />
    {children}
  </View>
);

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  paint: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});

export default NativeGradient;
