import { takeRightWhile } from 'es-toolkit';
import { areOppositeEnds, type RunwayMention } from './runway-mentions.js';
import { joinWords, SENTENCE_END, type Token } from './tokens.js';
import { STATEMENT_WORD } from './vocabulary.js';

/** A runway mention with the canonical words around it, up to the next mention or the end of the sentence. */
export interface RunwayClause {
  mention: RunwayMention;
  before: string;
  /** The end of `before` that consists of statement words, such as `EXP ILS Z APCH TO`. */
  leadIn: string;
  after: string;
  /** The same as `after`, but it includes later mentions. */
  restOfSentence: string;
  /** The words after the full stop, if the mention is a whole sentence that directly follows the previous mention. */
  afterLoneMention: string | null;
  /** Whether the previous mention is in the same sentence. */
  continuesSentence: boolean;
  isFirstMention: boolean;
  /** Whether the other end of the same runway follows directly, as in `RWY 12 RWY 30 CLSD`. */
  precedesOtherEnd: boolean;
  /** Whether a NOTAM heading precedes the mention. */
  isInNotices: boolean;
  /** Whether the word RWY carries a colon, as a field of an Australian report does. */
  isLabelled: boolean;
}

const MAX_CONTEXT_WORD_COUNT = 20;

const IS_STATEMENT_WORD = new RegExp(`^${STATEMENT_WORD}$`);

/** The words that complete the previous mention and so say nothing about this one. */
const PREVIOUS_TRAILER = /^(?:CLSD|(?:APCH ?)?(?:IN USE ?)?) ?/;

export function createRunwayClauses(tokens: Token[], mentions: RunwayMention[]): RunwayClause[] {
  const noticesIndex = tokens.findIndex(({ word }) => word === 'NOTAM');
  return mentions.map((mention, index) => {
    const previous = mentions[index - 1];
    const next = mentions[index + 1];
    const precedingText = joinWords(tokens, previous?.endIndex, mention.startIndex);
    const continuesSentence = previous !== undefined && !precedingText.split(' ').includes(SENTENCE_END);
    const before = getWordsBefore(precedingText, continuesSentence);
    const followingText = joinWords(tokens, mention.endIndex, next?.startIndex);
    const after = getWordsAfter(followingText).join(' ');
    return {
      mention,
      before: before.join(' '),
      leadIn: takeRightWhile(before, (word) => IS_STATEMENT_WORD.test(word)).join(' '),
      after,
      restOfSentence: getWordsAfter(
        joinWords(tokens, mention.endIndex, mention.endIndex + MAX_CONTEXT_WORD_COUNT),
      ).join(' '),
      afterLoneMention: precedingText === SENTENCE_END && after === '' ? followingText.replace(/^\. ?/, '') : null,
      continuesSentence,
      isFirstMention: index === 0,
      precedesOtherEnd: next?.startIndex === mention.endIndex && areOppositeEnds(mention.runways[0], next.runways[0]),
      isInNotices: noticesIndex >= 0 && noticesIndex < mention.startIndex,
      isLabelled: mention.hasKeyword && tokens[mention.startIndex + 1]?.word === ':',
    };
  });
}

function getWordsBefore(precedingText: string, followsMention: boolean): string[] {
  const words = (followsMention ? precedingText.replace(PREVIOUS_TRAILER, '') : precedingText).split(' ');
  return words.slice(words.lastIndexOf(SENTENCE_END) + 1).slice(-MAX_CONTEXT_WORD_COUNT);
}

function getWordsAfter(followingText: string): string[] {
  const words = followingText.split(' ', MAX_CONTEXT_WORD_COUNT);
  return words.includes(SENTENCE_END) ? words.slice(0, words.indexOf(SENTENCE_END)) : words;
}
