import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';

import { SCREEN_PADDING, spacing } from '@src/theme/metrics';

import { useBottomInset } from './Screen';

// FlashList anchors the scroll position to the first visible row, and would follow that row when
// a new ranking moves it.
const NO_SCROLL_ANCHOR = { disabled: true };

const getItemId = (item) => item.id;
const getItemType = (item) => item.type;

/**
 * Layout events are asynchronous. FlashList 2.0 throws on one whose `index` is past the end of a
 * list that has shrunk since, so a cell drops the events of an index that it no longer has.
 */
function Cell({ index, onLayout, ...props }) {
  const currentIndex = useRef(index);
  useLayoutEffect(() => {
    currentIndex.current = index;
    return () => {
      currentIndex.current = null;
    };
  }, [index]);

  function reportLayout(event) {
    if (currentIndex.current === index) onLayout(event);
  }

  return <View onLayout={reportLayout} {...props} />;
}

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
      getItemType={getItemType}
      CellRendererComponent={Cell}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      contentContainerStyle={contentStyle}
      {...props}
    />
  );
}
