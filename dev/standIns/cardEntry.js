export const cardEntry = {};
