export type Texts = Record<string, string>;

/** What a form's inputs hold. `stack.0.name` is in a row of the list `stack`. */
export type Typed = Record<string, string | Texts[] | undefined>;

const ROW_FIELD = /^([a-z]+)\.(\d+)\.([a-z]+)$/i;

/** Leaves out whatever no form of ours sends, such as a name given twice. */
export const textsIn = (parsed: object = {}): Texts =>
  Object.fromEntries(
    Object.entries(parsed).filter(([, value]) => typeof value === 'string'),
  );

const isKept = (row: Texts): boolean =>
  !row.remove && Object.values(row).some(value => value.trim());

/** Gathers rows into their lists, without the blank and the removed. */
export const readTyped = (body?: object): Typed => {
  const texts = textsIn(body);
  const lists = new Map<string, Record<string, Texts>>();
  for (const [name, value] of Object.entries(texts)) {
    const [, list, index, column] = ROW_FIELD.exec(name) ?? [];
    if (list && index && column) {
      const rows = lists.get(list) ?? {};
      rows[index] = { ...rows[index], [column]: value };
      lists.set(list, rows);
    }
  }
  const filled = [...lists].map(([list, rows]) => [
    list,
    Object.values(rows).filter(isKept),
  ]);
  return { ...texts, ...Object.fromEntries(filled) };
};

export const typedAt = (typed: Typed, name: string): string => {
  const [, key = name, index, column = ''] = ROW_FIELD.exec(name) ?? [];
  const value = typed[key];
  return (Array.isArray(value) ? value[Number(index)]?.[column] : value) ?? '';
};

/** The values of a submitted form's visible fields, one per line. */
export const formatUserInput = (typed: Typed): string => {
  const { _form = '', ...texts } = textsIn(typed);
  const [, ...hiddenValues] = _form.split(' ');
  return Object.entries(texts)
    .filter(([name]) => !name.startsWith('_'))
    .map(([, value]) => value.trim())
    .filter(value => value && !hiddenValues.includes(value))
    .join('\n');
};
