export const socialStyles = /* css */ ``;
