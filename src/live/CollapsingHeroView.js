import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { createThemedStyles } from '@src/theme/ThemeProvider';
import { SCREEN_PADDING, spacing } from '@src/theme/metrics';
import { useIsTextLarge } from '@src/ui/useIsTextLarge';

const STICKY_INDEXES = [1];
const FADE_DISTANCE = 32;
// The last row can scroll clear of FollowLiveButton.
const BOTTOM_PADDING = 72;

/**
 * A scroll view whose `hero` collapses to `compactHero`, with `controls` pinned under it.
 *
 * No height changes on scroll, so the list stays under the finger: `compactHero` lies invisibly over
 * the bottom of `hero`, and fades in as it reaches the top and sticks. Large text leaves no room
 * for a pinned header, so then everything scrolls. A new `contentKey` scrolls to the first row.
 */
export function CollapsingHeroView({ hero, compactHero, controls, contentKey, children }) {
  const styles = useStyles();
  const isPinned = !useIsTextLarge();
  const scrollView = useRef(null);
  const scrollOffset = useSharedValue(0);
  const collapseOffset = useSharedValue(Number.MAX_SAFE_INTEGER);
  const [heroHeight, setHeroHeight] = useState(null);
  const [compactHeight, setCompactHeight] = useState(0);
  const overlapHeight = isPinned ? compactHeight : 0;

  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const fadeStyle = useAnimatedStyle(() => {
    const remainingDistance = collapseOffset.get() - scrollOffset.get();
    return { opacity: interpolate(remainingDistance, [0, FADE_DISTANCE], [1, 0], 'clamp') };
  });

  useEffect(() => {
    if (heroHeight) collapseOffset.set(heroHeight - overlapHeight);
  }, [collapseOffset, heroHeight, overlapHeight]);

  useEffect(() => {
    const y = collapseOffset.get();
    if (scrollOffset.get() > y) scrollView.current.scrollTo({ y, animated: false });
  }, [contentKey, collapseOffset, scrollOffset]);

  return (
    <Animated.ScrollView
      ref={scrollView}
      stickyHeaderIndices={isPinned ? STICKY_INDEXES : undefined}
      onScroll={handleScroll}
      scrollEventThrottle={16}
      contentContainerStyle={styles.content}
    >
      <View
        onLayout={({ nativeEvent }) => setHeroHeight(nativeEvent.layout.height)}
        style={[styles.hero, { marginBottom: -overlapHeight }]}
      >
        {hero}
      </View>
      <View>
        {isPinned && (
          <Animated.View
            aria-hidden
            onLayout={({ nativeEvent }) => setCompactHeight(nativeEvent.layout.height)}
            style={[styles.compactHero, compactHeight === 0 && styles.unmeasured, fadeStyle]}
          >
            {compactHero}
          </Animated.View>
        )}
        <View style={styles.controls}>{controls}</View>
      </View>
      {children}
    </Animated.ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1, paddingBottom: BOTTOM_PADDING },
  hero: { gap: spacing.md, paddingHorizontal: SCREEN_PADDING },
  compactHero: { paddingHorizontal: SCREEN_PADDING, backgroundColor: colors.background },
  // Until `hero` makes room for it, it must take no space.
  unmeasured: { position: 'absolute', left: 0, right: 0 },
  controls: {
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: spacing.md,
    backgroundColor: colors.background,
  },
}));
