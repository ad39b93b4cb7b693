export const chatStyles = /* css */ ``;
