export const count = (word: string, pattern: RegExp): number => word.match(pattern)?.length ?? 0;
