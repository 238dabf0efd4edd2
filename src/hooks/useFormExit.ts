import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Leaves a form one render after `leave`, so that its `DiscardGuard` can stand down first. */
export function useFormExit() {
  const navigation = useNavigation();
  const [isLeaving, setLeaving] = useState(false);
  useEffect(() => {
    if (isLeaving) {
      navigation.goBack();
    }
  }, [isLeaving, navigation]);
  return { isLeaving, leave: () => setLeaving(true) };
}
