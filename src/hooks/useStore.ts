import { useIsFocused } from '@react-navigation/native';
import { useDispatch, useSelector, useStore } from 'react-redux';
import type { AppDispatch, AppStore, RootState } from '@app/store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** Like `useAppSelector`, but a covered screen catches up only when it shows again. */
export function useShownSelector<Value>(selector: (state: RootState) => Value) {
  const isFocused = useIsFocused();
  return useAppSelector(selector, (a, b) => !isFocused || a === b);
}
