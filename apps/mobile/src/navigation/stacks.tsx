import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { Companions } from "@/components/app/companions";
import { Later } from "@/components/ui/later";
import { DeleteAccountScreen } from "@/screens/account/delete-account-screen";
import { DeletionPendingScreen } from "@/screens/account/deletion-pending-screen";
import { OnboardingScreen } from "@/screens/account/onboarding-screen";
import { PrivacyScreen } from "@/screens/account/privacy-screen";
import { WelcomeScreen } from "@/screens/account/welcome-screen";
import { ActivityScreen } from "@/screens/activity/activity-screen";
import { InboxScreen } from "@/screens/chat/inbox-screen";
import { ThreadScreen } from "@/screens/chat/thread-screen";
import { DiaryEntryScreen } from "@/screens/diary/diary-entry-screen";
import { DiaryScreen } from "@/screens/diary/diary-screen";
import { ComposeScreen } from "@/screens/feed/compose-screen";
import { PostScreen } from "@/screens/feed/post-screen";
import { RulesScreen } from "@/screens/feed/rules-screen";
import { LibraryScreen } from "@/screens/library/library-screen";
import { ModerationScreen } from "@/screens/moderation/moderation-screen";
import { MusicScreen } from "@/screens/music/music-screen";
import { BlockedScreen } from "@/screens/people/blocked-screen";
import { FriendsScreen } from "@/screens/people/friends-screen";
import { PersonScreen } from "@/screens/people/person-screen";
import { QuotesScreen } from "@/screens/quote/quotes-screen";
import { WeekScreen } from "@/screens/road/week-screen";
import { SettingsScreen } from "@/screens/settings/settings-screen";
import { BreathingScreen } from "@/screens/support/breathing-screen";
import { SupportScreen } from "@/screens/support/support-screen";
import { TeacherProfileScreen } from "@/screens/teachers/teacher-profile-screen";
import { TeacherScreen } from "@/screens/teachers/teacher-screen";
import { PomodoroScreen } from "@/screens/timer/pomodoro-screen";
import type { Session } from "@/stores/account/session-store";
import type { StackParams } from "@/types/navigation";

import { Tabs } from "./tabs";

// Imports run at their first use, so with `getComponent` a screen's code waits until it is opened.
const Stack = createNativeStackNavigator<StackParams>();

const OPTIONS = { headerShown: false };
/** From iOS 26 a swipe anywhere goes back. These screens turn a page or a slider with theirs. */
const OWN_SWIPES = { fullScreenGestureEnabled: false };

/** Help is there before signing in too. */
const openScreens = (
  <>
    <Stack.Screen name="Support" getComponent={() => SupportScreen} />
    <Stack.Screen name="Breathing" getComponent={() => BreathingScreen} />
    <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
  </>
);

export function EntryStack({ status }: { status: Session["status"] }) {
  return (
    <Stack.Navigator screenOptions={OPTIONS}>
      {status === "signed-out" && (
        <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
      )}
      {status === "onboarding" && (
        <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
      )}
      {status === "deleting" && (
        <Stack.Screen name="DeletionPending" getComponent={() => DeletionPendingScreen} />
      )}
      {openScreens}
    </Stack.Navigator>
  );
}

export function SignedInStack() {
  return (
    <>
      <Stack.Navigator screenOptions={OPTIONS}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Quotes" getComponent={() => QuotesScreen} />
        <Stack.Screen name="Week" getComponent={() => WeekScreen} options={OWN_SWIPES} />
        <Stack.Screen name="Pomodoro" getComponent={() => PomodoroScreen} />
        <Stack.Screen name="Music" getComponent={() => MusicScreen} options={OWN_SWIPES} />
        <Stack.Screen name="Library" getComponent={() => LibraryScreen} />
        <Stack.Screen name="Diary" getComponent={() => DiaryScreen} />
        <Stack.Screen name="DiaryEntry" getComponent={() => DiaryEntryScreen} />
        <Stack.Screen name="Compose" getComponent={() => ComposeScreen} />
        <Stack.Screen name="Post" getComponent={() => PostScreen} />
        <Stack.Screen name="Person" getComponent={() => PersonScreen} />
        <Stack.Screen name="Friends" getComponent={() => FriendsScreen} />
        <Stack.Screen name="Activity" getComponent={() => ActivityScreen} />
        <Stack.Screen name="Rules" getComponent={() => RulesScreen} />
        <Stack.Screen name="Blocked" getComponent={() => BlockedScreen} />
        <Stack.Screen name="Moderation" getComponent={() => ModerationScreen} />
        <Stack.Screen name="Teacher" getComponent={() => TeacherScreen} />
        <Stack.Screen name="TeacherProfile" getComponent={() => TeacherProfileScreen} />
        <Stack.Screen name="Inbox" getComponent={() => InboxScreen} />
        <Stack.Screen name="Thread" getComponent={() => ThreadScreen} />
        <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        <Stack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
        {openScreens}
      </Stack.Navigator>
      <Later>
        <Companions />
      </Later>
    </>
  );
}
