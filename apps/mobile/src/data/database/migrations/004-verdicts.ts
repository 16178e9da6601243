export const verdicts = `
-- What this device last told the player about a ticket, kept only to notice a correction.
CREATE TABLE told_verdicts (ticket_id TEXT PRIMARY KEY, told TEXT NOT NULL) WITHOUT ROWID;
`;
