import type { Day } from "@gunbegun/domain/days";
import { kindsOf } from "@gunbegun/domain/practice-exams/exam-papers";
import { viewExams } from "@gunbegun/domain/practice-exams/nets";
import { CommonActions, useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { ExamList } from "@/components/practice-exams/exam-list";
import { KindSwitch } from "@/components/practice-exams/kind-switch";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Notice, Spinner } from "@/components/ui/notice";
import { Pill } from "@/components/ui/pill";
import { StackScreen } from "@/components/ui/screen";
import { useExams } from "@/hooks/practice-exams/use-exams";
import { usePapers } from "@/hooks/practice-exams/use-papers";

/** The exam to show and its day, or else the kind whose newest is shown. */
type Params = { exam?: string; day?: Day; kind?: string };

/** Shrinks to its lock where the words would break the title. */
function PrivateMark() {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const label = t("common.privateNote");
  return (
    <View accessible role="img" aria-label={label} className="flex-row pr-2.5">
      {width / fontScale >= 350 ? (
        <Pill icon="lock-closed-outline" label={label} />
      ) : (
        <Icon name="lock-closed-outline" size={18} color="quiet" />
      )}
    </View>
  );
}

export function PracticeExamsScreen({ route }: StaticScreenProps<Params | undefined>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const papers = usePapers();
  const wanted = route.params ?? {};
  const { exams, retry, showEarlier } = useExams(wanted.day);
  const view = viewExams(exams ?? [], kindsOf(papers), wanted);
  const show = (params: Params) => navigation.dispatch(CommonActions.replaceParams(params));
  const paper = view.shown?.paperId ?? view.kind;
  return (
    <StackScreen title={t("practiceExams.title")} actions={<PrivateMark />}>
      <View className="px-4 pb-3">
        <KindSwitch kinds={view.kinds} value={view.kind} onChange={(kind) => show({ kind })} />
      </View>
      <View className="flex-1">
        {exams && (
          <ExamList
            key={view.kind}
            view={view}
            onShow={({ id, day }) => show({ exam: id, day, kind: view.kind })}
            onEarlier={showEarlier}
          />
        )}
        {retry && (
          <Notice icon="alert-circle-outline" title={t("common.loadFailed")}>
            <Button small variant="outline" label={t("common.retry")} onPress={retry} />
          </Notice>
        )}
        {!exams && !retry && <Spinner />}
      </View>
      <Button
        icon="add"
        label={t("practiceExams.add")}
        onPress={() => navigation.navigate("PracticeExamForm", { paper })}
        className="mx-4 my-2"
      />
    </StackScreen>
  );
}
