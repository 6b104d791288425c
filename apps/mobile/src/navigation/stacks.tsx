import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { Companions } from "@/components/app/companions";
import { Later } from "@/components/ui/later";
import { ActivityScreen } from "@/screens/activity-screen";
import { BlockedScreen } from "@/screens/blocked-screen";
import { BreathingScreen } from "@/screens/breathing-screen";
import { ComposeScreen } from "@/screens/compose-screen";
import { DeleteAccountScreen } from "@/screens/delete-account-screen";
import { DeletionPendingScreen } from "@/screens/deletion-pending-screen";
import { DiaryEntryScreen } from "@/screens/diary-entry-screen";
import { DiaryScreen } from "@/screens/diary-screen";
import { FriendsScreen } from "@/screens/friends-screen";
import { InboxScreen } from "@/screens/inbox-screen";
import { LibraryScreen } from "@/screens/library-screen";
import { ModerationScreen } from "@/screens/moderation-screen";
import { MusicScreen } from "@/screens/music-screen";
import { OnboardingScreen } from "@/screens/onboarding-screen";
import { PersonScreen } from "@/screens/person-screen";
import { PomodoroScreen } from "@/screens/pomodoro-screen";
import { PostScreen } from "@/screens/post-screen";
import { PrivacyScreen } from "@/screens/privacy-screen";
import { QuotesScreen } from "@/screens/quotes-screen";
import { RulesScreen } from "@/screens/rules-screen";
import { SettingsScreen } from "@/screens/settings-screen";
import { SupportScreen } from "@/screens/support-screen";
import { TeacherProfileScreen } from "@/screens/teacher-profile-screen";
import { TeacherScreen } from "@/screens/teacher-screen";
import { ThreadScreen } from "@/screens/thread-screen";
import { WeekScreen } from "@/screens/week-screen";
import { WelcomeScreen } from "@/screens/welcome-screen";
import type { Session } from "@/stores/session-store";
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
