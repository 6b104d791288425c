import { sql } from "drizzle-orm";

import { friendships, users } from "../../db/schema";

/**
 * A friend request that can still be accepted: `mayAskToBeFriends`, for a query. 0.1.0 let a teacher
 * ask a student, and a teacher who was asked may have lost the mark since.
 */
export const isWaitingRequest = sql`(${friendships.state} = 'pending' and not exists (
  select from ${users} as asker, ${users} as recipient
  where asker.id = ${friendships.fromId} and recipient.id = ${friendships.toId}
    and asker.role = 'teacher'
    and not (recipient.teacher_status = 'approved' and recipient.status = 'active')
))`;
