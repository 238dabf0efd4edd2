import { AccessibilityInfo } from 'react-native';
import { showMessage, type MessageOptions } from 'react-native-flash-message';
import type { Action } from './action';

export interface Notice extends MessageOptions {
  action?: Action;
}

/** Shows and speaks a short notice. One with an action stays long enough to reach it. */
export function notify(message: string, action?: Action) {
  const notice: Notice = { message, action, duration: action ? 7000 : 3500 };
  showMessage(notice);
  AccessibilityInfo.announceForAccessibility(message);
}
