export const comparisonSchemas = {};

export interface ComparisonResults {}
