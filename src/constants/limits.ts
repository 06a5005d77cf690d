export const FREE_CALCULATION_LIMIT = 10;
export const MAX_ROUTE_POINTS = 100;
export const MAX_WAYPOINTS = 5000;
export const MAX_HISTORY_RESULTS = 50;

export const MAX_NAME_LENGTH = 60;
export const MAX_IDENT_LENGTH = 10;
export const MAX_NOTES_LENGTH = 500;
export const MAX_AIRCRAFT_NAME_LENGTH = 40;
export const MAX_REGISTRATION_LENGTH = 20;

export const MIN_SEARCH_CHARACTERS = 2;
export const MAX_SEARCH_CHARACTERS = 200;
export const MAX_SEARCH_RESULTS = 50;

export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
export const MAX_BACKUP_BYTES = 6 * 1024 * 1024;

// Android cannot read back a value over about 2 MB, and caps the database at 6 MB.
export const MAX_STORAGE_KEY_BYTES = 1_800_000;
export const MAX_STORAGE_TOTAL_BYTES = 5_000_000;

export const ROUTE_LIMIT_MESSAGE = `A route holds at most ${MAX_ROUTE_POINTS} points`;
