import * as api from "@gunbegun/domain/api/chat";

import { member, writer } from "../../access/permissions";
import type { Route } from "../../http/route";

import { listInbox, markThreadRead } from "./inbox";
import { listMessages } from "./messages";
import { answerContactRequest, closeContactRequest, sendContactRequest } from "./requests";
import { readThread } from "./thread";

export function chatRoutes(route: Route): void {
  route(api.listContactRequests, member, (call, { query }) => listInbox(call, query.cursor));
  route(api.sendContactRequest, writer, (call, { body }) => sendContactRequest(call, body));
  route(api.getContactRequest, member, (call, { params }) => readThread(call, params.id));
  route(api.acceptContactRequest, writer, (call, { params }) =>
    answerContactRequest(call, params.id, "accepted"),
  );
  route(api.declineContactRequest, member, (call, { params }) =>
    answerContactRequest(call, params.id, "declined"),
  );
  route(api.closeContactRequest, member, (call, { params }) =>
    closeContactRequest(call, params.id),
  );
  route(api.listMessages, member, (call, { params, query }) =>
    listMessages(call, params.id, query.cursor),
  );
  route(api.markThreadRead, member, (call, { params, body }) =>
    markThreadRead(call, params.id, body.seq),
  );
}
