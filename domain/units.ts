export const KG_PER_POUND = '0.45359237';
export const GPT_PER_PERCENT = '10000';
