import { foldText, splitTokens } from './text-tokens';

interface PhraseOccurrence {
  /** The phrase as listed. */
  phrase: string;
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

/** Returns every occurrence in `tokens` (from `splitTokens`), including overlapping ones, ordered by `startIndex`. */
type PhraseFinder = (tokens: readonly string[]) => PhraseOccurrence[];

interface TrieNode {
  phrases: Set<string>;
  children: Map<string, TrieNode>;
}

function createNode(): TrieNode {
  return { phrases: new Set(), children: new Map() };
}

function insertPhrase(root: TrieNode, tokens: string[], phrase: string): void {
  let node = root;
  for (const token of tokens) {
    const child = node.children.get(token) ?? createNode();
    node.children.set(token, child);
    node = child;
  }
  node.phrases.add(phrase);
}

/**
 * Returns the folded forms of `phrase` as listed and in capitals. They differ where capitals are
 * lossy: Greek drops its accents, and the Turkish `ı` becomes `I`.
 */
function getFoldedForms(phrase: string): string[] {
  return [foldText(phrase), foldText(phrase.toLocaleUpperCase('el'))];
}

/** Builds a trie of tokens, so the cost of a search is independent of the number of `phrases`. */
export function createPhraseFinder(
  phrases: readonly string[],
  tokenize: (foldedText: string) => string[] = splitTokens,
): PhraseFinder {
  const root = createNode();
  for (const phrase of phrases)
    for (const form of getFoldedForms(phrase))
      insertPhrase(root, tokenize(form), phrase);

  if (root.children.size === 0) return () => [];

  return tokens => {
    const occurrences: PhraseOccurrence[] = [];
    tokens.forEach((firstToken, startIndex) => {
      let node = root.children.get(firstToken);
      for (let endIndex = startIndex + 1; node; endIndex++) {
        for (const phrase of node.phrases)
          occurrences.push({ phrase, startIndex, endIndex });
        node = node.children.get(tokens[endIndex] ?? '');
      }
    });
    return occurrences;
  };
}
