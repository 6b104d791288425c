import { useEffect, useId, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { create, useStore } from "zustand";

import { undoLatest, undoOffers } from "@/services/undo";

import { Text } from "./text";
import { Touchable } from "./touchable";

/** The bars that are mounted: the screen's, then those of the sheets over it. */
const useBars = create<readonly string[]>(() => []);

function useIsTopmost(inSheet: boolean): boolean {
  const id = useId();
  useEffect(() => {
    useBars.setState((bars) => (inSheet ? [...bars, id] : [id, ...bars]), true);
    return () => useBars.setState((bars) => bars.filter((other) => other !== id), true);
  }, [id, inSheet]);
  return useBars((bars) => bars.at(-1) === id);
}

/**
 * The latest removal, with its undo. It takes room of its own at the bottom of a screen, so it
 * covers nothing. A sheet's bar leaves out what was removed before the sheet opened.
 */
export function UndoBar({ inSheet = false }: { inSheet?: boolean }) {
  const { t } = useTranslation();
  const [earlier] = useState(() => (inSheet ? undoOffers.getState() : []));
  const offers = useStore(undoOffers).filter((offer) => !earlier.includes(offer));
  const isTopmost = useIsTopmost(inSheet);
  const latest = offers.at(-1);
  if (!latest || !isTopmost) return null;
  return (
    <View role="alert" className="mx-4 my-2 flex-row items-center gap-2 rounded-2xl bg-ink pl-4">
      <Text variant="label" color="inverse" numberOfLines={3} className="flex-1 py-3">
        {latest.text}
      </Text>
      {offers.length > 1 && (
        <Text variant="detail" color="inverse">
          +{offers.length - 1}
        </Text>
      )}
      <Touchable onPress={undoLatest} className="min-h-13 max-w-[45%] justify-center pl-2 pr-4">
        <Text variant="label" color="inverse" className="underline">
          {t("common.undo")}
        </Text>
      </Touchable>
    </View>
  );
}
