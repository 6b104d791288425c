import { getMe } from "@gunbegun/domain/api/account/profile";
import { createComment } from "@gunbegun/domain/api/feed";
import { sendFriendRequest } from "@gunbegun/domain/api/people";
import { showFriendCode } from "@gunbegun/domain/people/friend-code";

import { button, enter, field, goBack, openTab, sheet, stored, text } from "./support/app";
import { checkScreen } from "./support/checks";
import { befriend, card, openPost, publish, unique } from "./support/community";
import { expect, test } from "./support/fixtures";

test("classmates become friends by code, and can part again", async ({
  page,
  demo,
  otherPhone,
}) => {
  const ece = await demo.newAccount({ displayName: "Örnek Ece" });
  const can = await demo.newAccount({ displayName: "Örnek Can" });
  const stranger = await demo.newAccount({ displayName: "Örnek Uzun Adlı Bir Yabancı Kişioğlu" });
  await stranger.api.call(sendFriendRequest, { body: { toId: can.id } });

  await enter(page, ece.email);
  await openTab(page, "Topluluk");
  await button(page, "Arkadaşların").click();
  async function ask(code: string) {
    await field(page, "Arkadaşının kodu").fill(code);
    await button(page, "İstek gönder").click();
  }
  await ask("ABC");
  await expect(text(page, /^Kod 8 harf/)).toBeVisible();
  await ask(ece.friendCode);
  await expect(text(page, /^Bu senin kendi kodun/)).toBeVisible();
  await ask(`Günbegün arkadaş kodum: ${showFriendCode(can.friendCode)}`);
  await expect(button(page, "İsteği geri çek: Örnek Can")).toBeVisible();

  const other = await otherPhone(can.email);
  await button(other, "Bildirimler, 2 yeni").click();
  await expect(text(other, "Yeni")).toHaveCount(2);
  await checkScreen(other, "activity");
  await button(other, /^Örnek Ece seninle arkadaş olmak istiyor/).click();
  await button(other, "Kabul et: Örnek Ece").click();
  await expect(button(other, "Moral ver: Örnek Ece")).toBeVisible();
  await checkScreen(other, "friends");
  await button(other, `Reddet: ${stranger.displayName}`).click();
  await expect(text(other, "İstekler")).toHaveCount(0);
  await button(other, "Kodu yenile").click();
  await checkScreen(other, "renew-code");
  await button(sheet(other), "Kodu yenile").click();
  await expect(text(other, showFriendCode(can.friendCode))).toHaveCount(0);
  await goBack(other);
  await goBack(other);
  await expect(button(other, "Bildirimler")).toBeVisible();
  expect((await can.api.call(getMe)).points).toBe(3);

  await page.reload();
  await button(page, /^Örnek Can/).click();
  await button(page, "Arkadaşlıktan çıkar").click();
  await checkScreen(page, "unfriend");
  await button(sheet(page), "Arkadaşlıktan çıkar").click();
  await expect(button(page, "Arkadaş ekle")).toBeVisible();
  await goBack(page);
  await expect(text(page, "Birlikte çalışmak daha kolay")).toBeVisible();
});

test("two people who ask each other become friends", async ({ page, demo }) => {
  const ece = await demo.newAccount();
  const can = await demo.newAccount({ displayName: "Örnek Can" });
  const words = unique("Kimya tekrarı");
  await publish(can, words);
  await enter(page, ece.email);
  await openTab(page, "Topluluk");
  await button(card(page, words), /^Örnek Can/).click();
  await expect(button(page, "Arkadaş ekle")).toBeVisible();
  await checkScreen(page, "person");
  await can.api.call(sendFriendRequest, { body: { toId: ece.id } });
  await button(page, "Arkadaş ekle").click();
  await expect(text(page, "Arkadaşsınız.")).toBeVisible();
  await goBack(page);
  await page.getByRole("radio", { name: "Arkadaşlar" }).click();
  await expect(page.getByRole("article")).toHaveText([new RegExp(words)]);
});

test("a blocked person is gone from every list, until the block is lifted", async ({
  page,
  demo,
}) => {
  const name = unique("Örnek");
  const [ece, rude] = [await demo.newAccount(), await demo.newAccount({ displayName: name })];
  const [own, theirs] = [unique("Benim yazım"), unique("Onun yazısı")];
  await befriend(rude, ece);
  const { id } = await publish(ece, own);
  await publish(rude, theirs);
  await rude.api.call(createComment, { params: { id }, body: { text: "Kaba bir yorum" } });
  const anywhere = page.getByText(name);

  await enter(page, ece.email);
  await button(page, /^Bildirimler/).click();
  await expect(text(page, `${name} paylaşımına yorum yazdı`)).toBeVisible();
  await goBack(page);
  await openTab(page, "Topluluk");
  await expect(card(page, theirs)).toBeVisible();
  await openPost(page, own);
  await button(card(page, "Kaba bir yorum"), new RegExp(`^${name}`)).click();
  await button(page, "Engelle").click();
  await checkScreen(page, "block");
  await button(sheet(page), "Engelle").click();
  // Others still read the comment on her post, so it stays in her reach.
  await button(card(page, "Kaba bir yorum"), "Yorumu sil").click();
  await button(sheet(page), "Sil").click();
  await expect(text(page, "İlk yorumu sen yaz")).toBeVisible();
  await goBack(page);
  await expect(card(page, own)).toBeVisible();
  await expect(anywhere).toHaveCount(0);
  expect(JSON.stringify(await stored(page, "saved-feed"))).not.toContain(name);
  await openTab(page, "Ana Sayfa");
  await button(page, /^Bildirimler/).click();
  await expect(text(page, "Şimdilik yeni bir şey yok")).toBeVisible();
  await goBack(page);

  await openTab(page, "Topluluk");
  await button(page, "Arkadaşların").click();
  await expect(text(page, "Birlikte çalışmak daha kolay")).toBeVisible();
  await button(page, "Engellediklerin").click();
  await expect(anywhere).toBeVisible();
  await checkScreen(page, "blocked");
  await button(page, `Engeli kaldır: ${name}`).click();
  await expect(text(page, "Kimseyi engellemedin")).toBeVisible();
  await goBack(page);
  await goBack(page);
  await expect(card(page, theirs)).toBeVisible();
});
