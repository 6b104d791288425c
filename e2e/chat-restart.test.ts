import { listMessages } from "@gunbegun/domain/api/chat";

import { openSite } from "../apps/server/src/testing/site";
import { appointModerator, openThread } from "../apps/server/src/testing/stories";
import type { Member } from "../apps/server/src/testing/visitor";

import { askForCode, button, field, text } from "./support/app";
import { bubbles, say } from "./support/contact";
import { expect, test } from "./support/fixtures";

test("a teacher and a student talk in two browsers through a server restart", async ({
  otherPhone,
}) => {
  test.slow();
  const site = await openSite({ WEB_DIR: process.env.WEB_DIR });
  try {
    const server = await site.start();
    const thread = await openThread(site, await appointModerator(site, server.url));

    async function join({ email }: Member) {
      const page = await otherPhone(undefined, { baseURL: `${server.url}/app/` });
      await page.goto("./");
      await askForCode(page, email);
      await field(page, "Giriş kodu").fill(site.mailbox.codeFor(email));
      await expect(page.getByRole("tab", { name: "Ana Sayfa" })).toBeVisible();
      await page.goto(`inbox/${thread.requestId}`);
      return page;
    }
    const [student, teacher] = await Promise.all([join(thread.student), join(thread.teacher)]);
    const talk = [
      "Hocam, müsait misiniz?",
      "Evet, dinliyorum.",
      "Orada mısınız?",
      "Buradayım.",
    ] as const;

    await say(student, talk[0]);
    await expect.poll(() => bubbles(teacher)).toEqual([talk[0]]);
    await say(teacher, talk[1]);
    await expect.poll(() => bubbles(student)).toEqual(talk.slice(0, 2));

    await field(teacher, "Mesajın").fill(talk[3]);
    await server.kill("SIGKILL");
    await expect(text(student, "Bağlanıyor…")).toBeVisible();
    await say(student, talk[2]);
    await expect(student.getByRole("alert")).toContainText("Sunucuya ulaşamadık");
    await expect(field(student, "Mesajın")).toHaveValue(talk[2]);

    await site.start({ PORT: server.port });
    await expect(text(student, "Bağlanıyor…")).toBeHidden();
    await button(student, "Gönder").click();
    await expect.poll(() => bubbles(teacher)).toEqual(talk.slice(0, 3));
    await button(teacher, "Gönder").click();

    for (const page of [student, teacher]) {
      await expect.poll(() => bubbles(page)).toEqual(talk);
      await expect(field(page, "Mesajın")).toHaveValue("");
    }
    const saved = await thread.student.call(listMessages, { params: { id: thread.requestId } });
    expect(saved.items.map((message) => message.text)).toEqual(talk);
  } finally {
    await site.close();
  }
});
