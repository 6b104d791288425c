import { randomInt } from "node:crypto";

import { createComment, createPost } from "@gunbegun/domain/api/feed";
import { acceptFriendRequest, sendFriendRequest } from "@gunbegun/domain/api/people";
import type { Locator, Page } from "@playwright/test";

import { button } from "./app";
import type { Account, Demo } from "./demo";

/** Tests share a feed, so each marks its own texts and names. */
export const unique = (words: string): string => `${words} ${randomInt(36 ** 5).toString(36)}x`;

/** A post, comment or queue item in view. */
export const card = (page: Page, words: string): Locator =>
  page.getByRole("article").filter({ hasText: words });

export const openPost = (page: Page, words: string) => button(card(page, words), words).click();

export const publish = (author: Account, text: string) =>
  author.api.call(createPost, { body: { text } });

export async function befriend(one: Account, other: Account): Promise<void> {
  const { id } = await one.api.call(sendFriendRequest, { body: { toId: other.id } });
  await other.api.call(acceptFriendRequest, { params: { id } });
}

/** A phone has its program with it when it restarts without a network; a browser has to fetch it. */
export const allButTheApp = (url: URL): boolean => !url.pathname.startsWith("/app");

/** Opens the composer for the first time, past the rules. */
export async function openComposer(page: Page): Promise<void> {
  await button(page, "Yeni paylaşım").click();
  await button(page, "Anladım").click();
}

/** Earns points as a student does, within the rate limits: 3 for a friend and 2 for a comment. */
export async function earn(demo: Demo, student: Account, friends: number, comments: number) {
  const others = await Promise.all(Array.from({ length: friends }, () => demo.newAccount()));
  for (const other of others) await befriend(other, student);
  const { id } = await publish(await demo.newAccount(), unique("Yorum bekleyen"));
  for (let written = 0; written < comments; written++) {
    await student.api.call(createComment, { params: { id }, body: { text: "Kolay gelsin" } });
  }
}
