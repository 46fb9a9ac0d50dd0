export const sharedSignOffSchemas = {};

export const ownerSignOffSchemas = {};

export interface SignOffResults {}
