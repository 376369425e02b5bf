import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import Svg from 'react-native-svg';

interface Props {
  height: number;
  style?: StyleProp<ViewStyle>;
  /** Shapes whose horizontal coordinates are percentages. */
  children: ReactNode;
}

/** The full-width drawing of a bar. Decorative: the text beside it states its figures. */
export function BarCanvas({height, style, children}: Props): ReactNode {
  const {width} = useWindowDimensions();
  return (
    <View aria-hidden style={style}>
      {/* Native shapes cache their paths, so a rotation needs new ones. */}
      <Svg key={width} width="100%" height={height}>
        {children}
      </Svg>
    </View>
  );
}
