export const billingSchemas = {};

export interface BillingResults {}
