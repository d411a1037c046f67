import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { palette, typeScale } from '@/constants/theme';

interface Props {
  height: number;
  /** What the chart shows, for screen readers. */
  summary: string;
  onTap?(x: number, y: number, width: number): void;
  /** Victory parts with `standalone={false}`. Victory's own containers clip the chart in a browser. */
  children(width: number): ReactNode;
}

/** An SVG as wide as its place, with a touch layer. */
export function ChartCanvas({ height, summary, onTap, children }: Props) {
  const [width, setWidth] = useState(0);
  const tap = ({ nativeEvent }: GestureResponderEvent) =>
    onTap?.(nativeEvent.locationX, nativeEvent.locationY, width);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{ height }}
      // A covered screen measures zero in a browser.
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {children(width)}
        </Svg>
      )}
      <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} onResponderRelease={tap} />
    </View>
  );
}

const tickLabels = {
  fontFamily: typeScale.caption.fontFamily,
  fontSize: 12,
  fill: palette.muted,
  padding: 6,
};

export const AXIS_STYLE = {
  plain: { axis: { stroke: palette.border }, grid: { stroke: 'none' }, tickLabels },
  ruled: { axis: { stroke: 'none' }, grid: { stroke: palette.border, strokeDasharray: 'none' }, tickLabels },
};
