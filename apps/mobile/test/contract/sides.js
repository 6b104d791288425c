import { onboard } from "@gunbegun/domain/api/account/profile";
import { verifyCode, requestCode } from "@gunbegun/domain/api/account/sign-in";
import { acceptContactRequest, sendContactRequest } from "@gunbegun/domain/api/chat";
import { IDEMPOTENCY_HEADER, pathOf } from "@gunbegun/domain/api/endpoint";
import { ERROR_STATUS } from "@gunbegun/domain/api/errors";
import { create } from "axios";
import { io } from "socket.io-client";
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, vi } from "vitest";

import { openDatabase } from "../../../server/src/db/database";
import { loadContent } from "../../../server/src/features/content/load-content";
import { readSettings } from "../../../server/src/settings";
import { emptyEveryTable } from "../../../server/test/databases";
import { NOON, World } from "../../../server/test/world";
import { CODE } from "../server/accounts";
import { FakeServer } from "../server/fake-server";
import { FakeSocket } from "../server/fake-socket";

function fakeSide() {
  return async () => {
    const server = new FakeServer();
    return {
      config: { adapter: server.adapter },
      socket: (token) => new FakeSocket(server, { auth: { token } }),
      addTeacher: async () => server.accounts.add({ role: "teacher" }).email,
      addThread: async (student, teacher) => server.chat.add(student.user, teacher.user),
    };
  };
}

function realSide() {
  let database, content;
  beforeAll(async () => {
    database = await openDatabase({ kind: "memory" });
    content = await loadContent(readSettings({}).contentDir);
  });
  afterAll(() => database.close());
  return async () => {
    await emptyEveryTable(database.db);
    const world = new World(database.db, content);
    await world.start({ clock: () => Date.now() }, { demo: true });
    const url = await world.app.listen({ host: "127.0.0.1", port: 0 });
    onTestFinished(() => world.stop());
    return {
      config: { baseURL: url, proxy: false },
      socket: (token) => io(url, { auth: { token }, transports: ["websocket"], forceNew: true }),
      addTeacher: async () => (await world.teacher()).email,
      async addThread(student, teacher) {
        const body = { teacherId: teacher.id, note: "Bir sorum var." };
        return teacher.call(
          acceptContactRequest,
          on(await student.call(sendContactRequest, { body })),
        );
      },
    };
  };
}

function clientsOf(side) {
  const http = create(side.config);
  let joined = 0;

  /** Resolves to the reply, or to the code of a refusal. Either must keep to the schemas. */
  async function call(endpoint, { params, query, body, key, token } = {}) {
    const { status, data } = await http
      .request({
        method: endpoint.method,
        url: pathOf(endpoint, params),
        params: query,
        data: body ?? (["GET", "DELETE"].includes(endpoint.method) ? undefined : {}),
        headers: { authorization: token && `Bearer ${token}`, [IDEMPOTENCY_HEADER]: key },
      })
      .catch((error) => error.response ?? Promise.reject(error));
    if (status >= 400) {
      expect(status).toBe(ERROR_STATUS[data.code]);
      return data.code;
    }
    expect(status).toBe(endpoint.status ?? (endpoint.reply ? 200 : 204));
    if (!endpoint.reply) return "done";
    expect(endpoint.reply.parse(data)).toEqual(data);
    return data;
  }

  async function signIn(email = `person${++joined}@example.org`) {
    await call(requestCode, { body: { email } });
    const { user, ...tokens } = await call(verifyCode, { body: { email, code: CODE } });
    const token = tokens.accessToken;
    return {
      ...tokens,
      user,
      id: user?.id,
      call: (endpoint, input) => call(endpoint, { ...input, token }),
    };
  }

  async function student(track = "YKS") {
    const person = await signIn();
    const body = { displayName: "Örnek Ece", role: "student", track, examDate: null };
    const user = await person.call(onboard, { body });
    return { ...person, user, id: user.id };
  }

  /** Resolves to the connection, or to the code of a refusal. */
  function connect({ accessToken }) {
    const socket = side.socket(accessToken);
    onTestFinished(() => void socket.disconnect());
    const heard = { "message:new": [], "request:update": [] };
    for (const [name, list] of Object.entries(heard))
      socket.on(name, (payload) => list.push(payload));
    const ask = (name, input) => socket.timeout(30_000).emitWithAck(name, input);
    return new Promise((resolve) => {
      socket.on("connect", () => resolve({ ask, heard }));
      socket.on("connect_error", (error) => resolve(error.data.code));
    });
  }

  const teacher = async () => signIn(await side.addTeacher());
  return { call, signIn, student, teacher, connect, addThread: side.addThread };
}

export const pass = (ms) => vi.setSystemTime(Date.now() + ms);

export const on = ({ id }) => ({ params: { id } });

/** Declares the same tests for the fakes and for the real server. Each finds `api` in its context. */
export function onBothSides(declareTests) {
  describe.each([
    { name: "the fakes", prepare: fakeSide },
    { name: "the real server", prepare: realSide },
  ])("$name", ({ prepare }) => {
    const open = prepare();
    beforeEach(async (context) => {
      vi.setSystemTime(NOON);
      context.api = clientsOf(await open());
    });
    declareTests();
  });
}
