import type { Report } from "@gunbegun/domain/api/moderation";
import { and, inArray, lte, max, not, type SQL } from "drizzle-orm";

import { placeInQueue, reports } from "../../db/schema";
import { ApiError, found } from "../../http/api-error";
import type { Call, Scope } from "../../scope";
import { inSteps, STEP } from "../../writes/steps";
import { lockName, write } from "../../writes/transaction";

import { announceDecisionOn } from "./announce";
import { firstReportsOn } from "./first-reports";
import { lockMailbox } from "./mailbox";
import { waitsFor } from "./queue";
import { aboutUser, type Case, record } from "./record";
import {
  findReport,
  isComplaint,
  isConcern,
  isReportedEnough,
  openOn,
  type ReportRow,
  toReport,
} from "./reports";
import { complaintsFrom, selectReporters, sharedMailboxIn } from "./shared-mailbox";
import { suspend, suspendMailbox, suspendSharers } from "./suspension";
import { endReview, hide } from "./visibility";

interface Decision {
  kind: "hide" | "suspend" | "dismiss" | "acknowledge";
  /** Which of the target's open reports it settles, if not all. */
  only?: SQL;
  /** Records the action and gives its id. The reports are still open. */
  carryOut(call: Call, about: Case): Promise<string>;
}

const STATES = {
  hide: "actioned",
  suspend: "actioned",
  dismiss: "dismissed",
  acknowledge: "dismissed",
} as const;

async function anyReport({ db }: Scope, condition: SQL | undefined): Promise<boolean> {
  return (await db.select({ id: reports.id }).from(reports).where(condition).limit(1)).length > 0;
}

async function findOwnWork(call: Call, id: string): Promise<ReportRow> {
  const report = await findReport(call, id);
  if (report.authorId === call.viewer.id) throw new ApiError("forbidden");
  return report;
}

/** Settling a complaint against a deleted teacher ends the keeping of its evidence. */
async function settleKept(call: Call, report: ReportRow, { kind }: Decision): Promise<void> {
  await record(call, kind, { ...report, subjectId: null, targetId: report.id, text: "" });
  if (kind !== "suspend" || !report.kept) return;
  await lockMailbox(call, report.kept.mailboxHash);
  await suspendMailbox(call, report.kept.mailboxHash);
  // Once more, since the teacher may have signed up again while this waited for the lock.
  const { kept } = await findReport(call, report.id);
  for (const accountId of kept?.accountIds ?? []) await suspendSharers(call, accountId);
}

/** The decision and its first reports are one transaction. Thousands more follow in steps. */
async function settle(call: Call, id: string, decision: Decision): Promise<Report> {
  const state = STATES[decision.kind];
  const { report, settleSome } = await write(call, async (call) => {
    await lockName(call, (await findOwnWork(call, id)).targetId);
    const report = await findReport(call, id);
    const { authorId: subjectId } = report;
    const { newest } = await call.db
      .select({ newest: max(reports.seq) })
      .from(reports)
      .where(and(openOn(report.targetId), decision.only))
      .then(found);
    if (report.state !== "open" || newest === null) throw new ApiError("already_settled");
    const actionId = subjectId
      ? await decision.carryOut(call, { ...report, subjectId })
      : await settleKept(call, report, decision);

    function settleSome({ db }: Scope) {
      const next = db
        .select({ id: reports.id })
        .from(reports)
        .where(and(openOn(report.targetId), decision.only, lte(reports.seq, Number(newest))))
        .orderBy(placeInQueue(reports))
        .limit(STEP.plain);
      const some = inArray(reports.id, next);
      return actionId
        ? db.update(reports).set({ state, actionId }).where(some).returning({ id: reports.id })
        : db.delete(reports).where(some).returning({ id: reports.id });
    }
    await settleSome(call);
    return { report, settleSome };
  });
  await inSteps(call, settleSome);
  const accountId = report.authorId ?? report.kept?.accountIds?.[0];
  if (accountId) await announceDecisionOn(call, accountId);
  return toReport({ ...report, state });
}

export const hideReported = (call: Call, id: string) =>
  settle(call, id, { kind: "hide", carryOut: hide });

export const suspendReported = (call: Call, id: string, { removeName }: { removeName?: "true" }) =>
  settle(call, id, {
    kind: "suspend",
    async carryOut(call, about) {
      if (about.targetType !== "user" || removeName) await hide(call, about);
      return suspend(call, about);
    },
  });

export const acknowledgeReport = (call: Call, id: string) =>
  settle(call, id, {
    kind: "acknowledge",
    only: isConcern,
    carryOut: (call, about) => record(call, "acknowledge", about),
  });

export const dismissReport = (call: Call, id: string) =>
  settle(call, id, {
    kind: "dismiss",
    async carryOut(call, about) {
      // Having looked at a word list's match is no verdict on complaints that nobody has made yet.
      const judged =
        about.targetType === "post" &&
        (await anyReport(call, and(openOn(about.targetId), isComplaint)));
      const post = judged ? await endReview(call, about.targetId, { cleared: true }) : undefined;
      return record(call, "dismiss", about, { cleared: post?.cleared });
    },
  });

/** The posts were not judged, so other people's reports can still hide them. */
const dismissComplaints = (call: Call, id: string, complaints: SQL | undefined) =>
  settle(call, id, {
    kind: "dismiss",
    only: complaints,
    async carryOut(call, about) {
      const others = complaints && not(complaints);
      if (about.targetType === "post" && !(await isReportedEnough(call, about.targetId, others))) {
        await endReview(call, about.targetId, { cleared: false });
      }
      return record(call, "dismiss", about, {});
    },
  });

/** Each dismissal is recorded, and can be undone, by itself. So can the mailbox's suspension. */
export async function dismissSharedMailbox(call: Call, id: string, alsoSuspend: boolean) {
  const { targetId } = await findOwnWork(call, id);
  const mailbox = sharedMailboxIn(await firstReportsOn(call, [targetId]));
  if (!mailbox) throw new ApiError("already_settled");
  const reporters = alsoSuspend ? await selectReporters(call, mailbox) : [];
  const reporter = reporters.find(
    ({ status, role }) => status === "active" && role !== "moderator",
  );
  if (reporter) {
    await write(call, (call) => suspend(call, aboutUser(reporter.id)));
    await announceDecisionOn(call, reporter.id);
  }
  const complaints = complaintsFrom(call, mailbox);
  const oneOnEachTarget = await call.db
    .selectDistinctOn([reports.targetId], { id: reports.id })
    .from(reports)
    .where(and(complaints, waitsFor(call.viewer.id)))
    .orderBy(reports.targetId);
  for (const report of oneOnEachTarget) {
    await dismissComplaints(call, report.id, complaints).catch(unlessSettledMeanwhile);
  }
}

function unlessSettledMeanwhile(error: unknown): void {
  const isGone =
    error instanceof ApiError && ["already_settled", "not_found"].includes(error.body.code);
  if (!isGone) throw error;
}
