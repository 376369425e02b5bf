import type {ReactNode} from 'react';
import {View} from 'react-native';
import {
  contentWidthStyle,
  createStylesHook,
  spacing,
  useTheme,
} from '../../theme';
import {ButtonRow, GradientFill} from '../ui';
import {BottomBar} from './BottomBar';
import {KeyboardSafeView} from './KeyboardSafeView';

interface Props {
  /** Stays in place above the content: a header, then any search and filter rows. */
  header?: ReactNode;
  /** Buttons pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  /** A `ScrollContent` or a `List`, and any floating button. */
  children?: ReactNode;
}

export function Screen({header, footer, children}: Props): ReactNode {
  const {background} = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <GradientFill gradient={background} direction="vertical" />
      <KeyboardSafeView>
        {header ? <View style={styles.header}>{header}</View> : null}
        <View style={styles.content}>{children}</View>
        {footer ? (
          <BottomBar>
            <View style={styles.footer}>
              <ButtonRow>{footer}</ButtonRow>
            </View>
          </BottomBar>
        ) : null}
      </KeyboardSafeView>
    </View>
  );
}

const useStyles = createStylesHook(({background}) => ({
  screen: {flex: 1, backgroundColor: background[0]},
  header: {
    ...contentWidthStyle,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xs + spacing.xxs,
  },
  content: {...contentWidthStyle, flex: 1},
  footer: {paddingHorizontal: spacing.lg, paddingTop: spacing.md + spacing.xxs},
}));
