import * as api from "@gunbegun/domain/api/circle";

import { member, writer } from "../../access/permissions";
import type { Route } from "../../http/route";

import { sendCheer } from "./cheers";
import { checkIn, readToday, sit, standUp, takeStep, undoCheckIn, undoStep } from "./today";

export function circleRoutes(route: Route): void {
  route(api.getToday, member, (call, { query }) => readToday(call, query.track));
  route(api.checkIn, writer, checkIn);
  route(api.undoCheckIn, member, undoCheckIn);
  route(api.takeStep, writer, takeStep);
  route(api.undoStep, member, undoStep);
  route(api.takeSeat, writer, (call, { body }) => sit(call, body.minutes));
  route(api.leaveSeat, member, standUp);
  route(api.sendCheer, writer, (call, { body }) => sendCheer(call, body));
}
