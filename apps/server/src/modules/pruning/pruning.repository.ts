import { Injectable } from "@nestjs/common";

import { Postgres } from "../../common/database/postgres.ts";

/** A row of `table` is kept for the interval `keptFor` after the time in its `column`. */
export interface RetentionTerm {
  table: string;
  column: string;
  keptFor: string;
}

@Injectable()
export class PruningRepository {
  constructor(private readonly postgres: Postgres) {}

  /** Gives how many rows it removed, which is `most` at most. */
  async removeOld({ table, column, keptFor }: RetentionTerm, most: number): Promise<number> {
    const { count } = await this.postgres.one<{ count: number }>(
      `WITH removed AS (
         DELETE FROM ${table} WHERE ctid = ANY (ARRAY(
           SELECT ctid FROM ${table} WHERE ${column} < now() - $1::interval LIMIT $2))
         RETURNING 1)
       SELECT count(*) FROM removed`,
      [keptFor, most],
    );
    return count;
  }
}
