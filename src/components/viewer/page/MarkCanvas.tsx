import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { useDisplayedPage } from './PageContext';

/** Stays viewport-sized at every zoom, because Android draws an SVG into a bitmap of its size. */
export default function MarkCanvas({
  children,
}: PropsWithChildren): ReactElement {
  const { viewport } = useDisplayedPage();

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.canvas]}>
      <Svg width={viewport.width} height={viewport.height}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { pointerEvents: 'none' },
});
