import type { Action } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { signedIn, signedOut } from '@features/account';

/** A copy belongs to one user, and outlasts a session that the server ended. */
export const isChangeOfUser = (action: Action) =>
  signedOut.match(action) ||
  (signedIn.match(action) && !action.payload.isReturning);

/** Most pulls bring nothing new, and then nothing is stored or drawn again. */
export const isSameList = <Item>(held: Item[], pulled: Item[]) =>
  held.length === pulled.length &&
  held.every((item, index) => shallowEqual(item, pulled[index]));
