import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {ForegroundColor} from './foregroundColor';
import {Icon} from './Icon';
import {Row, Stack} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  title: string;
  /** `heading` is for the first row of a record's card. */
  titleVariant?: 'strong' | 'heading';
  subtitle?: string;
  subtitleColor?: ForegroundColor;
  /** An icon tile or ring. */
  leading?: ReactNode;
  value?: string;
  valueColor?: ForegroundColor;
  /** A badge, or other content at the end of the row. */
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
}

/** Long titles are cut after two lines; the value and trailing content keep their width. */
export function ListRow({
  title,
  titleVariant = 'strong',
  subtitle,
  subtitleColor,
  leading,
  value,
  valueColor,
  trailing,
  onPress,
  hasChevron = false,
}: Props): ReactNode {
  const content = (
    <Row>
      {leading}
      <Row gap="sm" fill wrap>
        <Stack gap="none" style={styles.titles}>
          <Text variant={titleVariant} numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="label" color={subtitleColor} numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        {value ? (
          <Text variant="strong" color={valueColor}>
            {value}
          </Text>
        ) : null}
        {trailing}
      </Row>
      {hasChevron && <Icon name="ChevronRight" size={18} color="secondary" />}
    </Row>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()}>{content}</Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  // A value that leaves the titles less than this width moves to its own line.
  titles: {flexBasis: 80, flexGrow: 1, flexShrink: 1},
});
