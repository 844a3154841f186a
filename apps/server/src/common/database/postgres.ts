import { AsyncLocalStorage } from "node:async_hooks";

import { MINUTE_MS, SECOND_MS } from "@kerbhound/domain/durations";
import { Inject, Injectable, type OnApplicationShutdown } from "@nestjs/common";
import pg from "pg";

import { SETTINGS, type CoreSettings } from "../../config/settings.ts";
import { LOG, type Log } from "../logging/log.ts";
import { rethrowFromDriver } from "./database-away.ts";

/** Rows come back as the API sends them: times as ISO text, big integers as numbers. */
function wireTypes(): pg.TypeOverrides {
  const { TIMESTAMPTZ, INT8 } = pg.types.builtins;
  const parseTime: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);
  const types = new pg.TypeOverrides();
  types.setTypeParser(TIMESTAMPTZ, (text) => parseTime(text).toISOString());
  types.setTypeParser(INT8, Number);
  return types;
}

/** Give a statement a `name` on a hot path, and each connection plans it once. */
type Statement = string | { name: string; text: string };

@Injectable()
export class Postgres implements OnApplicationShutdown {
  private readonly pool: pg.Pool;
  private readonly openTransaction = new AsyncLocalStorage<pg.PoolClient>();

  constructor(@Inject(SETTINGS) settings: CoreSettings, @Inject(LOG) log: Log) {
    this.pool = new pg.Pool({
      connectionString: settings.DATABASE_URL,
      application_name: "kerbhound",
      connectionTimeoutMillis: 5 * SECOND_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10 * SECOND_MS,
      // A network that drops packets in silence would otherwise hold a connection for many minutes,
      query_timeout: MINUTE_MS,
      // and an instance cut off in mid-write would hold its fleet's counter.
      idle_in_transaction_session_timeout: MINUTE_MS,
      // One row estimate that is too high makes PostgreSQL compile for longer than a query runs.
      options: "-c jit=off",
      types: wireTypes(),
    });
    // A lost connection emits an error, idle or lent out, and one unheard ends the process.
    this.pool.on("error", () => {});
    this.pool.on("connect", (client) => {
      client.on("error", (error) =>
        log.warn({ cause: error.message }, "Lost a database connection"),
      );
    });
  }

  get inTransaction(): boolean {
    return this.openTransaction.getStore() !== undefined;
  }

  /** Runs in the caller's transaction if it has one. */
  async rows<Row extends pg.QueryResultRow>(
    statement: Statement,
    values: unknown[] = [],
  ): Promise<Row[]> {
    const connection = this.openTransaction.getStore() ?? this.pool;
    const query = typeof statement === "string" ? { text: statement } : statement;
    return (await connection.query<Row>({ ...query, values }).catch(rethrowFromDriver)).rows;
  }

  async first<Row extends pg.QueryResultRow>(
    statement: Statement,
    values: unknown[] = [],
  ): Promise<Row | undefined> {
    return (await this.rows<Row>(statement, values))[0];
  }

  /** For a statement that always gives a row, such as an INSERT with RETURNING. */
  async one<Row extends pg.QueryResultRow>(
    statement: Statement,
    values: unknown[] = [],
  ): Promise<Row> {
    const row = await this.first<Row>(statement, values);
    if (!row) throw new Error("A statement that must give a row gave none");
    return row;
  }

  /** Every query made by `work` joins the transaction, as does a nested call. */
  async transaction<Result>(work: () => Promise<Result>): Promise<Result> {
    if (this.inTransaction) return work();
    const client = await this.pool.connect().catch(rethrowFromDriver);
    let broken = false;
    try {
      await client.query("BEGIN").catch(rethrowFromDriver);
      const result = await this.openTransaction.run(client, work);
      const { command } = await client.query("COMMIT").catch(rethrowFromDriver);
      // After a statement has failed, PostgreSQL answers COMMIT by rolling back, with no error.
      if (command !== "COMMIT") throw new Error("A transaction went on after a failed statement");
      return result;
    } catch (error) {
      await client.query("ROLLBACK").catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }
}
