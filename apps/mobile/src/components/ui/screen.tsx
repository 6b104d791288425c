import {
  useIsFocused,
  useNavigation,
  useNavigationState,
  useRoute,
} from "@react-navigation/native";
import { createContext, use, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createSight, SightContext, useKeepInSight } from "@/hooks/use-sight";

import { FormScroll } from "./form-scroll";
import { IconButton } from "./icon-button";
import { KeyboardAvoidingView } from "./keyboard";
import { Text } from "./text";
import { UndoBar } from "./undo-bar";

type Props = {
  title: string;
  /** Icon buttons for the right of the header. */
  actions?: ReactNode;
  children: ReactNode;
};

/** Only a `Page` has fields. The tabs leave out the keyboard's library, and Reanimated with it. */
const HasFields = createContext(false);

const GROW = { flexGrow: 1 };

/** Tabs and screens that are out of sight stay mounted. */
const ScreenUndo = () => (useIsFocused() ? <UndoBar /> : null);

/** As tall without its buttons as with them, so that nothing moves when they come. */
export function TabHeader({ title, actions }: Omit<Props, "children">) {
  return (
    <View className="pb-2 pl-4 pr-1.5" style={{ paddingTop: useSafeAreaInsets().top + 16 }}>
      <View className="min-h-11 flex-row items-center">
        <Text role="heading" variant="title" className="min-w-0 flex-1">
          {title}
        </Text>
        {actions}
      </View>
    </View>
  );
}

/** The chosen tab stays in sight under other screens, since a swipe back uncovers it slowly. */
function WhileChosen() {
  const { key } = useRoute();
  useKeepInSight(useNavigationState(({ routes, index }) => routes[index]?.key === key));
  return null;
}

/** One of the five tabs, with a large title. Its child is a `Body` or a list. */
export function TabScreen({ title, actions, children }: Props) {
  const [sight] = useState(() => createSight());
  return (
    <SightContext value={sight}>
      <WhileChosen />
      <View className="flex-1 bg-page">
        <TabHeader title={title} actions={actions} />
        <View className="flex-1">{children}</View>
        <ScreenUndo />
      </View>
    </SightContext>
  );
}

/** A page that fills the display, and keeps its fields above the keyboard. */
export function Page({ children }: { children: ReactNode }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: top, paddingBottom: bottom }}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <HasFields value>{children}</HasFields>
      </KeyboardAvoidingView>
    </View>
  );
}

/** A screen above the tabs, with a way back. A child after the `Body` or list stays at the bottom. */
export function StackScreen({ title, actions, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Page>
      <View className="flex-row items-center px-1.5 py-2">
        <IconButton
          icon="chevron-back"
          label={t("common.back")}
          onPress={() => navigation.goBack()}
        />
        <Text role="heading" variant="section" numberOfLines={2} className="min-w-0 flex-1">
          {title}
        </Text>
        {actions}
      </View>
      <View className="flex-1">{children}</View>
      <ScreenUndo />
    </Page>
  );
}

/** A screen's scrolling content, with the gutters and the gap between cards. */
export function Body({ children, className = "" }: { children: ReactNode; className?: string }) {
  const Scroll = use(HasFields) ? FormScroll : ScrollView;
  return (
    <Scroll tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={GROW}>
      <View className={`grow gap-3 px-4 pb-6 ${className}`}>{children}</View>
    </Scroll>
  );
}
