-- NFD, without combining diacritical marks, in lower case: the same steps as the app's search.
-- The ICU collation makes lower() independent of the database's locale.
CREATE FUNCTION normalize_search_text(source text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN lower(regexp_replace(normalize(source, NFD), '[\u0300-\u036f]', '', 'g') COLLATE "und-x-icu");
