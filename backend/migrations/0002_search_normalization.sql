-- NFD, without combining diacritical marks, in lower case: the same steps as the app's search.
-- translate() maps the letters that NFD does not decompose, as BASE_LETTERS does in the app.
-- The ICU collation makes lower() independent of the database's locale.
CREATE FUNCTION normalize_search_text(source text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN translate(
  lower(regexp_replace(normalize(source, NFD), '[\u0300-\u036f]', '', 'g') COLLATE "und-x-icu"),
  'æđðħıłøœþ',
  'addhiloot'
);
