-- Up Migration

-- An edit is a deletion, an insertion, a substitution or a transposition of adjacent letters.
-- row_limit applies to each index scan.
CREATE FUNCTION find_similar_words(query_word text, row_limit integer)
RETURNS TABLE (similar_word text, edit_count integer)
LANGUAGE plpgsql STABLE AS $$
DECLARE
  minimum_two_edit_length CONSTANT integer := 7;
  query_length integer := length(query_word);
  one_edit_lengths integer[] := ARRAY[query_length - 1, query_length, query_length + 1];
  prefix text := left(query_word, query_length / 2);
  reversed_suffix text := left(reverse(query_word), (query_length - 1) / 2);
  transpositions text[] := ARRAY(
    SELECT overlay(query_word PLACING reverse(substr(query_word, pair_index, 2)) FROM pair_index)
    FROM generate_series(1, query_length - 1) AS pair_index
  );
BEGIN
  -- One edit leaves the characters before the middle one intact, or those after it: even a
  -- transposition touches only one side. So two short index ranges hold every such word.
  RETURN QUERY (
    SELECT word, 1 FROM words
    WHERE length = ANY (one_edit_lengths)
      AND word BETWEEN prefix AND prefix || U&'\FFFF'
      AND (levenshtein_less_equal(word, query_word, 1) <= 1
        OR (length = query_length AND word = ANY (transpositions)))
    ORDER BY is_major DESC
    LIMIT row_limit
  ) UNION ALL (
    SELECT word, 1 FROM words
    WHERE length = ANY (one_edit_lengths)
      AND reversed_word BETWEEN reversed_suffix AND reversed_suffix || U&'\FFFF'
      AND (levenshtein_less_equal(word, query_word, 1) <= 1
        OR (length = query_length AND word = ANY (transpositions)))
    ORDER BY is_major DESC
    LIMIT row_limit
  );

  -- Two edits are a last resort, among the words with the same first three letters.
  IF NOT FOUND AND query_length >= minimum_two_edit_length THEN
    RETURN QUERY
      SELECT word, 2 FROM words
      WHERE length = ANY (one_edit_lengths || ARRAY[query_length - 2, query_length + 2])
        AND word BETWEEN left(query_word, 3) AND left(query_word, 3) || U&'\FFFF'
        AND levenshtein_less_equal(word, query_word, 2) <= 2
      LIMIT row_limit;
  END IF;
END $$;

-- Returns an array of Correction; see search/findCorrections.ts. Unlike a subquery, a PL/pgSQL
-- function adds no start-up cost to a statement that calls it only conditionally.
CREATE FUNCTION find_corrections(query_words text[]) RETURNS json
LANGUAGE plpgsql STABLE AS $$
DECLARE
  -- For a one-word query. Longer queries get fewer corrections, since each costs more.
  maximum_row_limit CONSTANT integer := 100;
  row_limit integer := ceil(maximum_row_limit / greatest(cardinality(query_words), 1) ^ 2);
  unknown_words text[] := (
    SELECT array_agg(query_word) FROM unnest(query_words) AS query_word
    WHERE (SELECT count(*) = 0 FROM words WHERE length = length(query_word) AND word = query_word)
  );
BEGIN
  -- When some query words are not in the vocabulary, only those are corrected.
  RETURN (
    SELECT coalesce(json_agg(correction), '[]') FROM (
      SELECT query_word AS text, similar_word AS word, edit_count AS "editCount"
      FROM unnest(coalesce(unknown_words, query_words)) AS query_word,
        find_similar_words(query_word, row_limit)
    ) AS correction
  );
END $$;

-- Down Migration

DROP FUNCTION find_corrections, find_similar_words;
