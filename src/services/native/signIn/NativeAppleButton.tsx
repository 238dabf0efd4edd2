import { AppleButton } from '@invertase/react-native-apple-authentication';
import { StyleSheet, useColorScheme } from 'react-native';
import type { AppleButtonProps } from '../../views';

const HEIGHT = 50;

const NativeAppleButton = ({ onPress }: AppleButtonProps) => {
  const { WHITE, BLACK } = AppleButton.Style;
  return (
    <AppleButton
      buttonType={AppleButton.Type.SIGN_IN}
      buttonStyle={useColorScheme() === 'dark' ? WHITE : BLACK}
      cornerRadius={HEIGHT / 2}
      onPress={onPress}
      style={styles.button}
    />
  );
};

const styles = StyleSheet.create({
  button: { height: HEIGHT },
});

export default NativeAppleButton;
