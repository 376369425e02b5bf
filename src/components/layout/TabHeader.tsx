import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {sizes} from '../../theme';
import {Row, Stack, Text} from '../ui';

interface Props {
  title: string;
  /** A line above the title. */
  overline?: string;
  /** Icon buttons at the end of the row. */
  children?: ReactNode;
}

export function TabHeader({title, overline, children}: Props): ReactNode {
  return (
    <Row gap="sm" style={styles.header}>
      <Stack gap="none" fill>
        {overline ? (
          <Text variant="label" numberOfLines={1}>
            {overline}
          </Text>
        ) : null}
        <Text
          variant="title"
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit>
          {title}
        </Text>
      </Stack>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: sizes.field},
});
