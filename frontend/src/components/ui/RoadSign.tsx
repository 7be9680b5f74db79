import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Digits } from './Digits';

interface RoadSignProps {
  label: string;
  text: string;
  textColor: string;
  size: number;
  /** The font size as a fraction of `size`. */
  fontRatio: number;
  /** SVG shapes in a 100 × 100 box. */
  children: ReactNode;
}

export function RoadSign({
  label,
  text,
  textColor,
  size,
  fontRatio,
  children,
}: RoadSignProps): ReactElement {
  return (
    <View accessible role="img" aria-label={label} style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {children}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.text]}>
        <Digits value={text} fontSize={size * fontRatio} color={textColor} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { alignItems: 'center', justifyContent: 'center' },
});
