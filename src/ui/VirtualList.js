import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';

import { SCREEN_PADDING, spacing } from '@src/theme/metrics';

import { useBottomInset } from './Screen';

// FlashList anchors the scroll position to the first visible row, and would follow that row when
// a new ranking moves it.
const NO_SCROLL_ANCHOR = { disabled: true };

const getItemId = (item) => item.id;

/** A screen's virtualized list, with the screen's margins. It takes FlashList's props. */
export function VirtualList(props) {
  const paddingBottom = useBottomInset() + spacing.xxl;
  const contentStyle = useMemo(
    () => ({ paddingHorizontal: SCREEN_PADDING, paddingBottom }),
    [paddingBottom],
  );
  return (
    <FlashList
      keyExtractor={getItemId}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      contentContainerStyle={contentStyle}
      {...props}
    />
  );
}
