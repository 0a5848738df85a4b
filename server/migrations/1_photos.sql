-- Up Migration

-- key_hash is null for an install that began with no key, and never changes.
CREATE TABLE installs (
  id       uuid PRIMARY KEY,
  key_hash bytea,
  bytes    bigint NOT NULL DEFAULT 0
);

-- A tiny photo still takes up a row, so it counts as 4 KB.
CREATE TABLE photos (
  install_id uuid NOT NULL REFERENCES installs,
  id         uuid NOT NULL,
  entry_date date,
  bytes      integer GENERATED ALWAYS AS (greatest(octet_length(jpeg), 4096)) STORED,
  jpeg       bytea NOT NULL,
  PRIMARY KEY (install_id, id)
);
-- A JPEG is compressed already.
ALTER TABLE photos ALTER jpeg SET STORAGE EXTERNAL;

-- The server's total, in shares, so that uploads do not all wait for one row.
CREATE TABLE totals (
  share integer PRIMARY KEY,
  bytes bigint NOT NULL DEFAULT 0
);
INSERT INTO totals (share) SELECT generate_series(0, 63);

-- Calls by address. It is unlogged: a crash only starts the counts again.
CREATE UNLOGGED TABLE callers (
  address   text PRIMARY KEY,
  calls     integer NOT NULL,
  resets_at timestamptz NOT NULL
);

-- Adds to an install's size and the server's, and gives the install's. Every change calls it last,
-- so locks are taken in one order, and these two rows are held only for the commit.
CREATE FUNCTION count_bytes(install uuid, added bigint) RETURNS bigint LANGUAGE plpgsql AS $$
DECLARE
  install_bytes bigint;
BEGIN
  UPDATE installs SET bytes = bytes + added WHERE id = install RETURNING bytes INTO install_bytes;
  UPDATE totals SET bytes = bytes + added WHERE share = get_byte(uuid_send(install), 15) % 64;
  RETURN install_bytes;
END $$;

-- One upload, as one statement and so one transaction. A refusal's code ends in its HTTP status.
CREATE FUNCTION store_photo(
  install uuid, caller_hash bytea, photo uuid, day date, body bytea,
  install_quota bigint, server_quota bigint
) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  owner installs;
  added integer;
  has_room boolean;
  is_same boolean;
BEGIN
  SELECT * INTO owner FROM installs WHERE id = install;
  IF NOT FOUND THEN
    INSERT INTO installs (id, key_hash) VALUES (install, caller_hash) ON CONFLICT DO NOTHING;
    SELECT * INTO STRICT owner FROM installs WHERE id = install;
  END IF;
  -- Asked again here, since another key's first upload may have won while this body was read.
  IF owner.key_hash <> coalesce(caller_hash, '') THEN
    RAISE SQLSTATE 'DH401';
  END IF;

  -- Asked before writing, since a photo that is rolled back has still taken its room on the disk.
  SELECT octet_length(body) <= least(install_quota - owner.bytes, server_quota - sum(bytes))
    INTO has_room FROM totals;
  IF has_room THEN
    INSERT INTO photos (install_id, id, entry_date, jpeg) VALUES (install, photo, day, body)
      ON CONFLICT DO NOTHING RETURNING bytes INTO added;
  END IF;

  IF added IS NULL THEN
    SELECT jpeg = body INTO is_same FROM photos WHERE install_id = install AND id = photo;
    IF NOT is_same THEN
      RAISE SQLSTATE 'DH409';
    ELSIF NOT FOUND AND NOT has_room THEN
      RAISE SQLSTATE 'DH507';
    END IF;
  ELSIF count_bytes(install, added) > install_quota THEN
    RAISE SQLSTATE 'DH507';
  END IF;
END $$;

-- Down Migration

DROP FUNCTION store_photo, count_bytes;
DROP TABLE callers, totals, photos, installs;
