import { listMyPosts } from "@gunbegun/domain/api/account/profile";
import * as api from "@gunbegun/domain/api/feed";

import { member, user, writer } from "../../access/permissions";
import type { Route } from "../../http/route";

import { createComment, deleteComment, listComments } from "./comments";
import { readFeed } from "./feed";
import { like, unlike } from "./likes";
import { createPost, deleteOwnPost, listOwnPosts, readPost } from "./posts";

export function feedRoutes(route: Route): void {
  route(api.getFeed, member, (call, { query }) => readFeed(call, query));
  route(listMyPosts, user, (call, { query }) => listOwnPosts(call, query.cursor));
  route(api.createPost, writer, (call, { body }) => createPost(call, body));
  route(api.getPost, member, (call, { params }) => readPost(call, params.id));
  route(api.deletePost, user, (call, { params }) => deleteOwnPost(call, params.id));
  route(api.listComments, member, (call, { params, query }) =>
    listComments(call, params.id, query.cursor),
  );
  route(api.createComment, writer, (call, { params, body }) =>
    createComment(call, params.id, body.text),
  );
  route(api.deleteComment, user, (call, { params }) => deleteComment(call, params.id));
  route(api.likePost, writer, (call, { params }) => like(call, params.id));
  route(api.unlikePost, member, (call, { params }) => unlike(call, params.id));
}
