import { useRowWidthClass } from './useRowWidthClass';

/** Whether the text is so large for the screen that nothing fits beside a name. */
export function useIsTextLarge() {
  return useRowWidthClass() === 'singleColumn';
}
