import { isLeftWork, type Task } from "@gunbegun/domain/plan/task";
import { hasAnswers, type PracticeExam } from "@gunbegun/domain/practice-exams/exam";
import { netOfExam } from "@gunbegun/domain/practice-exams/nets";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatNet } from "@/components/practice-exams/format-net";
import { Icon } from "@/components/ui/icon";
import { Row, RowGroup } from "@/components/ui/row";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { taskDetails } from "@/locales/task-details";

import { describeAmounts, topicName } from "./describe";

function TaskLine({ task }: { task: Task }) {
  const { t } = useTranslation();
  const details = taskDetails(task);
  return (
    <View accessible className="flex-row items-center gap-3 px-4 py-3">
      {isLeftWork(task) ? (
        <Icon name="arrow-forward" color="quiet" />
      ) : (
        <View role="img" aria-label={task.done ? t("road.day.done") : t("road.day.notDone")}>
          <Icon
            name={task.done ? "checkmark-circle" : "ellipse-outline"}
            color={task.done ? "ink" : "outline"}
          />
        </View>
      )}
      <View className="flex-1">
        <Text color={task.done ? "ink" : "quiet"}>{task.title}</Text>
        {details ? (
          <Text variant="detail" color="quiet">
            {details}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

export function DayTasks({ tasks }: { tasks: readonly Task[] }) {
  const { t } = useTranslation();
  if (tasks.length === 0) return null;
  return (
    <Section title={t("road.day.tasks")}>
      <RowGroup>
        {tasks.map((task) => (
          <TaskLine key={task.id} task={task} />
        ))}
      </RowGroup>
    </Section>
  );
}

function ExamRow({ exam }: { exam: PracticeExam }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const net = hasAnswers(exam) && t("road.day.net", { value: formatNet(netOfExam(exam)) });
  return (
    <Row
      icon="document-text-outline"
      tone="blue"
      label={topicName({ kind: "exam", name: exam.paperName })}
      detail={[net, describeAmounts({ minutes: exam.minutes })].filter(Boolean).join(" · ")}
      onPress={() => navigation.navigate("PracticeExams", { exam: exam.id, day: exam.day })}
    />
  );
}

export function DayExams({ exams }: { exams: readonly PracticeExam[] }) {
  const { t } = useTranslation();
  if (exams.length === 0) return null;
  return (
    <Section title={t("road.day.exams")}>
      <RowGroup>
        {exams.map((exam) => (
          <ExamRow key={exam.id} exam={exam} />
        ))}
      </RowGroup>
    </Section>
  );
}
