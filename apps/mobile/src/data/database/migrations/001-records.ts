export const records = `
CREATE TABLE device_values (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;

-- The owner is an account id, or '' for a row made while signed out. A deleted row has no body.
CREATE TABLE records (
  owner TEXT NOT NULL,
  kind TEXT NOT NULL,
  id TEXT NOT NULL,
  stamp INTEGER NOT NULL,
  device TEXT NOT NULL,
  schema_version INTEGER NOT NULL,
  body TEXT,
  -- 0 for a row from a newer build that this one cannot show.
  understood INTEGER NOT NULL,
  PRIMARY KEY (kind, id, owner)
);
CREATE INDEX records_not_understood ON records (kind) WHERE NOT understood;

CREATE TABLE outbox (
  owner TEXT NOT NULL,
  kind TEXT NOT NULL,
  id TEXT NOT NULL,
  write_id INTEGER NOT NULL,
  -- Why the server set this write aside.
  rejection TEXT,
  PRIMARY KEY (owner, kind, id)
) WITHOUT ROWID;
CREATE INDEX outbox_order ON outbox (owner, write_id) WHERE rejection IS NULL;
`;
