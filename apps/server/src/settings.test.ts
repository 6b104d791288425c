import { resolve } from "node:path";

import { describe, expect, test } from "vitest";

import { demoSettings, readSettings } from "./settings";

const PUBLIC = {
  PUBLIC_URL: "https://study.example.org",
  SMTP_URL: "smtps://user:secret@mail.example.org",
  MAIL_FROM: "giris@example.org",
};

test("with nothing set, the server keeps its data and serves this computer only", () => {
  expect(readSettings({})).toMatchObject({
    host: "127.0.0.1",
    database: { kind: "folder", dir: resolve("data") },
    trustedProxies: [],
    community: { YKS: true, LGS: true },
    demo: false,
  });
});

test("an empty variable counts as unset, and spaces around a value are dropped", () => {
  expect(readSettings({ DATABASE_URL: "", PORT: " 8080\r" })).toEqual(
    readSettings({ PORT: "8080" }),
  );
});

test("lists, senders and addresses are read as people write them", () => {
  const settings = readSettings({
    ...PUBLIC,
    PUBLIC_URL: "https://Study.example.org/",
    MAIL_FROM: '"Okul, Giriş" <giris@example.org>',
    TRUST_PROXY: "127.0.0.1, ::1,10.0.0.0/8",
    COMMUNITY_OFF: "lgs",
  });
  expect(settings).toMatchObject({
    publicUrl: "https://study.example.org",
    smtp: { from: { name: "Okul, Giriş", address: "giris@example.org" } },
    trustedProxies: ["127.0.0.1", "::1", "10.0.0.0/8"],
    community: { YKS: true, LGS: false },
  });
});

describe("a bad setting stops the start by name", () => {
  test.each([
    [{ PORT: "eighty" }, "PORT must be a number"],
    [{ PORT: "70000" }, "PORT must be a number"],
    [{ DATABASE_URL: "mysql://localhost/app" }, "DATABASE_URL must look like"],
    [{ DATABASE_URL: "postgres://localhost/app", DATA_DIR: "data" }, "set only one"],
    [{ PUBLIC_URL: PUBLIC.PUBLIC_URL }, "SMTP_URL is needed when PUBLIC_URL is set"],
    [{ ...PUBLIC, PUBLIC_URL: "study.example.org" }, "PUBLIC_URL must be an address"],
    [{ ...PUBLIC, PUBLIC_URL: "http://study.example.org" }, "PUBLIC_URL must begin with https"],
    [{ ...PUBLIC, PUBLIC_URL: "https://example.org/study" }, "PUBLIC_URL must have nothing after"],
    [{ ...PUBLIC, SMTP_URL: "mail.example.org:25" }, "SMTP_URL must look like"],
    [{ ...PUBLIC, MAIL_FROM: "" }, "MAIL_FROM is needed"],
    [{ ...PUBLIC, MAIL_FROM: "Okul" }, "MAIL_FROM must be an address"],
    [{ ...PUBLIC, TRUST_PROXY: "true" }, "TRUST_PROXY must list"],
    [{ COMMUNITY_OFF: "KPSS" }, "COMMUNITY_OFF must be"],
    [{ OPERATOR_NAME: "Okul" }, "OPERATOR_CONTACT is needed"],
  ])("%o", (environment, message) => {
    expect(() => readSettings(environment)).toThrow(message);
  });

  test("all at once, and without their values", () => {
    const start = () => readSettings({ PORT: "x", SMTP_URL: "http://user:secret@host" });
    expect(start).toThrow(/PORT[^]*SMTP_URL[^]*MAIL_FROM/);
    expect(start).not.toThrow(/secret/);
  });
});

test("no variable turns a real server into the demo", () => {
  expect(readSettings({ DEMO: "true", demo: "true" }).demo).toBe(false);
});

test("no variable gives the demo real data, real mail or other people", () => {
  const environment = { ...PUBLIC, HOST: "0.0.0.0", DATABASE_URL: "postgres://localhost/app" };
  expect(demoSettings(environment)).toEqual(demoSettings({}));
  expect(demoSettings({})).toMatchObject({ host: "127.0.0.1", database: { kind: "memory" } });
});
