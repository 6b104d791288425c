import { daysFrom } from "@gunbegun/domain/days";
import { tasksOn } from "@gunbegun/domain/plan/plan";

import { phone } from "@test/app";
import sample from "@test/samples/0.1.0.json";
import { restartStores, study } from "@test/study";

const recordOf = (kind) => Object.entries(sample).find(([key]) => key.endsWith(kind))[1];

test("the first release's routines keep their versions, their end and their ticked days", async () => {
  const [first] = recordOf("/repeats/").data;
  const data = [
    { ...first, until: "2027-01-07" },
    {
      ...first,
      title: "40 soru",
      from: "2027-01-08",
      until: "2027-01-13",
      skipped: ["2027-01-11"],
    },
  ];
  phone.storage.data.set("gunbegun/ece/repeats/", JSON.stringify({ v: 1, data }));
  phone.storage.data.set("gunbegun/ece/tasks/2027-01", JSON.stringify(recordOf("/tasks/2027-01")));
  await restartStores();
  const plan = await study.loadStudy(["2027-01-06"]);
  const shown = daysFrom("2027-01-01", 31)
    .flatMap((day) => tasksOn(plan, day))
    .filter((task) => task.routineId === first.id);
  expect(shown).toMatchObject([
    { date: "2027-01-06", title: "Kelime tekrarı", done: true },
    { date: "2027-01-08", title: "40 soru", questionTarget: undefined },
    { date: "2027-01-13", title: "40 soru" },
  ]);
});
