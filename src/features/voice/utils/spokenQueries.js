import { normalizeSearchText } from '../../../utils/search';
import { convertToDigits } from './spokenDigits';

const NUMBER_PREFIXES = { order: 'ORD', collection: 'COL' };
const SEQUENCE_LENGTH = 5;

const EDGE_PUNCTUATION = /^[\s.,!?।"“”]+|[\s.,!?।"“”]+$/g;
const LEADING_COMMAND =
  /^(?:find|search(?: for)?|show(?: me)?|open) (?:the |all )?/i;
const RECORD_NOUN =
  /^(?:orders?|collections?|payments?) (?:for|from|of|with) |(?:['’]s)? (?:orders?|collections?|payments?)$/i;

const NUMBER_SEPARATORS = /\b(?:dash|hyphen)\b|[\s.,#/-]/g;
const RECORD_NUMBER =
  /^(?:order|ord|collection|col|payment|ऑर्डर)?(?:number|no|नंबर)?(\d+)$/;
const LEADING_YEAR = /^\D*20\d\d\D+\d/;
const YEAR_AND_SEQUENCE = /^20\d{7,}$/;

/** Returns "00042" for "order number 42", and "ORD-2027-00042" when a year is said. */
function parseRecordNumber(phrase, entityType) {
  const text = convertToDigits(normalizeSearchText(phrase));
  const digits = RECORD_NUMBER.exec(text.replace(NUMBER_SEPARATORS, ''))?.[1];
  if (!digits) {
    return null;
  }
  const hasYear = LEADING_YEAR.test(text) || YEAR_AND_SEQUENCE.test(digits);
  const sequence = String(Number(hasYear ? digits.slice(4) : digits));
  const paddedSequence = sequence.padStart(SEQUENCE_LENGTH, '0');
  return hasYear
    ? `${NUMBER_PREFIXES[entityType]}-${digits.slice(0, 4)}-${paddedSequence}`
    : paddedSequence;
}

function interpretTranscript(transcript, entityType) {
  const phrase = transcript.replace(EDGE_PUNCTUATION, '');
  const subject = phrase.replace(LEADING_COMMAND, '').replace(RECORD_NOUN, '');
  return [parseRecordNumber(subject, entityType), subject];
}

/** Returns the distinct search queries that `transcripts` may mean, likeliest first. */
export function listSpokenQueries(transcripts, entityType) {
  const queries = transcripts
    .flatMap(transcript => interpretTranscript(transcript, entityType))
    .filter(Boolean);
  return [...new Set(queries)];
}
