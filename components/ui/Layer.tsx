import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

const styles = StyleSheet.create({ layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' } });

/**
 * A covered layer is out of reach of screen readers and, by `inert` in a browser, of the Tab key. It is never
 * flattened away: covering it would then give its children a new parent, and Android would drop the navigator's screens.
 */
export function Layer({
  covered,
  inert = covered,
  style,
  ...rest
}: ViewProps & { covered: boolean; inert?: boolean }): ReactElement {
  return <View {...rest} collapsable={false} style={[styles.layer, style]} aria-hidden={covered} {...{ inert }} />;
}
