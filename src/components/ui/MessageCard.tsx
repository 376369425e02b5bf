import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import type {Tone} from '../../theme';
import {Card} from './Card';
import type {IconName} from './icons';
import {IconTile} from './IconTile';
import {Text} from './Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The button for the next step. */
  children?: ReactNode;
}

/** The empty, no-match and error states. */
export function MessageCard({
  icon,
  tone,
  title,
  message,
  children,
}: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} isLarge />
      <Text variant="header" role="heading" align="center">
        {title}
      </Text>
      <Text color="secondary" align="center">
        {message}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
});
