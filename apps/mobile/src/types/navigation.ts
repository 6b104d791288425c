import type { GuidanceCard } from "@gunbegun/domain/content";
import type { Day } from "@gunbegun/domain/days";
import type { NavigatorScreenParams, RouteProp } from "@react-navigation/native";

export type TabParams = {
  Home: undefined;
  Plan: undefined;
  Study: undefined;
  Community: undefined;
  Profile: undefined;
};

export type StackParams = {
  Welcome: undefined;
  Onboarding: undefined;
  DeletionPending: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  Quotes: undefined;
  Week: undefined;
  Pomodoro: undefined;
  Music: undefined;
  Library: undefined;
  Diary: undefined;
  DiaryEntry: { day: Day };

  /** `answer` answers today's question; `summary` starts from that day's counts. */
  Compose: { answer?: boolean; summary?: Day } | undefined;
  Post: { id: string };
  Person: { id: string };
  Friends: undefined;
  Activity: undefined;
  Rules: undefined;
  Blocked: undefined;
  Moderation: undefined;

  Teacher: { id: string };
  TeacherProfile: undefined;
  Inbox: undefined;
  Thread: { id: string };

  Settings: undefined;
  DeleteAccount: undefined;
  Privacy: undefined;
  /** `care` opens with a word to someone whose text matched the self-harm list. */
  Support: { card?: GuidanceCard["id"]; care?: boolean } | undefined;
  Breathing: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = { route: RouteProp<StackParams, Name> };

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
