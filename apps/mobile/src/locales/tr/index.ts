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

/** Imports run at their first use, so each area's strings wait until one of them is shown. */
export const tr = {
  get account() {
    return account;
  },
  get activity() {
    return activity;
  },
  get chat() {
    return chat;
  },
  get circle() {
    return circle;
  },
  get common() {
    return common;
  },
  get diary() {
    return diary;
  },
  get errors() {
    return errors;
  },
  get feed() {
    return feed;
  },
  get home() {
    return home;
  },
  get library() {
    return library;
  },
  get moderation() {
    return moderation;
  },
  get music() {
    return music;
  },
  get people() {
    return people;
  },
  get plan() {
    return plan;
  },
  get practiceExams() {
    return practiceExams;
  },
  get quote() {
    return quote;
  },
  get reminders() {
    return reminders;
  },
  get road() {
    return road;
  },
  get settings() {
    return settings;
  },
  get support() {
    return support;
  },
  get teachers() {
    return teachers;
  },
  get timer() {
    return timer;
  },
  get transfer() {
    return transfer;
  },
};
