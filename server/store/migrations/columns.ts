import type { ColumnDefinitionBuilder, Kysely } from "kysely";

export type Engine = "sqlite" | "postgres";
export type Migrate = (db: Kysely<unknown>, engine: Engine) => Promise<void>;
type Rule = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

export const key: Rule = (column) => column.primaryKey().notNull();
export const required: Rule = (column) => column.notNull();
export const unique: Rule = (column) => column.notNull().unique();

/** The row belongs to a row of `table`, and is deleted with it. */
export const partOf =
  (table: string): Rule =>
  (column) =>
    column.notNull().references(`${table}.id`).onDelete("cascade");

export const addIndex = (db: Kysely<unknown>, table: string, ...columns: string[]): Promise<void> =>
  db.schema
    .createIndex([table, ...columns].join("_"))
    .on(table)
    .columns(columns)
    .execute();
