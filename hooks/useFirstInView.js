import { useCallback } from "react";

// Pages must be asked for in the middle of a fling, not once it has come to rest.
const AT_ONCE = { minimumViewTime: 0 };

/** The props with which a FlashList calls `onFirst(index, item)` for its top row in view. */
export function useFirstInView(onFirst) {
  return {
    viewabilityConfig: AT_ONCE,
    onViewableItemsChanged: useCallback(
      ({ viewableItems: [first] }) => first && onFirst(first.index, first.item),
      [onFirst],
    ),
  };
}
