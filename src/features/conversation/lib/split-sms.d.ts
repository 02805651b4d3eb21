declare module 'split-sms' {
  export function split(message: string, options?: { summary?: boolean }): { parts: unknown[] };
}
