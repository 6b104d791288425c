import { useRef, type ComponentRef } from "react";
import { ScrollView, type FocusEvent, type ScrollViewProps } from "react-native";

/** Room under a field for its counter or its error. */
const MARGIN = 32;

/**
 * Keeps the field that is being typed in above the keyboard. The keyboard only makes this view
 * shorter, and iOS then leaves the field where it was, out of sight.
 */
export function FormScroll(props: ScrollViewProps) {
  const scroll = useRef<ComponentRef<typeof ScrollView>>(null);
  const field = useRef<FocusEvent["target"]>(undefined);
  const view = useRef({ offset: 0, height: 0 });

  /** Of a field that is taller than the view, only one end can be shown. */
  function reveal(end: "top" | "bottom") {
    const content = scroll.current?.getInnerViewRef();
    if (!content || typeof field.current !== "object") return;
    field.current.measureLayout(content, (_x, top, _width, height) => {
      const wanted = top + height + MARGIN - view.current.height;
      const y = end === "top" ? Math.min(top, wanted) : wanted;
      if (y > view.current.offset) scroll.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scroll}
      onFocus={(event) => {
        // A sheet's events also rise to the screen that renders it.
        event.stopPropagation();
        field.current = event.target;
      }}
      onBlur={({ target }) => {
        if (field.current === target) field.current = undefined;
      }}
      onScroll={({ nativeEvent }) => (view.current.offset = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent: { layout } }) => {
        const hasShrunk = layout.height < view.current.height;
        view.current.height = layout.height;
        if (hasShrunk) reveal("top");
      }}
      onContentSizeChange={() => reveal("bottom")}
      {...props}
    />
  );
}
