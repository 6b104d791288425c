import { live, phone, wait } from "@test/app";
import { restartStores, study } from "@test/study";

const visits = live("@/stores/home/visits-store");

test("the days that the first release closed become closings at the first visit, once", async () => {
  const data = { lastQuoteDate: "2027-01-05", returnedOn: null, quietCardDismissedOn: null };
  const closedDays = ["2026-12-31", "2027-01-05"];
  phone.storage.data.set(
    "gunbegun/ece/visits/",
    JSON.stringify({ v: 1, data: { ...data, closedDays } }),
  );
  for (let start = 0; start < 2; start++) {
    await restartStores();
    await visits.noteVisit("2027-01-06");
    await wait();
    expect((await study.loadStudy(closedDays)).closings.map(({ day }) => day)).toEqual(closedDays);
    expect(visits.visitsShelf.peek()).toEqual({ ...data, lastQuoteDate: "2027-01-06" });
  }
});
