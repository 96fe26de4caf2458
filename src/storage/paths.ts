export const DATABASE_NAME = 'payroll.db';
export const PHOTO_DIRECTORY = 'document/photos';
export const EXPORT_DIRECTORY = 'cache/exports';

/** The app's copy of the backup that the user selected. */
export const PICKED_BACKUP_PATH = 'cache/restore.zip';

/** A validated backup waits under these two names until the user confirms the restore. */
export const STAGED_DATABASE_NAME = 'staged.db';
export const STAGED_PHOTO_DIRECTORY = 'document/staged-photos';

/** Each of these empty files exists from its operation's commit until its last step. */
export const RESTORE_MARKER_PATH = 'document/restore.pending';
export const DELETE_ALL_MARKER_PATH = 'document/delete-all.pending';
