export const draws = `
  -- The server's draws, where they differ from the snapshot's.
  CREATE TABLE pulled_draws (
    game_code TEXT NOT NULL, date TEXT NOT NULL, draw TEXT NOT NULL,
    PRIMARY KEY (game_code, date)
  );
  -- The slices that hold any of those. The digest is the server's, or empty once it is not known.
  CREATE TABLE pulled_slices (
    game_code TEXT NOT NULL, first_year INTEGER NOT NULL, digest TEXT NOT NULL,
    PRIMARY KEY (game_code, first_year)
  );
  CREATE TABLE typed_draws (
    game_code TEXT NOT NULL, date TEXT NOT NULL, draw TEXT NOT NULL,
    PRIMARY KEY (game_code, date)
  );
  -- Each draw's latest change, in order.
  CREATE TABLE draw_changes (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT, game_code TEXT NOT NULL, date TEXT NOT NULL,
    UNIQUE (game_code, date)
  );
`;
