export const DEFAULT_MARGIN_KMH = 3;
