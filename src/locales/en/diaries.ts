export const diaries = {};
