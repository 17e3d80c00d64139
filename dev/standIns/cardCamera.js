export const cardCamera = {};
