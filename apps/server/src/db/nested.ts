import { Column, getTableColumns, SQL, sql, type SQLWrapper, Table } from "drizzle-orm";

type Select<Row> = SQLWrapper & { _: { selectedFields: object; result: Row[] } };

/**
 * Its constants are written out. As parameters they would have the query planned for each call.
 * Drizzle drops that wish from the outermost part of a column, hence the two layers.
 */
export const spelledOut = (part: SQLWrapper) => sql`${sql`${part}`.inlineParams()}`;

/**
 * A select's rows as one column of another select, so that many lists take one trip to the
 * database. They travel as JSON. An expression's value is not decoded, so it must be JSON's own.
 */
export function rowsOf<Row>(select: Select<Row>): SQL<Row[]> {
  const names: string[] = [];

  function readerOf(field: object): (values: unknown[]) => unknown {
    if (field instanceof Column || field instanceof SQL) {
      const place = names.push(`c${names.length}`) - 1;
      return ({ [place]: value }) =>
        field instanceof Column && value !== null ? field.mapFromDriverValue(value) : value;
    }
    const fields = Object.entries<object>(
      field instanceof Table ? getTableColumns(field) : { ...field },
    ).map(([key, part]) => ({ key, read: readerOf(part) }));
    return (values) => {
      const row: Record<string, unknown> = {};
      for (const { key, read } of fields) row[key] = read(values);
      return row;
    };
  }

  const readRow = readerOf(select._.selectedFields);
  const columns = sql.raw(names.join());
  const rows = sql`array(select json_build_array(${columns}) from ${select} as nested (${columns}))`;
  return sql`to_json(${spelledOut(rows)})`.mapWith(
    (found: unknown[][]) => found.map(readRow) as Row[],
  );
}
