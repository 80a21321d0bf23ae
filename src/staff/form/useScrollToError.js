import { useCallback, useRef } from 'react';
import { get } from 'react-hook-form';

import { spacing } from '@src/theme/metrics';

function measureTop(view, container) {
  return new Promise((resolve) => view.measureLayout(container, (_left, top) => resolve(top)));
}

/**
 * Scrolls to the topmost invalid field. react-hook-form's own focus reaches only text inputs, and
 * follows the order of mounting instead of the order on screen.
 */
export function useScrollToError() {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const anchorsByName = useRef(new Map());

  const registerAnchor = useCallback((name, view) => {
    anchorsByName.current.set(name, view);
    return () => anchorsByName.current.delete(name);
  }, []);

  async function scrollToError(errors) {
    const tops = await Promise.all(
      [...anchorsByName.current]
        .filter(([name]) => get(errors, name))
        .map(([, view]) => measureTop(view, contentRef.current)),
    );
    if (tops.length === 0) return;
    scrollViewRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - spacing.xxl) });
  }

  return { scrollViewRef, contentRef, registerAnchor, scrollToError };
}
