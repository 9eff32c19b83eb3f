export const STATE_INSTANCE_ID = 'state';
/** Holds one attempt for each key. The key is Attempt.index in decimal. */
export const ATTEMPTS_INSTANCE_ID = 'attempts';

// Keys of the state instance.
export const SNAPSHOT_KEY = 'snapshot';
/** The attempts of a save in progress. */
export const JOURNAL_KEY = 'journal';
/** Present while a reset is in progress. */
export const RESET_KEY = 'reset';
export const BACKUP_KEY_PREFIX = 'backup/';
