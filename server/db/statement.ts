import { createHash } from 'node:crypto';

declare const shape: unique symbol;

/** JSON that PostgreSQL built, which can be sent on without being parsed. */
export type JsonText<Value> = string & { [shape]: Value };

export const parseJson = <Value>(text: JsonText<Value>): Value =>
  JSON.parse(text);

export interface Statement<Parameters, Result> {
  name: string;
  text: string;
  parameterNames: string[];
  [shape]?: (parameters: Parameters) => Result;
}

/**
 * SQL with `$named` parameters. Declare it once, at the top of a module, so
 * that only constants are ever spliced into the text.
 */
export const statement = <Parameters extends object, Result = never>(
  sql: string,
): Statement<Parameters, Result> => {
  const parameterNames: string[] = [];
  const text = sql.replace(/\$([a-z]\w*)/g, (_, name: string) => {
    if (!parameterNames.includes(name)) {
      parameterNames.push(name);
    }
    return `$${parameterNames.indexOf(name) + 1}`;
  });
  const name = createHash('sha256').update(text).digest('base64url');
  return { name, text, parameterNames };
};

// The database fills these in for any statement that mentions them.
export const NOW = '$now::timestamptz';
export const TODAY = '$today::date';
export const PUBLIC_URL = '$publicUrl::text';
