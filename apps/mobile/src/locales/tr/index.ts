import { account } from "./account";
import { activity } from "./activity";
import { chat } from "./chat";
import { circle } from "./circle";
import { common } from "./common";
import { diary } from "./diary";
import { errors } from "./errors";
import { feed } from "./feed";
import { home } from "./home";
import { library } from "./library";
import { moderation } from "./moderation";
import { music } from "./music";
import { people } from "./people";
import { plan } from "./plan";
import { practiceExams } from "./practice-exams";
import { quote } from "./quote";
import { reminders } from "./reminders";
import { road } from "./road";
import { settings } from "./settings";
import { support } from "./support";
import { teachers } from "./teachers";
import { timer } from "./timer";
import { transfer } from "./transfer";

export const tr = {
  account,
  activity,
  chat,
  circle,
  common,
  diary,
  errors,
  feed,
  home,
  library,
  moderation,
  music,
  people,
  plan,
  practiceExams,
  quote,
  reminders,
  road,
  settings,
  support,
  teachers,
  timer,
  transfer,
};
