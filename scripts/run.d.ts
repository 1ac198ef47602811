export const ROOT: string;
export function run(command: string): boolean;
