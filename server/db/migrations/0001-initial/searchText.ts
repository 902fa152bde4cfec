// Stored text and queries go through the same functions. PostgreSQL's own
// parser won't do: it reads C++ and C# as `c`, and a run of CJK as one word.

// Whatever locale the database was made with.
const UNICODE = 'collate "und-x-icu"';

const CJK = '[\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af]';
const WORD = '[.]?[[:alnum:]%_]+(?:[+][+]|#)?';

const SHORTEST_FORGIVEN = 4;
const MOST_QUERY_WORDS = 12;
const MAX_PREFIX_KEY_LENGTH = 12;

export const searchText = `
  create extension if not exists unaccent;

  create function search_fold(typed text) returns text language sql stable
  return translate(
    lower(unaccent('unaccent', normalize(typed, nfkc)) ${UNICODE}), '''"', '');

  create function search_words(folded text) returns setof text language sql immutable
  begin atomic
    select word[1] from regexp_matches(
      regexp_replace(folded, '${CJK}', ' \\& ', 'g') ${UNICODE}, '${WORD}', 'g') word;
  end;

  -- Next.js is found as "next.js", "next js" and "nextjs".
  create function search_terms(folded text) returns tsvector language sql immutable
  return array_to_tsvector(array(select search_words(
    folded || ' ' || translate(folded, '._%', '   ') || ' ' || translate(folded, '._-', '')
  )));

  -- What is indexed: the terms, and their prefixes as \`n*\`, \`ne*\`... GIN can skip
  -- through one key's rows, but for \`ne:*\` it reads every row of every match.
  -- The cost keeps the planner from calling this for each row instead.
  create function search_keys(terms tsvector) returns tsvector
  language sql immutable cost 10000
  return terms || array_to_tsvector(array(
    select left(term, prefix_length) || '*'
    from unnest(tsvector_to_array(terms)) term,
      generate_series(1, least(length(term), ${MAX_PREFIX_KEY_LENGTH})) prefix_length));

  -- Not unique, so that two writers of one new word don't wait for each other.
  create table search_vocabulary (word text collate "C" not null);
  create index on search_vocabulary (word);

  -- The known words that are one slip away from this one.
  create function search_neighbours(typed text) returns setof text
  language plpgsql stable as $$
  declare
    alphabet text := case
      when typed ~ '[а-я]' then 'абвгдежзийклмнопрстуфхцчшщъыьэюя'
      else 'abcdefghijklmnopqrstuvwxyz' end;
  begin
    return query select word from search_vocabulary where word = any (array(
      select left(typed, place) || ending
      from generate_series(0, length(typed)) place,
        substr(typed, place + 1) rest,
        lateral (
          values (substr(rest, 2)), (reverse(left(rest, 2)) || substr(rest, 3))
          union all
          select letter || substr(rest, kept)
          from string_to_table(alphabet, null) letter, generate_series(1, 2) kept
        ) slip (ending)));
  end $$;

  -- Every word must match. The one still being typed matches as a prefix, and
  -- one that nothing holds matches its neighbours. The two queries are
  -- equivalent: one applies to an entry's terms, the other to its search_keys.
  create function search_query(folded text, out terms tsquery, out keys tsquery)
  language plpgsql stable as $$
  declare
    typed text;
    is_open boolean;
    term_query text;
    key_query text;
    corrections text;
    term_parts text[];
    key_parts text[];
  begin
    for typed in select search_words(folded) limit ${MOST_QUERY_WORDS} loop
      is_open := right(folded, length(typed)) = typed;
      term_query := quote_literal(typed) || case when is_open then ':*' else '' end;
      key_query := case when is_open and length(typed) <= ${MAX_PREFIX_KEY_LENGTH}
        then quote_literal(typed || '*') else term_query end;
      corrections := null;
      if typed ${UNICODE} ~ '^[[:alpha:]]{${SHORTEST_FORGIVEN},30}$' and not coalesce((
        select word = typed or is_open and starts_with(word, typed)
        from search_vocabulary where word >= typed order by word limit 1
      ), false) then
        select string_agg('|' || quote_literal(word), '') into corrections
        from search_neighbours(typed) word;
      end if;
      term_parts := term_parts || concat('(', term_query, corrections, ')');
      key_parts := key_parts || concat('(', key_query, corrections, ')');
    end loop;
    terms := array_to_string(term_parts, '&');
    keys := array_to_string(key_parts, '&');
  end $$;
`;
