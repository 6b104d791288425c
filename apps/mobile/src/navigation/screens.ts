import { daySchema } from "@gunbegun/domain/days";
import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import { DeleteAccountScreen } from "@/screens/account/delete-account-screen";
import { DeletionPendingScreen } from "@/screens/account/deletion-pending-screen";
import { OnboardingScreen } from "@/screens/account/onboarding-screen";
import { PrivacyScreen } from "@/screens/account/privacy-screen";
import { RecoveryScreen } from "@/screens/account/recovery-screen";
import { WelcomeScreen } from "@/screens/account/welcome-screen";
import { ActivityScreen } from "@/screens/activity/activity-screen";
import { InboxScreen } from "@/screens/chat/inbox-screen";
import { ThreadScreen } from "@/screens/chat/thread-screen";
import { DiaryEntryScreen } from "@/screens/diary/diary-entry-screen";
import { DiaryScreen } from "@/screens/diary/diary-screen";
import { CommunityScreen } from "@/screens/feed/community-screen";
import { ComposeScreen } from "@/screens/feed/compose-screen";
import { PostScreen } from "@/screens/feed/post-screen";
import { RulesScreen } from "@/screens/feed/rules-screen";
import { HomeScreen } from "@/screens/home/home-screen";
import { SunriseScreen } from "@/screens/home/sunrise-screen";
import { LibraryScreen } from "@/screens/library/library-screen";
import { ModerationScreen } from "@/screens/moderation/moderation-screen";
import { MusicScreen } from "@/screens/music/music-screen";
import { BlockedScreen } from "@/screens/people/blocked-screen";
import { FriendsScreen } from "@/screens/people/friends-screen";
import { PersonScreen } from "@/screens/people/person-screen";
import { PlanScreen } from "@/screens/plan/plan-screen";
import { ProgrammeScreen } from "@/screens/plan/programme-screen";
import { ExamFormScreen } from "@/screens/practice-exams/exam-form-screen";
import { PracticeExamsScreen } from "@/screens/practice-exams/practice-exams-screen";
import { QuotesScreen } from "@/screens/quote/quotes-screen";
import { ProfileScreen } from "@/screens/road/profile-screen";
import { RoadDayScreen } from "@/screens/road/road-day-screen";
import { RoadScreen } from "@/screens/road/road-screen";
import { WeekScreen } from "@/screens/road/week-screen";
import { ErrorLogScreen } from "@/screens/settings/error-log-screen";
import { SettingsScreen } from "@/screens/settings/settings-screen";
import { BreathingScreen } from "@/screens/support/breathing-screen";
import { SupportScreen } from "@/screens/support/support-screen";
import { TeacherProfileScreen } from "@/screens/teachers/teacher-profile-screen";
import { TeacherScreen } from "@/screens/teachers/teacher-screen";
import { PomodoroScreen } from "@/screens/timer/pomodoro-screen";
import { StudyScreen } from "@/screens/timer/study-screen";
import { TransferScreen } from "@/screens/transfer/transfer-screen";

// A method, so that screens with different parameters fit one type.
type Screen = { draw(props: object): ReactNode }["draw"];

/** A screen's parameters are those of its component's `route`. */
export type Declaration = {
  /** Every screen has an address, so that a reload of the web build stays where it was. */
  path: string;
  parse?: Record<string, (value: string) => unknown>;
  /** Imports run at their first use, so a screen's code waits until it is opened. */
  screen: () => Screen;
  options?: NativeStackNavigationOptions;
};

const flag = (value: string) => value === "true";
const day = (value: string) => daySchema.safeParse(value).data;

/** From iOS 26 a swipe anywhere goes back. These screens turn a page or a slider with theirs. */
const OWN_SWIPES = { fullScreenGestureEnabled: false };

