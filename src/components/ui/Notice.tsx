import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {radii, spacing, useTheme} from '../../theme';
import type {Tone} from '../../theme';
import {Icon} from './Icon';
import type {IconName} from './icons';
import {Row, Stack} from './Stack';
import {Text} from './Text';

interface Props {
  tone: Tone;
  title?: string;
  message?: string;
  /** Continues `message` on the line of `title`. */
  isInline?: boolean;
  icon?: IconName;
}

const DEFAULT_ICONS: Record<Tone, IconName> = {
  brand: 'Info',
  neutral: 'Info',
  success: 'CircleCheck',
  warning: 'TriangleAlert',
  danger: 'OctagonAlert',
};

export function Notice({
  tone,
  title,
  message,
  isInline = false,
  icon = DEFAULT_ICONS[tone],
}: Props): ReactNode {
  const {tones} = useTheme();
  const titleText = title ? (
    <Text variant="strongLabel" color={tone}>
      {title}
    </Text>
  ) : null;
  const messageText = message ? (
    <Text variant="label" color={tone}>
      {message}
    </Text>
  ) : null;
  return (
    <Row
      accessible
      align="flex-start"
      gap="sm"
      style={[styles.notice, {backgroundColor: tones[tone].tint}]}>
      <Icon name={icon} size={18} color={tone} />
      <Stack gap="none" fill>
        {isInline ? (
          <Text variant="label" color={tone}>
            {titleText} {messageText}
          </Text>
        ) : (
          <>
            {titleText}
            {messageText}
          </>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {padding: spacing.md, borderRadius: radii.button},
});
