// Actions that more than one slice handles.
import { createAction } from '@reduxjs/toolkit';

/** Payload: `{user, cache, entries}`, where `cache` holds the stored sections by name. */
export const sessionStarted = createAction('session/started');

/** Payload: `{reason}`, which is null after a voluntary sign-out. */
export const sessionEnded = createAction('session/ended');

/**
 * The server accepted a write by this phone.
 * Payload: `{entityType, id, record, previousRecord, entryId?}`. `record` is null once it is gone.
 */
export const writeAcknowledged = createAction('records/writeAcknowledged');
