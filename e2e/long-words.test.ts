import { acceptContactRequest } from "@gunbegun/domain/api/chat";
import { TEXT_LIMITS } from "@gunbegun/domain/text";

import { button, enter, goBack, openTab } from "./support/app";
import { checkScreen } from "./support/checks";
import { askTeacher, newTeacher } from "./support/contact";
import { expect, test } from "./support/fixtures";
import { istanbul } from "./support/phone";
import { addTask } from "./support/plan";

const NAME = "Ş".repeat(TEXT_LIMITS.displayName);
const TITLE = "Ğ".repeat(TEXT_LIMITS.taskTitle);

test("a task of one long word stays on the screen", async ({ page, demo }) => {
  await page.clock.install({ time: istanbul("2027-01-06 20:00") });
  await enter(page, (await demo.newAccount()).email);
  await openTab(page, "Plan");
  await addTask(page, TITLE);
  await addTask(page, "Paragraf");
  await button(page, "Sırala").click();
  await checkScreen(page, "long-sort");
  await button(page, "Bitti").click();
  await button(page, `Hadi başla: ${TITLE}`).click();
  await checkScreen(page, "long-timer", button(page, TITLE));
  await goBack(page);
  await openTab(page, "Ana Sayfa");
  await button(page, "Günü bitir").click();
  await checkScreen(page, "long-close-day");
});

test("a name of one long word pushes no button off the screen", async ({ page, demo }) => {
  const [student, teacher] = [await demo.newAccount({ displayName: NAME }), await newTeacher(demo)];
  const { id } = await askTeacher(student, teacher);
  await teacher.api.send(acceptContactRequest, { params: { id } });
  await enter(page, teacher.email);
  await page.goto(`inbox/${id}`);
  await expect(button(page, "Sohbeti kapat")).toBeInViewport();
  await button(page, /^Profili aç/).click();
  await button(page, "Engelle").click();
  await checkScreen(page, "long-block");
});
