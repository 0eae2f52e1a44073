import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { ReadingScreen, WhenRead } from '@/components/ui/Reading';

/** A route for a screen that takes its parameters as props, or that may wait for history. */
export function routeOf<Params extends Record<string, string | undefined>>(
  Screen: ComponentType<Params>,
): ComponentType {
  return function Route(): ReactElement {
    return (
      <WhenRead fallback={<ReadingScreen />}>
        <Screen {...(useLocalSearchParams() as Params)} />
      </WhenRead>
    );
  };
}
