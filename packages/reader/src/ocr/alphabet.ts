/** A character, and the column of its strip where it was seen. */
export interface SeenCharacter {
  character: string;
  confidence: number;
  x: number;
}

/** The recogniser's classes that a ticket can hold. The first is the blank between characters. */
export interface Alphabet {
  characters: string[];
  classes: number[];
}

const FULL_WIDTH = /[！-～]/;
const PRINTABLE = /^[ -~À-ÿ€£]$/;

export function latinAlphabet(dictionary: string): Alphabet {
  const alphabet: Alphabet = { characters: [''], classes: [0] };
  [...dictionary.trimEnd().split(/\r?\n/), ' '].forEach((entry, index) => {
    const character = FULL_WIDTH.test(entry) ? entry.normalize('NFKC') : entry.replace('—', '-');
    if (!PRINTABLE.test(character)) return;
    alphabet.characters.push(character);
    alphabet.classes.push(index + 1);
  });
  return alphabet;
}

/** Greedy CTC decoding of `steps` rows of class probabilities. */
export function decodeSteps(
  probabilities: Float32Array,
  steps: number,
  stripWidth: number,
  { characters, classes }: Alphabet,
): SeenCharacter[] {
  const classCount = probabilities.length / steps;
  const seen: SeenCharacter[] = [];
  let previous = '';
  for (let step = 0; step < steps; step++) {
    let best = 0;
    let confidence = 0;
    for (let index = 0; index < classes.length; index++) {
      const probability = probabilities[step * classCount + (classes[index] ?? 0)] ?? 0;
      if (probability > confidence) [best, confidence] = [index, probability];
    }
    const character = characters[best] ?? '';
    const last = seen.at(-1);
    if (character && character !== previous) {
      seen.push({ character, confidence, x: ((step + 0.5) * stripWidth) / steps });
    } else if (character && last) last.confidence = Math.max(last.confidence, confidence);
    previous = character;
  }
  return seen;
}
