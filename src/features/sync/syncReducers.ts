import { badgeCopyReducer } from './copy/badgeCopySlice';
import { mealCopyReducer } from './copy/mealCopySlice';
import { savedCopyReducer } from './copy/savedCopySlice';
import { outboxReducer } from './outbox/outboxSlice';
import { senderReducer } from './sender/senderSlice';

export const syncReducers = {
  savedCopy: savedCopyReducer,
  mealCopy: mealCopyReducer,
  badgeCopy: badgeCopyReducer,
  outbox: outboxReducer,
  sender: senderReducer,
};
