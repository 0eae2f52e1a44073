import { useCallback, useId, useLayoutEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, type GestureResponderEvent } from 'react-native';
import { noteActivity } from '@/lib/stores/staff-store';

const GUARD_MS = 600;
const SAME_SPOT_POINTS = 8;

interface Tap {
  control: string;
  x: number;
  y: number;
  at: number;
}

let lastTap: Tap | undefined;

// VoiceOver activates a control by touching its centre, which can't be told from a finger.
let usesVoiceOver = false;
if (Platform.OS === 'ios') {
  const follow = (isOn: boolean): void => void (usesVoiceOver = isOn);
  void AccessibilityInfo.isScreenReaderEnabled().then(follow);
  AccessibilityInfo.addEventListener('screenReaderChanged', follow);
}

/** Undefined for a key or a screen reader, whose press has no place or, in a browser, no click count. */
function tapOf(control: string, event: GestureResponderEvent | undefined): Tap | undefined {
  if (!event?.nativeEvent || usesVoiceOver) return undefined;
  const press: { pageX?: number; pageY?: number; timestamp?: number; detail?: number } = event.nativeEvent;
  if (press.pageX === undefined || press.pageY === undefined || press.detail === 0) return undefined;
  // The event's own time, since a slow phone gets to the second tap late.
  return { control, x: press.pageX, y: press.pageY, at: press.timestamp ?? event.timeStamp };
}

const isStray = (first: Tap, second: Tap): boolean =>
  second.control !== first.control &&
  second.at - first.at < GUARD_MS &&
  Math.hypot(second.x - first.x, second.y - first.y) <= SAME_SPOT_POINTS;

type GuardedPress = (event?: GestureResponderEvent) => void;

/**
 * Every control's press goes through this. The second half of a double tap does nothing if another control has come
 * under the finger, and a control whose `names` have changed is another. The handler is the same on every render.
 */
export function useGuardedPress(onPress: () => void, ...names: (string | undefined)[]): GuardedPress {
  const control = [useId(), ...names].join('\n');
  const latest = useRef({ control, onPress });
  useLayoutEffect(() => void (latest.current = { control, onPress }));
  return useCallback((event) => {
    const tap = tapOf(latest.current.control, event);
    if (tap && lastTap && isStray(lastTap, tap)) return;
    lastTap = tap;
    noteActivity();
    latest.current.onPress();
  }, []);
}
