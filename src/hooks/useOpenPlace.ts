import { CommonActions, useNavigation } from '@react-navigation/native';

import type { Place } from '../liturgy/place';
import type { TextRef } from '../liturgy/textRef';

/** Opens just this text, at this place. */
export function useOpenPlace(): (text: TextRef, place: Place) => void {
  const navigation = useNavigation();
  return ({ kind, ...fields }, place) => navigation.dispatch(CommonActions.navigate(kind, { ...fields, place }));
}
