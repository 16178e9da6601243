export const scans = `
-- A photo that has not yet become a ticket. Its id names the photo, and later the ticket.
CREATE TABLE scan_jobs (id TEXT PRIMARY KEY, job TEXT NOT NULL) WITHOUT ROWID;

-- What a scan leaves beside its ticket. It never syncs, since the photo stays on this device.
CREATE TABLE scan_notes (ticket_id TEXT PRIMARY KEY, notes TEXT NOT NULL) WITHOUT ROWID;
`;
