import pg from "pg";

const NO_SUCH_DATABASE = "3D000";

async function connect(url: URL): Promise<pg.Client> {
  const client = new pg.Client({ connectionString: url.href, connectionTimeoutMillis: 5000 });
  // The connection idles once the fleet is ready, and losing it then harms nothing.
  client.on("error", () => {});
  await client.connect();
  return client;
}

async function connectOrCreate(url: URL): Promise<pg.Client> {
  try {
    return await connect(url);
  } catch (error) {
    if ((error as pg.DatabaseError).code !== NO_SUCH_DATABASE) throw error;
  }
  const admin = await connect(Object.assign(new URL(url), { pathname: "postgres" }));
  const name = pg.escapeIdentifier(decodeURI(url.pathname.slice(1)));
  await admin.query(`CREATE DATABASE ${name}`).finally(() => admin.end());
  return connect(url);
}

/** Creates the database if it is missing. The message of a failure leaves the password out. */
export async function connectDatabase(address: string): Promise<pg.Client> {
  const url = /^postgres(ql)?:\/\//.test(address) ? URL.parse(address) : null;
  const advice =
    "Start PostgreSQL and set DATABASE_URL, as in postgres://USER:PASSWORD@127.0.0.1:5432/kerbhound_dev";
  if (!url) throw new Error(`DATABASE_URL is not a postgres:// address.\n${advice}`);
  try {
    return await connectOrCreate(url);
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(`Cannot use PostgreSQL at ${url.host} (${message || code}).\n${advice}`, {
      cause,
    });
  }
}
