import { listMyPosts, type User } from "@gunbegun/domain/api/account/profile";
import { checkIn, getToday, undoCheckIn, type Today } from "@gunbegun/domain/api/circle";
import {
  createComment,
  createPost,
  getFeed,
  getPost,
  likePost,
  listComments,
  unlikePost,
  type Comment,
  type NewPost,
  type Post,
} from "@gunbegun/domain/api/feed";
import { ANSWERS_ON_HOME, RATE_LIMITS } from "@gunbegun/domain/community";
import { dayAt, SECOND } from "@gunbegun/domain/days";
import { badgeFor, POINTS } from "@gunbegun/domain/people/points";
import { quoteFor } from "@gunbegun/domain/quote/quote";
import { mentionsSelfHarm } from "@gunbegun/domain/safety/self-harm";
import type { Track } from "@gunbegun/domain/tracks";

import type { Accounts } from "./accounts";
import { created, pageAt, personOf, refuse, route } from "./route";

type StoredPost = Pick<Post, "id" | "createdAt" | "authorId" | "track" | "text" | "quoteId"> & {
  likes: Set<string>;
  comments: Comment[];
};

function award(user: User, points: number): void {
  user.points += points;
  user.badge = badgeFor(user.points);
}

/** Posts, likes, comments and the day's circle. Nobody has friends, and nothing is moderated. */
export class Feed {
  /** Newest first. */
  readonly posts: StoredPost[] = [];
  private readonly checkIns = new Map<User, string>();

  constructor(private readonly accounts: Accounts) {}

  add(author: User, { text, track = author.track, quoteId = null }: NewPost): Post {
    const post = { ...created(), authorId: author.id, track, text, quoteId };
    this.posts.unshift({ ...post, likes: new Set(), comments: [] });
    award(author, POINTS.post);
    return this.show(this.find(post.id, author), author);
  }

  private show = ({ likes, comments, ...post }: StoredPost, reader: User): Post => ({
    ...post,
    author: personOf(this.accounts.byId(post.authorId)),
    likeCount: likes.size,
    commentCount: comments.length,
    liked: likes.has(reader.id),
    hidden: false,
    underReview: false,
  });

  private find = (id: string, reader: User) =>
    this.posts.find((post) => post.id === id && reader.tracks.includes(post.track)) ??
    refuse("not_found");

  private feedOf(reader: User, track: Track = reader.track): Post[] {
    if (!reader.tracks.includes(track)) refuse("not_found");
    return this.posts.filter((post) => post.track === track).map((post) => this.show(post, reader));
  }

  private today(user: User, track: Track = user.track): Today {
    const day = dayAt(Date.now());
    const quoteId = quoteFor(this.accounts.config.quotes, day).id;
    const answers = this.feedOf(user, track).filter((post) => post.quoteId === quoteId);
    const present = [...this.checkIns].filter(([one, on]) => one.track === track && on === day);
    return {
      ...{ day, quoteId, friends: [], friendCount: 0, cheers: [] },
      ...{ stepCount: 0, stepFriendCount: 0, tookStep: false },
      table: { count: 0, seated: false, friends: [] },
      checkInCount: present.length,
      checkedIn: this.checkIns.get(user) === day,
      answers: answers.slice(0, ANSWERS_ON_HOME),
      answerCount: answers.length,
    };
  }

  private setLike(id: string, user: User, liked: boolean) {
    const { likes, authorId } = this.find(id, user);
    const before = likes.size;
    likes[liked ? "add" : "delete"](user.id);
    if (authorId !== user.id)
      award(this.accounts.byId(authorId), (likes.size - before) * POINTS.like);
    return { liked, likeCount: likes.size };
  }

  readonly routes = [
    route(getFeed, ({ query }, { user }) => {
      const { quoteId } = this.today(user);
      const isWanted = (post: Post) =>
        !query.filter || (query.filter === "today" && post.quoteId === quoteId);
      return pageAt(this.feedOf(user, query.track).filter(isWanted), query.cursor);
    }),
    route(listMyPosts, ({ query }, { user }) =>
      pageAt(
        this.feedOf(user).filter(({ authorId }) => authorId === user.id),
        query.cursor,
      ),
    ),
    route(createPost, ({ body }, { user }) => {
      if (user.status === "suspended") refuse("suspended");
      const last = this.posts.find(({ authorId }) => authorId === user.id);
      const wait = last
        ? Date.parse(last.createdAt) + RATE_LIMITS.post_too_soon.per - Date.now()
        : 0;
      if (wait > 0) refuse("post_too_soon", Math.ceil(wait / SECOND));
      return { ...this.add(user, body), needsSupport: mentionsSelfHarm(body.text) || undefined };
    }),
    route(getPost, ({ params }, { user }) => this.show(this.find(params.id, user), user)),
    route(likePost, ({ params }, { user }) => this.setLike(params.id, user, true)),
    route(unlikePost, ({ params }, { user }) => this.setLike(params.id, user, false)),
    route(listComments, ({ params, query }, { user }) =>
      pageAt(this.find(params.id, user).comments, query.cursor),
    ),
    route(createComment, ({ params, body }, { user }) => {
      const { id: postId, comments } = this.find(params.id, user);
      award(user, POINTS.comment);
      const comment = {
        ...created(),
        ...body,
        postId,
        authorId: user.id,
        author: personOf(user),
        hidden: false,
      };
      comments.push(comment);
      return comment;
    }),
    route(getToday, ({ query }, { user }) => this.today(user, query.track)),
    route(checkIn, (_, { user }) => {
      this.checkIns.set(user, dayAt(Date.now()));
      return this.today(user);
    }),
    route(undoCheckIn, (_, { user }) => {
      this.checkIns.delete(user);
      return this.today(user);
    }),
  ];
}
