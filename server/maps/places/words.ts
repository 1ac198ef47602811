import anyAscii from "any-ascii";
import type { Entry } from "../extract/tags";

// The index holds every beginning of every word as a term of its own. FTS5's own prefix queries
// gather all their matches before giving the first, so they slow down as the map grows.
// A term is a letter for its role followed by a-z and 0-9, so no query can carry FTS5 syntax.
const WHOLE_NAME = "w";
const NAME = "n";
const AREA = "a";
const ADDRESS = "h";
const WHOLE_NUMBER = "x";

const MAX_TERM_LENGTH = 20;
const MAX_WORDS = 12;
const SPELLED_OUT: Record<string, string> = { ä: "ae", ö: "oe", ü: "ue", å: "aa", ø: "oe" };
const SAME_WORDS = [
  ["st", "saint", "sankt"],
  ["ste", "sainte"],
  ["st", "street"],
  ["rd", "road"],
  ["ln", "lane"],
  ["bd", "blvd", "boulevard"],
  ["mt", "mount"],
  ["dr", "doktor", "doctor"],
  ["hbf", "hauptbahnhof"],
];

/** Folds case, accents and scripts away. Each Chinese character counts as a word. */
function toWords(text: string): string[] {
  const folded = anyAscii(text.replace(/\p{Script=Han}|['’]/gu, " $& ")).toLowerCase();
  // Transliteration writes some letters as apostrophes, which do not part words.
  return (folded.replace(/['`]/g, "").match(/[a-z]+|\d+/g) ?? []).slice(0, MAX_WORDS);
}

/** The words of "Mühle" are both "muhle" and "muehle". */
function spellingsOf(text: string): string[][] {
  const plain = text.normalize("NFKC").toLowerCase();
  const spelled = plain.replace(/[äöüåø]/g, (letter) => SPELLED_OUT[letter]!);
  return [...new Set([plain, spelled])].map(toWords).filter((words) => words.length > 0);
}

const isNumber = (word: string): boolean => /\d/.test(word);
const wholeName = (words: string[]): string => WHOLE_NAME + words.toSorted().join("");
const term = (role: string, word: string): string => role + word.slice(0, MAX_TERM_LENGTH);

/** A beginning runs on into the next words, so that "highstreet" finds "High Street". */
function addBeginnings(terms: Set<string>, role: string, words: string[]): void {
  words.forEach((word, index) => {
    if (isNumber(word)) terms.add(term(WHOLE_NUMBER, word));
    const runOn = isNumber(word) ? word : words.slice(index).join("");
    const others = SAME_WORDS.filter((same) => same.includes(word)).flat();
    for (const run of [runOn, ...others].map((text) => term(role, text))) {
      for (let end = role.length + 1; end <= run.length; end++) terms.add(run.slice(0, end));
    }
  });
}

export function indexTerms({ kind, names, area }: Pick<Entry, "kind" | "names" | "area">): string {
  const terms = new Set<string>();
  for (const words of [...new Set(names)].flatMap(spellingsOf)) {
    terms.add(wholeName(words));
    addBeginnings(terms, kind === "address" ? ADDRESS : NAME, words);
  }
  for (const words of spellingsOf(area ?? "")) addBeginnings(terms, AREA, words);
  return [...terms].join(" ");
}

const any = (parts: string[]): string => `(${parts.join(" OR ")})`;
const all = (parts: string[]): string => `(${parts.join(" AND ")})`;

/** FTS5 queries for what was typed, from the closest kind of match to the loosest. */
export function matchQueries(text: string): string[] {
  const spellings = spellingsOf(text);
  if (spellings.length === 0) return [];
  const inAnySpelling = (query: (words: string[]) => string): string => any(spellings.map(query));
  const byName = (role: string): string =>
    inAnySpelling((words) =>
      any([all(words.map((word) => term(role, word))), term(role, words.join(""))]),
    );
  const withArea = (role: string): string =>
    inAnySpelling((words) =>
      all([
        any(words.map((word) => term(role, word))),
        ...words.map((word) => any([term(role, word), term(AREA, word)])),
      ]),
    );

  const words = spellings[0]!;
  const numbers = words.filter(isNumber).map((number) => term(WHOLE_NUMBER, number));
  // Without a number, a street's many houses would crowd out everything else.
  const roles = numbers.length > 0 ? [NAME, ADDRESS] : [NAME];
  return [
    inAnySpelling(wholeName),
    ...(numbers.length > 0 ? [all([...numbers, any(roles.map(withArea))])] : []),
    any(roles.map(byName)),
    ...(words.length > 1 ? [any(roles.map(withArea))] : []),
  ];
}

/** What to look for when the map lacks the house: its street. */
export const withoutNumbers = (text: string): string => text.replace(/\d+[a-z]?\b/gi, " ");
