import { account } from "./account";
import { chat } from "./chat";
import { common } from "./common";
import { community } from "./community";
import { diary } from "./diary";
import { entry } from "./entry";
import { errors } from "./errors";
import { home } from "./home";
import { library } from "./library";
import { moderation } from "./moderation";
import { music } from "./music";
import { plan } from "./plan";
import { quote } from "./quote";
import { reminders } from "./reminders";
import { settings } from "./settings";
import { support } from "./support";
import { teachers } from "./teachers";
import { timer } from "./timer";
import { week } from "./week";

export const tr = {
  account,
  chat,
  common,
  community,
  diary,
  entry,
  errors,
  home,
  library,
  moderation,
  music,
  plan,
  quote,
  reminders,
  settings,
  support,
  teachers,
  timer,
  week,
};
