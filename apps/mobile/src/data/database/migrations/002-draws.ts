export const draws = ``;
