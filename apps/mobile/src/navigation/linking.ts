import { daySchema } from "@gunbegun/domain/days";
import {
  getPathFromState,
  type LinkingOptions,
  type PathConfigMap,
} from "@react-navigation/native";

import type { Session } from "@/stores/account/session-store";
import type { StackParams } from "@/types/navigation";

const flag = (value: string) => value === "true";
const day = (value: string) => daySchema.safeParse(value).data;

const OPEN_PATHS: PathConfigMap<StackParams> = {
  Support: { path: "support", parse: { care: flag } },
  Breathing: "breathing",
  Privacy: "privacy",
};

const SIGNED_IN_PATHS: PathConfigMap<StackParams> = {
  Tabs: {
    screens: { Home: "", Plan: "plan", Study: "study", Community: "community", Profile: "profile" },
  },
  Quotes: "quotes",
  Week: "week",
  Pomodoro: "pomodoro",
  Music: "music",
  Library: "library",
  Diary: "diary",
  DiaryEntry: { path: "diary/:day", parse: { day } },
  Compose: { path: "compose", parse: { answer: flag, summary: day } },
  Post: "posts/:id",
  Person: "people/:id",
  Friends: "friends",
  Activity: "activity",
  Rules: "rules",
  Blocked: "blocked",
  Moderation: "moderation",
  Teacher: "teachers/:id",
  TeacherProfile: "teacher-profile",
  Inbox: "inbox",
  Thread: "inbox/:id",
  Settings: "settings",
  DeleteAccount: "delete-account",
};

const ENTRIES: Partial<Record<Session["status"], keyof StackParams>> = {
  onboarding: "Onboarding",
  deleting: "DeletionPending",
};

/** Every screen has an address, so that a reload of the web build stays where it was. */
export function linkingFor(status: Session["status"]): LinkingOptions<StackParams> {
  const entry = ENTRIES[status] ?? "Welcome";
  const isSignedIn = status === "signed-in";
  return {
    prefixes: ["gunbegun://"],
    // The web build lives under `/app/`, so Home keeps the last slash.
    getPathFromState: (state, config) =>
      getPathFromState(state, config).replace(/^\/app$/, "/app/"),
    config: {
      path: "app",
      initialRouteName: isSignedIn ? "Tabs" : entry,
      screens: { ...OPEN_PATHS, ...(isSignedIn ? SIGNED_IN_PATHS : { [entry]: "" }) },
    },
  };
}
