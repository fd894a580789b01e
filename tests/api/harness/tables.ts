import type { Database } from '@smidgen/api/src/db/database';

export async function tableNames(database: Database): Promise<string[]> {
  const { rows } = await database.$client.query(
    "select tablename from pg_tables where schemaname = 'public' order by tablename",
  );
  return rows.map((row) => row.tablename);
}

/** The tables that hold this text anywhere in any row. */
export async function tablesHolding(database: Database, text: string): Promise<string[]> {
  const holding = [];
  for (const name of await tableNames(database)) {
    const { rowCount } = await database.$client.query(
      `select from ${name} as stored where strpos(stored::text, $1) > 0`,
      [text],
    );
    if (rowCount) holding.push(name);
  }
  return holding;
}
