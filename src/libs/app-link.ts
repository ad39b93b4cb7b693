interface AppLink {
  /** `pressrow://events/42?tab=chat` has the subject `events` and the id `42`. */
  subject: string;
  id?: string;
  params: Partial<Record<string, string>>;
}

export function parseAppLink(link: string): AppLink | null {
  const [, subject, id, query] =
    /^pressrow:\/\/([\w-]+)(?:\/([\w-]+))?\/?(?:\?([^#]*))?/i.exec(link) ?? [];
  if (!subject) return null;
  try {
    const params = Object.fromEntries(new URLSearchParams(query ?? ''));
    return { subject, id, params };
  } catch {
    // React Native's URLSearchParams throws on an incomplete escape, as in a truncated link.
    return null;
  }
}
