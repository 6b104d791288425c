import { listMyPosts, type User } from "@gunbegun/domain/api/account/profile";
import { getToday } from "@gunbegun/domain/api/circle";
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
import { dayAt } from "@gunbegun/domain/days";
import { quoteFor } from "@gunbegun/domain/quote/quote";

import type { Accounts } from "./accounts";
import { created, pageAt, personOf, refuse, route } from "./route";

type StoredPost = Pick<Post, "id" | "createdAt" | "authorId" | "track" | "text" | "quoteId"> & {
  likes: Set<string>;
  comments: Comment[];
};

/** Keeps posts, likes and comments, and shows them to anyone. Today's circle is empty. */
export class Feed {
  /** Newest first. */
  readonly posts: StoredPost[] = [];

  constructor(private readonly accounts: Accounts) {}

  add(author: User, { text, track = author.track, quoteId = null }: NewPost): Post {
    const post = { ...created(), authorId: author.id, track, text, quoteId };
    this.posts.unshift({ ...post, likes: new Set(), comments: [] });
    return this.show(this.find(post.id), author);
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

  private find = (id: string) => this.posts.find((post) => post.id === id) ?? refuse("not_found");

  private shownTo = (reader: User) => this.posts.map((post) => this.show(post, reader));

  private setLike(id: string, user: User, liked: boolean) {
    const { likes } = this.find(id);
    likes[liked ? "add" : "delete"](user.id);
    return { liked, likeCount: likes.size };
  }

  readonly routes = [
    route(getFeed, ({ query }, { user }) => pageAt(this.shownTo(user), query.cursor)),
    route(listMyPosts, ({ query }, { user }) =>
      pageAt(
        this.shownTo(user).filter(({ authorId }) => authorId === user.id),
        query.cursor,
      ),
    ),
    route(createPost, ({ body }, { user }) => this.add(user, body)),
    route(getPost, ({ params }, { user }) => this.show(this.find(params.id), user)),
    route(likePost, ({ params }, { user }) => this.setLike(params.id, user, true)),
    route(unlikePost, ({ params }, { user }) => this.setLike(params.id, user, false)),
    route(listComments, ({ params, query }) => pageAt(this.find(params.id).comments, query.cursor)),
    route(createComment, ({ params: { id: postId }, body }, { user }) => {
      const author = personOf(user);
      const comment = { ...created(), ...body, postId, authorId: user.id, author, hidden: false };
      this.find(postId).comments.push(comment);
      return comment;
    }),
    route(getToday, () => {
      const day = dayAt(Date.now());
      return {
        ...{ day, quoteId: quoteFor(this.accounts.config.quotes, day).id },
        ...{ checkInCount: 0, checkedIn: false, friends: [], friendCount: 0, cheers: [] },
        ...{ stepCount: 0, stepFriendCount: 0, tookStep: false, answers: [], answerCount: 0 },
        table: { count: 0, seated: false, friends: [] },
      };
    }),
  ];
}
