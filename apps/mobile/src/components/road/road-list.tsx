import { addDays, monthOf } from "@gunbegun/domain/days";
import { monthsOfRoad, type Road } from "@gunbegun/domain/road/road";
import { useState } from "react";
import { FlatList, Platform, View } from "react-native";

import { LIST_PADDING } from "@/components/ui/list";

import { RoadEnd, RoadStart } from "./road-ends";
import { RoadMonth } from "./road-month";

/** The list opens on the month of two weeks ago, so that today has some of the road behind it. */
const DAYS_BEHIND = 14;
/** Stands for each month that is not mounted. */
const USUAL_HEIGHT = 380;
// A month above takes its own height as it is mounted, and must not push the others away.
const ANCHORED = { minIndexForVisible: 0 };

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

const guessLayout = (_: unknown, index: number) => ({
  index,
  length: USUAL_HEIGHT,
  offset: index * USUAL_HEIGHT,
});

/**
 * Every month from the first day to the exam. Only those near the view are mounted and read. It is
 * no `List`, which takes no guess at heights, and loses its place when it opens far from its start.
 */
export function RoadList({ road }: { road: Road }) {
  const months = monthsOfRoad(road);
  const passed = months.indexOf(monthOf(addDays(road.today, -DAYS_BEHIND)));
  const opening = passed > 0 ? passed + 1 : 0;
  const [hasSeenStart, setSeenStart] = useState(false);
  return (
    <FlatList
      data={[START, ...months, END]}
      keyExtractor={(stage) => stage}
      renderItem={({ item }) => <Stage road={road} stage={item} />}
      getItemLayout={guessLayout}
      // In a browser, a list that opened further down draws nothing new at its very top.
      initialScrollIndex={hasSeenStart ? 0 : opening}
      onScroll={({ nativeEvent }) => {
        if (Platform.OS === "web" && nativeEvent.contentOffset.y <= 0) setSeenStart(true);
      }}
      initialNumToRender={3}
      // A screenful on each side takes up what the guesses are out by.
      windowSize={3}
      maintainVisibleContentPosition={ANCHORED}
      contentContainerStyle={LIST_PADDING}
      tabIndex={0}
    />
  );
}
