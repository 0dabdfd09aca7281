import type { BottomTabBarProps } from 'expo-router/js-tabs';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';

const styles = StyleSheet.create((theme, runtime) => ({
    bar: {
        flexDirection: 'row',
        paddingHorizontal: theme.space(1),
        paddingBottom: runtime.insets.bottom,
        borderTopLeftRadius: theme.radius.field,
        borderTopRightRadius: theme.radius.field,
        backgroundColor: theme.colors.tabBar,
    },
    tab: { flex: 1, alignItems: 'center', gap: theme.space(1), paddingVertical: theme.space(2.5) },
}));

const TABS = [
    { routeName: 'index', icon: PersonStanding },
    { routeName: 'measure', icon: Ruler },
    { routeName: 'compare', icon: Columns2 },
    { routeName: 'graphs', icon: ChartLine },
    { routeName: 'more', icon: Ellipsis },
] as const;

/** iOS has no tab role. VoiceOver reads the buttons of a tabbar as tabs. */
const ROLES =
    Platform.OS === 'ios'
        ? ({ bar: 'tabbar', tab: 'button' } as const)
        : ({ bar: 'tablist', tab: 'tab' } as const);

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
    const { t } = useTranslation();
    const selectedRouteName = state.routes[state.index]?.name;
    return (
        <View accessibilityRole={ROLES.bar} collapsable={false} style={styles.bar}>
            {TABS.map(({ routeName, icon }) => {
                const isSelected = routeName === selectedRouteName;
                const color = isSelected ? 'text' : 'secondaryText';
                const label = t(`tabs.${routeName}`);
                return (
                    <Touchable
                        key={routeName}
                        role={ROLES.tab}
                        aria-selected={isSelected}
                        accessibilityShowsLargeContentViewer
                        accessibilityLargeContentTitle={label}
                        onPress={() => navigation.navigate(routeName)}
                        style={styles.tab}
                    >
                        <Icon icon={icon} color={color} size={22} />
                        <Text
                            variant={isSelected ? 'footnoteStrong' : 'footnote'}
                            color={color}
                            maxFontSizeMultiplier={1.15}
                            numberOfLines={1}
                        >
                            {label}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}
