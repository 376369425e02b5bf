import type {ReactNode} from 'react';
import {View} from 'react-native';
import {contentWidthStyle, createStylesHook, radii} from '../../theme';
import {useBottomPadding} from './useBottomPadding';

interface Props {
  children: ReactNode;
}

/** The surface of the tab bar and of pinned buttons. It overlaps the content above by its corner radius. */
export function BottomBar({children}: Props): ReactNode {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  return (
    <View style={[contentWidthStyle, styles.bar, {paddingBottom}]}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({colors, shadows}) => ({
  bar: {
    marginTop: -radii.footer,
    borderTopLeftRadius: radii.footer,
    borderTopRightRadius: radii.footer,
    backgroundColor: colors.footer,
    boxShadow: shadows.footer,
  },
}));
