import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

/** A route that hands its parameters to a screen as props. */
export function withParams<Params extends Record<string, string | undefined>>(
  Screen: ComponentType<Params>,
): ComponentType {
  return function Route(): ReactElement {
    return <Screen {...(useLocalSearchParams() as Params)} />;
  };
}
