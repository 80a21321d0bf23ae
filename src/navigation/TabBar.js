import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@src/theme/ThemeProvider';
import { radii, spacing } from '@src/theme/metrics';
import { Icon } from '@src/ui/Icon';
import { Text } from '@src/ui/Text';
import { Touchable } from '@src/ui/Touchable';

/** By route name, in display order. */
export const TABS = {
  index: { title: 'Live', icon: 'radio' },
  standings: { title: 'Standings', icon: 'trophy' },
  schedule: { title: 'Schedule', icon: 'calendar' },
  results: { title: 'Results', icon: 'podium' },
  more: { title: 'More', icon: 'ellipsis-horizontal-circle' },
};

// Five labels share the width, so they cannot grow as far as other text.
const MAX_LABEL_SCALE = 1.15;

export function TabBar({ state, navigation }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  function selectTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title, icon } = TABS[route.name];
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'secondaryText';
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={title}
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <Text
              variant="caption"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingBottom: spacing.sm },
  indicator: { width: 22, height: 3, marginBottom: 3, borderRadius: radii.round },
  selectedIndicator: { backgroundColor: colors.accent },
}));
