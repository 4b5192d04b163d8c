import { MS_PER_DAY, MS_PER_HOUR } from "../calendar";

const MINUTE_MS = 60_000;

/** Name lengths are counted in code points. */
export const NAME_MIN_LENGTH = 2;
export const DISPLAY_NAME_MAX_LENGTH = 40;
export const CERTIFICATE_NAME_MAX_LENGTH = 80;
/** How often its owner can change the name on a confirmed certificate. */
export const MAX_NAME_CORRECTIONS = 3;

export const CODE_DIGITS = 8;
export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const TRIES_PER_CODE = 5;

/** At most `max` in any `windowMs` that starts with the first of them. */
export interface RateLimit {
  max: number;
  windowMs: number;
}

export const CODE_TRIES_PER_ADDRESS: RateLimit = { max: 20, windowMs: MS_PER_DAY };
export const MAILS_PER_ADDRESS_BURST: RateLimit = { max: 1, windowMs: MINUTE_MS };
export const MAILS_PER_ADDRESS: RateLimit = { max: 10, windowMs: MS_PER_DAY };
export const MAILS_PER_IP: RateLimit = { max: 60, windowMs: MS_PER_HOUR };

export const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
export const REFRESH_TOKEN_LIFETIME_MS = 90 * MS_PER_DAY;

export const MAX_BODY_BYTES = 16 * 1024;
export const MAX_UPLOAD_BYTES = 2 * 1024 * 1024;
export const MAX_POINTS_PER_REQUEST = 5_000;
export const MAX_POINTS_PER_SESSION = 100_000;
/** Far more than anyone taps; it keeps a request's header within the upload size. */
export const MAX_PAUSES_PER_SESSION = 5_000;
/** Allows for a phone whose clock is a little fast. */
export const MAX_FIX_AHEAD_MS = 5 * MINUTE_MS;
/** No older fix is taken, and none earns anything. */
export const MAX_FIX_AGE_MS = 366 * MS_PER_DAY;
/** The Budapest days on which a session has fixes. Each is a row that the leaderboard adds up. */
export const MAX_DAYS_PER_SESSION = 60;
/** For each Budapest day. Sending a history of 500 sessions again takes 2 million. */
export const POINTS_PER_USER_AND_DAY = 5_000_000;
/** What an upload counts as at least, so that empty ones have an end too. */
export const LEAST_POINTS_PER_UPLOAD = 100;
/** Each has a whole track measured. A phone keeps those that it has fetched. */
export const PATHS_PER_USER: RateLimit = { max: 200, windowMs: MS_PER_HOUR };

export const SESSIONS_PER_PULL = 50;
export const LEADERBOARD_ROWS = 100;

export const FRIEND_REQUESTS_PER_USER: RateLimit = { max: 20, windowMs: MS_PER_DAY };
/** Keeps anyone from testing a list of addresses for accounts. */
export const EMAIL_SEARCHES_PER_USER: RateLimit = { max: 30, windowMs: MS_PER_DAY };
export const MAX_SEARCH_MATCHES = 10;
export const MAX_FRIENDS = 500;
export const MAX_INVITEES = 50;
export const MAX_FUTURE_PLANS = 100;
export const NOTE_MAX_LENGTH = 200;
/** The calendar is fetched whole, so it reaches back only this far. */
export const PAST_PLANS_LISTED_MS = 365 * MS_PER_DAY;
