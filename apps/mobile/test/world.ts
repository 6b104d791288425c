import { Phone } from "./native/phone";
import { FakeServer } from "./server/fake-server";

/** An instant from Istanbul's wall clock, as in `istanbul("2027-01-06 08:00")`. */
export const istanbul = (time: string): number => Date.parse(`${time.replace(" ", "T")}+03:00`);

/** When every test begins: a Wednesday morning. */
export const MORNING = "2027-01-06 09:00";

export let phone = new Phone();
export let server = new FakeServer();

/** Each test has an empty phone and an empty server. */
export function renewWorld(): void {
  phone = new Phone();
  server = new FakeServer();
}
