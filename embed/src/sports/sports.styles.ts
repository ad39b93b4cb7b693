export const sportsStyles = /* css */ ``;
