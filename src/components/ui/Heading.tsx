import type {ReactNode} from 'react';
import {Row, Stack} from './Stack';
import {Text} from './Text';

export interface HeadingProps {
  title: string;
  subtitle?: string;
  /** Secondary text at the end of the line. */
  caption?: string;
  /** A badge or text button at the end of the line. */
  accessory?: ReactNode;
}

export function Heading({
  title,
  subtitle,
  caption,
  accessory,
}: HeadingProps): ReactNode {
  return (
    <Stack gap="none">
      <Row justify="space-between" wrap>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {caption ? <Text variant="label">{caption}</Text> : null}
        {accessory}
      </Row>
      {subtitle ? <Text variant="label">{subtitle}</Text> : null}
    </Stack>
  );
}
