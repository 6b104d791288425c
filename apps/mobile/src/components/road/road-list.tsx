import { addDays, monthOf } from "@gunbegun/domain/days";
import { monthsOfRoad, type Road } from "@gunbegun/domain/road/road";
import { useRef, useState } from "react";
import { View } from "react-native";

import { DRAW_DISTANCE, List } from "@/components/ui/list";

import { RoadEnd, RoadStart } from "./road-ends";
import { RoadMonth } from "./road-month";

/** The list opens on the month of two weeks ago, so that today has some of the road behind it. */
const DAYS_BEHIND = 14;
// A month above grows when its milestones have been read, and must not push today away.
const ANCHORED = { disabled: false };

const START = "start";
const END = "end";

/** A month, or one of the road's two ends. */
function Stage({ road, stage }: { road: Road; stage: string }) {
  if (stage === START) return <RoadStart road={road} />;
  return (
    <>
      <View className="h-4 w-1 self-center bg-line" />
      {stage === END ? <RoadEnd road={road} /> : <RoadMonth road={road} month={stage} />}
    </>
  );
}

/** Every month from the first day to the exam. Only those in view are mounted and read. */
export function RoadList({ road }: { road: Road }) {
  const months = monthsOfRoad(road);
  const passed = months.indexOf(monthOf(addDays(road.today, -DAYS_BEHIND)));
  const opening = passed > 0 ? passed + 1 : undefined;
  const openedAt = useRef<number>(undefined);
  const [isScrolled, setScrolled] = useState(false);
  return (
    <List
      data={[START, ...months, END]}
      extraData={road}
      keyExtractor={(stage) => stage}
      initialScrollIndex={opening}
      // FlashList guesses heights by type. A new guess for the rows above would lose it its place.
      getItemType={(_, index) => (opening && index < opening ? "above" : "below")}
      // The months just out of view can wait until the student scrolls. The first scroll is the list's own.
      drawDistance={isScrolled ? DRAW_DISTANCE : 0}
      onScroll={({ nativeEvent: { contentOffset } }) => {
        if (openedAt.current === undefined) openedAt.current = contentOffset.y;
        else if (openedAt.current !== contentOffset.y) setScrolled(true);
      }}
      maintainVisibleContentPosition={ANCHORED}
      renderItem={({ item }) => <Stage road={road} stage={item} />}
    />
  );
}
