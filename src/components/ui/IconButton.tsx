import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createStylesHook, getGlassStyle, radii, spacing} from '../../theme';
import {Icon} from './Icon';
import type {IconName} from './icons';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Shown if above 0. `label` must state it for screen readers. */
  badgeCount?: number;
}

const MAX_BADGE_COUNT = 99;

export function IconButton({
  icon,
  label,
  onPress,
  badgeCount = 0,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.button}>
      <Icon name={icon} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text
            variant="strongSmallLabel"
            color="onFill"
            align="center"
            numberOfLines={1}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(theme => ({
  button: {
    ...getGlassStyle(theme),
    alignItems: 'center',
    borderRadius: radii.field,
  },
  badge: {
    position: 'absolute',
    top: -5,
    right: -5,
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: theme.colors.destructiveFill,
  },
}));
