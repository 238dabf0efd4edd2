import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '@app/theme';
import { mapColors } from '../style/mapColors';

/** Fades the map behind the filter chips, which otherwise look like more pins. */
const ChipFade = () => {
  const { land } = mapColors[useTheme().scheme];
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="chipFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.5" stopColor={land} stopOpacity={0.82} />
            <Stop offset="1" stopColor={land} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#chipFade)" />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    width: '100%',
    height: 120,
    pointerEvents: 'none',
  },
});

export default ChipFade;
