import { router } from 'expo-router';
import { createContext, useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@src/theme/ThemeProvider';
import { SCREEN_PADDING, spacing } from '@src/theme/metrics';
import { MAX_HEADER_SCALE } from '@src/theme/typography';

import { IconButton } from './IconButton';
import { Text } from './Text';

const BottomInsetContext = createContext(0);

/** The space that content must leave for the home bar. It is 0 above the tab bar, which has its own. */
export function useBottomInset() {
  return useContext(BottomInsetContext);
}

/** A screen opened from a link has nothing under it, and goes to the first tab. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** A screen of the tab bar, under a large title. `actions` sit at the end of the title line. */
export function TabScreen({ title, subtitle, actions, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.tabHeader}>
        <View style={styles.titles}>
          <Text role="heading" variant={subtitle ? 'subheading' : 'title'} numberOfLines={2}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="secondary" color="secondaryText">
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

/** A screen pushed above the tabs, with a back button. */
export function StackScreen({ title, actions, onBack = goBack, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.stackHeader}>
        <IconButton icon="chevron-back" label="Back" onPress={onBack} />
        <Text
          role="heading"
          variant="header"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_HEADER_SCALE}
          style={styles.titles}
        >
          {title}
        </Text>
        {actions}
      </View>
      <BottomInsetContext value={insets.bottom}>{children}</BottomInsetContext>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  tabHeader: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: spacing.sm,
  },
  stackHeader: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: SCREEN_PADDING,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
}));
