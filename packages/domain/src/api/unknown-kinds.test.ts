import { describe, expect, test } from "vitest";

import { signInSchema } from "./account/sign-in";
import { listActivity } from "./activity";
import { sendAckSchema } from "./chat";
import { getKnownConfig } from "./open";
import { parseReply, safeParseReply } from "./unknown-kinds";

const actor = { id: "a", displayName: "Örnek", badge: "learner", isTeacher: false, isSample: true };
const activity = (fields) => ({
  ...{ id: "1", kind: "like", actor, postId: null, requestId: null, text: null, badge: null },
  ...{
    others: 0,
    cheer: null,
    needsSupport: false,
    read: false,
    createdAt: "2027-01-06T06:00:00.000Z",
  },
  ...fields,
});
const readPage = (...items) => parseReply(listActivity.reply, { items, nextCursor: "7" });

test("an item of an unknown kind is passed over, and the page goes on", () => {
  expect(readPage(activity({ kind: "poll" }), activity())).toEqual({
    items: [activity()],
    nextCursor: "7",
  });
});

test("an unknown cheer or badge costs no item, and is never announced as another", () => {
  const { items } = readPage(
    activity({ cheer: "bravo", badge: "titan", actor: { ...actor, badge: "titan" } }),
  );
  expect(items).toEqual([activity({ actor: { ...actor, badge: "rookie" } })]);
});

test("an unknown refusal is still a refusal", () => {
  const ack = { ok: false, code: "too_late", message: "" };
  expect(parseReply(sendAckSchema, ack)).toMatchObject({ ok: false, code: "invalid_request" });
});

test("a profile that cannot be read is not taken for a missing one", () => {
  const reply = { accessToken: "a", refreshToken: "r", user: { role: "parent" } };
  expect(safeParseReply(signInSchema, reply).success).toBe(false);
});

test("a page that is no page fails", () => {
  expect(() => parseReply(listActivity.reply, "<html>")).toThrow();
});

describe("/config", () => {
  const read = (config) => parseReply(getKnownConfig.reply, config);
  const card = (id) => ({ id, title: "Uyku", summary: "", tips: [] });
  const exam = { date: "2027-06-26", estimated: false };

  test("with a fifth card and a third track still brings the corrected dates", () => {
    const config = read({
      guidance: [card("sleep"), card("family")],
      examDates: { YKS: exam, LGS: exam, KPSS: exam },
    });
    expect(config).toEqual({ guidance: [card("sleep")], examDates: { YKS: exam, LGS: exam } });
  });

  test("keeps a quote of an unknown theme and step in its place", () => {
    const step = { kind: "walk", text: "Yürü", minutes: 5, opens: "map" };
    const quote = { id: 1, text: "Söz", theme: "courage", step, question: "?" };
    expect(read({ quotes: [quote] }).quotes).toEqual([
      { ...quote, theme: "patience", step: { kind: "care", text: "Yürü", minutes: 5 } },
    ]);
  });

  test("leaves out a field that has changed shape, and never empties the help numbers", () => {
    const config = { examDates: [], supportContacts: [{ phone: "112" }], oldestApp: "9.0.0" };
    expect(read(config)).toEqual({ oldestApp: "9.0.0" });
  });
});
