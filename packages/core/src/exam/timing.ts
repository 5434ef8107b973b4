export const EXAM_MINUTES = 30;
export const EXAM_COOLDOWN_HOURS = 24;
