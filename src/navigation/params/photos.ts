export type PhotoParams = Record<never, never>;
