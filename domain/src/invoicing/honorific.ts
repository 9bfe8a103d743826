export const HONORIFICS = ['onchu', 'sama', 'none'] as const;
export type Honorific = (typeof HONORIFICS)[number];

const SUFFIXES: Record<Honorific, string> = { onchu: ' 御中', sama: ' 様', none: '' };

export function formatAddressee(name: string, honorific: Honorific): string {
  return name + SUFFIXES[honorific];
}
