import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {IconButton, Row, Stack, Text} from '../ui';

interface Props {
  title: string;
  subtitle?: string;
  /** A form has Close in place of Back. */
  isForm?: boolean;
  /** Icon buttons at the end of the row. */
  children?: ReactNode;
}

export function StackHeader({
  title,
  subtitle,
  isForm = false,
  children,
}: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <Row>
      <IconButton
        icon={isForm ? 'X' : 'ChevronLeft'}
        label={isForm ? 'Close' : 'Back'}
        onPress={navigation.goBack}
      />
      <Stack gap="none" fill>
        <Text variant="header" role="heading" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="label" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {children ? <Row gap="sm">{children}</Row> : null}
    </Row>
  );
}
