import { NavigationContext } from 'expo-router/react-navigation';
import { useContext, useEffect, useId } from 'react';
import { create } from 'zustand';

const useFloors = create<Record<string, number>>()(() => ({}));

/** How much of the screen's bottom a toast must stay above. */
export const useToastFloor = (): number => useFloors((floors) => Math.max(0, ...Object.values(floors)));

/** Keeps toasts above this height while the caller's screen is the one in sight. */
export function useKeepToastsAbove(height: number): void {
  const id = useId();
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    const claim = (): void => useFloors.setState({ [id]: height });
    const release = (): void => useFloors.setState(({ [id]: _released, ...others }) => others, true);
    if (navigation?.isFocused()) claim();
    const stops = [release, navigation?.addListener('focus', claim), navigation?.addListener('blur', release)];
    return () => stops.forEach((stop) => stop?.());
  }, [id, navigation, height]);
}