export const TABS = {
  Home: { path: "", screen: () => HomeScreen, icons: ["sunny-outline", "sunny"] },
  Plan: {
    path: "plan",
    screen: () => PlanScreen,
    parse: { day },
    icons: ["calendar-outline", "calendar"],
  },
  Study: { path: "study", screen: () => StudyScreen, icons: ["timer-outline", "timer"] },
  Community: {
    path: "community",
    screen: () => CommunityScreen,
    icons: ["people-outline", "people"],
  },
  Profile: { path: "profile", screen: () => ProfileScreen, icons: ["person-outline", "person"] },
} as const;

/** The first screen of someone who is not signed in, by the state of their session. */
export const ENTRIES = {
  "signed-out": { Welcome: { path: "", screen: () => WelcomeScreen } },
  onboarding: { Onboarding: { path: "", screen: () => OnboardingScreen } },
  recovering: { Recovery: { path: "", screen: () => RecoveryScreen } },
  deleting: { DeletionPending: { path: "", screen: () => DeletionPendingScreen } },
};

/** Help is there before signing in too. */
export const OPEN_SCREENS = {
  Support: { path: "support", screen: () => SupportScreen, parse: { needsSupport: flag } },
  Breathing: { path: "breathing", screen: () => BreathingScreen },
  Privacy: { path: "privacy", screen: () => PrivacyScreen },
};

export const SIGNED_IN_SCREENS = {
  Sunrise: { path: "sunrise/:day", screen: () => SunriseScreen, parse: { day } },
  Quotes: { path: "quotes", screen: () => QuotesScreen },

  Programme: {
    path: "programme",
    screen: () => ProgrammeScreen,
    parse: { day },
    options: OWN_SWIPES,
  },
  Week: { path: "week", screen: () => WeekScreen, parse: { day }, options: OWN_SWIPES },
  Road: { path: "road", screen: () => RoadScreen },
  RoadDay: { path: "road/:day", screen: () => RoadDayScreen, parse: { day }, options: OWN_SWIPES },

  Pomodoro: { path: "pomodoro", screen: () => PomodoroScreen },
  PracticeExams: { path: "practice-exams", screen: () => PracticeExamsScreen, parse: { day } },
  PracticeExamForm: { path: "practice-exams/form", screen: () => ExamFormScreen, parse: { day } },
  Music: { path: "music", screen: () => MusicScreen, options: OWN_SWIPES },
  Library: { path: "library", screen: () => LibraryScreen },
  Diary: { path: "diary", screen: () => DiaryScreen },
  DiaryEntry: { path: "diary/:day", screen: () => DiaryEntryScreen, parse: { day } },

  Compose: { path: "compose", screen: () => ComposeScreen, parse: { answer: flag, summary: day } },
  Post: { path: "posts/:id", screen: () => PostScreen },
  Person: { path: "people/:id", screen: () => PersonScreen },
  Friends: { path: "friends", screen: () => FriendsScreen },
  Activity: { path: "activity", screen: () => ActivityScreen },
  Rules: { path: "rules", screen: () => RulesScreen },
  Blocked: { path: "blocked", screen: () => BlockedScreen },
  Moderation: { path: "moderation", screen: () => ModerationScreen },

  Teacher: { path: "teachers/:id", screen: () => TeacherScreen },
  TeacherProfile: { path: "teacher-profile", screen: () => TeacherProfileScreen },
  Inbox: { path: "inbox", screen: () => InboxScreen },
  Thread: { path: "inbox/:id", screen: () => ThreadScreen },

  Settings: { path: "settings", screen: () => SettingsScreen },
  Transfer: { path: "transfer", screen: () => TransferScreen },
  ErrorLog: { path: "error-log", screen: () => ErrorLogScreen },
  DeleteAccount: { path: "delete-account", screen: () => DeleteAccountScreen },
};

type ParamsOf<Screens> = {
  [Name in keyof Screens]: Screens[Name] extends { screen: () => (props: infer Props) => unknown }
    ? Props extends { route: { params: infer Params } }
      ? Params
      : undefined
    : never;
};

type StackParams = ParamsOf<typeof OPEN_SCREENS & typeof SIGNED_IN_SCREENS> & {
  Tabs: NavigatorScreenParams<ParamsOf<typeof TABS>> | undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
