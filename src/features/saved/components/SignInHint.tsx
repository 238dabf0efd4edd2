import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@app/theme';
import Text from '@components/Text';
import TextButton from '@components/TextButton';
import { selectAccountUser } from '@features/account';
import { useAppSelector } from '@hooks/useStore';

const SignInHint = () => {
  const { t } = useTranslation('saved');
  const navigation = useNavigation();
  const user = useAppSelector(selectAccountUser);
  if (user) {
    return null;
  }
  return (
    <View style={styles.hint}>
      <Text centered variant="caption" color="quietText">
        {t('onlyHere')}
      </Text>
      <TextButton
        label={t('signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  hint: { alignItems: 'center', paddingTop: spacing.xl },
});

export default SignInHint;
