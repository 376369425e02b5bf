import {memo} from 'react';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useTheme} from '../../theme';
import {getForegroundColor} from './foregroundColor';
import type {ForegroundColor} from './foregroundColor';
import {ICONS} from './icons';
import type {IconName} from './icons';

interface Props {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** Decorative: the control or text beside it carries the label. */
export const Icon = memo(
  ({name, size = 20, color = 'primary'}: Props): ReactNode => {
    const theme = useTheme();
    const LucideIcon = ICONS[name];
    return (
      <View aria-hidden>
        <LucideIcon size={size} color={getForegroundColor(theme, color)} />
      </View>
    );
  },
);
