import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {Platform, View} from 'react-native';
import {BottomBar} from '../components/layout';
import {Icon, Text, Touchable} from '../components/ui';
import type {IconName} from '../components/ui';
import {createStylesHook, radii, spacing} from '../theme';
import type {TabParamList} from './types';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Overview: 'LayoutDashboard',
  Tools: 'Anvil',
  Journal: 'NotebookPen',
  Orders: 'Wrench',
  Parts: 'Package',
  Costs: 'Wallet',
};

// iOS has no trait for a tab; VoiceOver derives it from the bar's.
const TAB_LIST_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export function TabBar({state, navigation}: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <BottomBar>
      <View
        accessibilityRole={TAB_LIST_ROLE}
        collapsable={false}
        style={styles.tabs}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'brand' : 'secondary';
          const selectTab = (): void => {
            // A list listens for this event to scroll to its top.
            navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            navigation.navigate(route.name, route.params);
          };
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={selectTab}
              style={styles.tab}>
              <View style={[styles.icon, isSelected && styles.selectedIcon]}>
                <Icon
                  name={TAB_ICONS[route.name as keyof TabParamList]}
                  size={22}
                  color={color}
                />
              </View>
              <Text
                variant={isSelected ? 'strongSmallLabel' : 'smallLabel'}
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit>
                {route.name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </BottomBar>
  );
}

const useStyles = createStylesHook(({tones}) => ({
  tabs: {flexDirection: 'row', paddingHorizontal: spacing.sm, paddingTop: 10},
  tab: {flex: 1, alignItems: 'center', gap: spacing.xxs},
  icon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 48,
    height: 30,
    borderRadius: radii.button,
  },
  selectedIcon: {backgroundColor: tones.brand.tint},
}));
