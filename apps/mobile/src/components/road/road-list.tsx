import { addDays, monthOf } from "@gunbegun/domain/days";
import { monthsOfRoad, type Road } from "@gunbegun/domain/road/road";
import { useState } from "react";
import { View } from "react-native";

import { List } from "@/components/ui/list";

import { RoadEnd, RoadStart } from "./road-ends";
import { RoadMonth } from "./road-month";

/** The list opens on the month of two weeks ago, so that today has some of the road behind it. */
const DAYS_BEHIND = 14;
const DRAW_DISTANCE = 250;
// A month above grows when its milestones have been read, and must not push today away.
const ANCHORED = { disabled: false };

const Link = () => <View className="h-4 w-1 self-center bg-line" />;

/** Every month from the first day to the exam. Only those in view are mounted and read. */
export function RoadList({ road }: { road: Road }) {
  const months = monthsOfRoad(road);
  const opening = months.indexOf(monthOf(addDays(road.today, -DAYS_BEHIND)));
  const [isDragged, setDragged] = useState(false);
  const drag = () => setDragged(true);
  return (
    <List
      data={months}
      extraData={road}
      keyExtractor={(month) => month}
      initialScrollIndex={opening > 0 ? opening : undefined}
      // FlashList guesses heights by type. A new guess for the months above would lose it its place.
      getItemType={(_, index) => (index < opening ? "above" : "below")}
      // The months just out of view can wait until the student reaches for them.
      drawDistance={isDragged ? DRAW_DISTANCE : 0}
      onScrollBeginDrag={drag}
      onTouchMove={drag}
      maintainVisibleContentPosition={ANCHORED}
      renderItem={({ item }) => (
        <>
          <Link />
          <RoadMonth road={road} month={item} />
        </>
      )}
      ListHeaderComponent={<RoadStart road={road} />}
      ListFooterComponent={
        <>
          <Link />
          <RoadEnd road={road} />
        </>
      }
    />
  );
}
