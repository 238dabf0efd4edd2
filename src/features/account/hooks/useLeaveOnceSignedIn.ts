import { CommonActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackProps } from '@app/navigation/routes';
import { useAppSelector } from '@hooks/useStore';
import { notify } from '@utils/notify';
import { selectIsSignedIn } from '../accountSlice';

/** Closes both sign-in screens, back to what the user was doing or on to `next`. */
export function useLeaveOnceSignedIn({
  navigation,
  route,
}: StackProps<'SignIn'>) {
  const { t } = useTranslation('account');
  const isSignedIn = useAppSelector(selectIsSignedIn);

  const leave = useEffectEvent(() => {
    notify(t('signIn.done'));
    navigation.dispatch(state => {
      const start = state.routes.findIndex(({ key }) => key === route.key);
      const before = state.routes.slice(0, start);
      const next = route.params?.next;
      const routes = next
        ? [...before, { ...next, key: `after-${route.key}` }]
        : before;
      return CommonActions.reset({
        ...state,
        routes,
        index: routes.length - 1,
      });
    });
  });

  useEffect(() => {
    if (isSignedIn) {
      leave();
    }
  }, [isSignedIn]);
}
